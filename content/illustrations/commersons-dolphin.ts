import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, stocky dolphin with a white body and a sharply defined black head, flippers and tail. Black also runs from its low, rounded fin back to the flukes.',
  parts: [
    {
      name: 'far fluke',
      outline: '1006,306! 1038,277 1086,259 1144,261!10 1122,279 1112,303 1092,322!',
      color: '#28303a',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '240,386! 242,434 264,474 298,488 310,462 302,396!',
      color: '#28303a',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '32,335!20 68,300 118,262 196,224 306,194 450,181 600,188 740,213 860,249 950,281 1020,302 1098,322! 1040,331 980,340 900,364 800,398 670,430 520,445 380,440 260,418 160,388 84,362',
      color: '#eef3f6',
      fins: {
        dorsalFin:
          '500,194! 548,176 596,142 652,120 698,126 710,154 702,184 708,202 744,226! 620,232!',
        nearFluke:
          '984,300! 1046,310 1098,322 1125,339 1141,365 1165,392!11 1102,387 1054,364 1018,340 984,329!',
      },
      contours: [
        {
          name: 'back muscle',
          shape: '340,214 700,230 960,302! 700,288 420,276',
          height: 6,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'black hood',
          shape: '20,200! 226,190! 236,250 262,314 312,364 350,404 366,460! 20,460!',
          color: '#1a2028',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'white throat patch',
          shape: '104,376! 140,362 190,368 224,392 228,430! 104,430!',
          color: '#eef3f6',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'black fin and tail',
          shape:
            '470,172! 520,204 620,236 740,264 840,296 884,334 880,390! 1200,440! 1200,80! 520,80!',
          color: '#1a2028',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'black genital patch',
          shape: '660,440! 690,410 750,398 790,410! 760,450!',
          color: '#1a2028',
          blur: 0.8,
        },
        { kind: 'groove', name: 'mouth', line: '41,336 90,334 140,327', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [164, 308], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '240,366! 252,414 292,458 348,481 376,466 356,428 330,394 308,362!',
      color: '#1a2028',
      roundness: 0.4,
      rootFade: { transparent: [272, 366], opaque: [282, 390] },
    },
  ],
};
