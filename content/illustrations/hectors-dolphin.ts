import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, stocky, pale grey dolphin with a rounded black fin, a black mask and black flippers. A finger of white reaches from its belly up its flank.',
  parts: [
    {
      name: 'far fluke',
      outline: '1004,310! 1034,280 1084,260 1148,264!9 1120,281 1109,305 1092,326!',
      color: '#28303a',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '246,386! 248,436 272,478 308,492 318,466 308,396!',
      color: '#28303a',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '32,337!20 70,303 122,266 200,229 310,200 450,187 600,194 740,219 860,255 950,286 1020,306 1098,326! 1040,334 980,342 900,364 800,396 670,426 520,441 380,436 260,415 160,387 84,363',
      color: '#a5afb7',
      fins: {
        dorsalFin:
          '500,200! 540,182 572,140 622,108 676,106 702,136 692,172 686,196 720,228! 610,236!',
        nearFluke:
          '982,304! 1046,314 1098,326 1122,343 1138,370 1166,396!10 1102,392 1052,368 1016,343 982,332!',
      },
      contours: [
        {
          name: 'back muscle',
          shape: '340,220 700,236 960,306! 700,292 420,280',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'darker back',
          shape: '240,190! 380,236 560,250 760,270 940,330 1000,380! 1100,380! 1100,150!',
          color: '#79858f',
          blur: 20,
        },
        {
          kind: 'patch',
          name: 'white belly and flank finger',
          shape:
            '290,380! 420,378 540,368 650,346 740,330 806,326!12 750,349 680,374 642,394!8 720,394 790,398! 790,460! 290,460!',
          color: '#eef3f6',
          blur: 0.8,
        },
        {
          kind: 'stroke',
          name: 'dark belly border',
          line: [
            '330,378 420,376 540,366 650,344 740,328 810,323',
            '810,325 752,351 682,376 650,391',
          ],
          color: '#3d4751',
          width: 5,
          blur: 2,
        },
        {
          kind: 'patch',
          name: 'black mask',
          shape:
            '20,300! 72,296! 104,302 160,285 214,296 262,334 322,370 330,400 320,450! 250,450! 236,384 180,356 120,349 78,354 60,372! 20,372!',
          color: '#1a2028',
          blur: 2.2,
        },
        {
          kind: 'patch',
          name: 'white throat',
          shape: '74,360! 120,350 180,357 232,382 250,430! 74,430!',
          color: '#eef3f6',
          blur: 0.8,
        },
        {
          kind: 'stroke',
          name: 'dark crown band',
          line: '176,298 204,266 232,234 246,204',
          color: '#1a2028',
          width: 13,
          blur: 3,
          taper: 'none',
          opacity: 0.85,
        },
        {
          kind: 'patch',
          name: 'black fin',
          shape: '520,182! 580,194 650,198 708,208! 740,90! 540,80!',
          color: '#1a2028',
          blur: 5,
        },
        {
          kind: 'patch',
          name: 'black flukes',
          shape: '900,230! 1200,230! 1200,420! 900,420!',
          color: '#1a2028',
          fade: { opaque: [1020, 322], transparent: [910, 310] },
        },
        { kind: 'groove', name: 'mouth', line: '41,338 90,336 144,330', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [168, 312], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '244,366! 256,416 298,462 356,486 384,470 362,430 334,394 314,364!',
      color: '#1a2028',
      roundness: 0.4,
      rootFade: { transparent: [278, 366], opaque: [288, 390] },
    },
  ],
};
