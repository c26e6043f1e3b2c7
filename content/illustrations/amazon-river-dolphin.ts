import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A heavy, pink river dolphin with a long beak, a bulging forehead, plump cheeks and large paddle-shaped flippers. It has a long, low ridge in place of a tall fin.',
  parts: [
    {
      name: 'far fluke',
      outline: '996,302! 1026,270 1078,247 1142,242!7 1128,268 1117,296 1092,319!',
      color: '#cf9c9f',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '304,376! 300,436 324,494 376,530!22 384,470 372,390!',
      color: '#d9a2a3',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,336!10 96,328 152,314!8 162,280 196,250 246,238 290,235 370,213 480,199 600,200 720,216 830,242 920,268 1000,291 1050,304 1096,319! 1044,329 990,340 910,364 810,392 690,417 560,429 430,422 330,402 260,384 200,364 150,355 96,356 41,358!10',
      color: '#e2a7a6',
      fins: {
        dorsalRidge: '470,210! 550,192 620,170 674,152!26 730,188 810,228 880,266! 680,250!',
        nearFluke:
          '976,296! 1046,305 1096,319 1130,338 1148,368 1162,404!8 1098,392 1046,366 1010,338 976,324!',
      },
      contours: [
        { name: 'melon', shape: '172,300 194,264 246,254 256,286 216,306', height: 12, blur: 9 },
        { name: 'cheek', shape: '222,344 260,326 300,340 280,368 240,364', height: 8, blur: 8 },
        {
          name: 'neck',
          shape: '292,240 316,300 312,390 298,390 300,300 280,240',
          height: -4,
          blur: 8,
        },
        {
          name: 'back muscle',
          shape: '400,226 720,244 960,302! 720,296 460,286',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey back',
          shape: '240,200! 320,252 480,266 680,262 860,288 1020,330 1200,420! 1200,120! 400,120!',
          color: '#a58e97',
          blur: 22,
          opacity: 0.8,
        },
        {
          kind: 'mottling',
          name: 'grey blotches',
          region: '290,240 520,206 800,240 980,310 760,330 460,316',
          color: '#8f818c',
          size: 15,
          coverage: 0.42,
          softness: 0.7,
          feather: 26,
          opacity: 0.4,
        },
        {
          kind: 'patch',
          name: 'pale belly',
          shape: '30,350! 200,346 360,362 560,374 760,366 880,384! 800,460! 30,460!',
          color: '#f5d0ca',
          blur: 15,
        },
        {
          kind: 'scars',
          name: 'tooth rakes',
          region: '420,260 760,260 820,330 460,350',
          count: 7,
          length: [24, 52],
          color: '#f7dcd7',
          width: 1.1,
          lineCount: 2,
          opacity: 0.4,
        },
        {
          kind: 'groove',
          name: 'neck creases',
          line: ['296,270 311,316 306,366', '318,284 326,318 322,346'],
          width: 2.2,
          opacity: 0.4,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,348 96,343 160,335 206,331 236,323',
          width: 3,
          taper: 'end',
          color: '#6d4349',
        },
        { kind: 'eye', name: 'eye', center: [252, 304], radius: 5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '314,352! 324,416 372,480 444,520 508,524!18 470,478 436,416 394,350!',
      color: '#dba0a1',
      roundness: 0.4,
      rootFade: { transparent: [352, 354], opaque: [366, 390] },
      markings: [
        {
          kind: 'groove',
          name: 'finger ridges',
          line: ['366,420 410,476 468,510', '392,420 426,464 462,492'],
          width: 3,
          opacity: 0.15,
        },
      ],
    },
  ],
};
