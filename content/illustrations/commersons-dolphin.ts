import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, stocky dolphin with a white body and a sharply defined black head, flippers and tail. Black also runs from its low, rounded fin back to the flukes.',
  parts: [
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
        '33,336!24 64,299 116,259 196,224 306,194 450,181 600,189 740,217 860,255 950,283 1020,305 1098,336! 1040,349 980,364 900,382 800,404 670,432 520,445 380,440 260,418 160,388 84,362',
      color: '#eef3f6',
      fins: {
        dorsalFin:
          '464,183! 510,179 548,170 596,143 652,122 698,129 710,157 702,187 708,196 746,217 798,237! 620,233!',
      },
      flukes: { planform: 'rounded', notch: [1098, 336], chord: 88, lobeLength: 84, angle: 3 },
      contours: [
        {
          name: 'back muscle',
          shape: '340,214 700,233 960,314! 700,291 420,276',
          height: 6,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'black hood',
          shape: '20,200! 226,190! 236,250 262,314 302,358 326,400 330,460! 20,460!',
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
            '470,172! 520,204 620,237 740,268 840,304 884,343 880,399! 1200,454! 1200,94! 520,80!',
          color: '#1a2028',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'black genital patch',
          shape: '660,442! 690,413 750,403 790,416! 760,455!',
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
      rootFade: { transparent: [275, 373], opaque: [287, 402] },
    },
  ],
};
