import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A heavy, pink river dolphin with a long beak, a bulging forehead, plump cheeks and large paddle-shaped flippers. It has a long, low ridge in place of a tall fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '304,379! 300,439 324,496 376,531!22 384,471 372,391!',
      color: '#d9a2a3',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,350!10 96,339 152,322!8 162,288 196,256 246,243 290,238 370,214 480,199 600,201 720,222 830,253 920,276 1000,301 1050,321 1096,341! 1044,354 990,371 910,388 810,402 690,421 560,429 430,422 330,404 260,388 200,370 150,363 96,367 41,372!10',
      color: '#deadab',
      fins: {
        dorsalRidge: '466,202! 550,192 620,180 676,168!30 734,204 812,244 902,280! 680,254!',
      },
      flukes: { planform: 'triangular', notch: [1096, 341], chord: 94, lobeLength: 92, angle: 0 },
      contours: [
        { name: 'melon', shape: '172,307 194,270 246,259 256,290 216,312', height: 12, blur: 9 },
        { name: 'cheek', shape: '222,349 260,330 300,343 280,372 240,369', height: 8, blur: 8 },
        {
          name: 'neck',
          shape: '292,243 316,303 312,393 298,393 300,303 280,244',
          height: -4,
          blur: 8,
        },
        {
          name: 'back muscle',
          shape: '400,227 720,250 960,320! 720,302 460,286',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey back',
          shape: '240,205! 320,254 480,266 680,266 860,301 1020,350 1200,442! 1200,142! 400,121!',
          color: '#94818b',
          blur: 22,
          opacity: 0.8,
        },
        {
          kind: 'mottling',
          name: 'grey blotches',
          region: '290,243 520,206 800,250 980,329 760,338 460,316',
          color: '#8f818c',
          size: 18,
          coverage: 0.42,
          softness: 1,
          feather: 30,
          opacity: 0.32,
        },
        {
          kind: 'patch',
          name: 'pale belly',
          shape: '30,365! 200,352 360,364 560,374 760,374 880,398! 800,470! 30,475!',
          color: '#f5d0ca',
          blur: 15,
        },
        {
          kind: 'scars',
          name: 'tooth rakes',
          region: '420,261 760,268 820,341 460,350',
          count: 7,
          length: [24, 52],
          color: '#f7dcd7',
          width: 1.1,
          lineCount: 2,
          opacity: 0.4,
        },
        {
          kind: 'stroke',
          name: 'neck fold',
          line: '292,253 311,315 304,383',
          color: '#a9696f',
          width: 11,
          blur: 5.5,
          opacity: 0.35,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,362 96,354 160,343 206,337 236,328',
          width: 3,
          taper: 'end',
          color: '#6d4349',
        },
        { kind: 'eye', name: 'eye', center: [252, 308], radius: 5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '314,355! 324,418 372,481 444,520 508,524!18 470,478 436,416 394,351!',
      color: '#dba0a1',
      roundness: 0.4,
      rootFade: { transparent: [355, 363], opaque: [371, 403] },
      markings: [
        {
          kind: 'stroke',
          name: 'finger ridges',
          line: ['366,421 410,477 468,510', '392,421 426,465 462,492'],
          color: '#a9767c',
          width: 7,
          blur: 3,
          opacity: 0.4,
        },
      ],
    },
  ],
};
