import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, rotund porpoise with a blunt, beakless head and a low triangular fin. Its dark grey back fades through grey sides to a white belly, and a dark line joins mouth and flipper.',
  parts: [
    {
      name: 'far fluke',
      outline: '1010,306! 1042,280 1088,263 1140,262!6 1122,280 1113,303 1094,322!',
      color: '#3b444f',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '226,378! 230,420 252,454 286,470!16 286,434 276,388!',
      color: '#3b444f',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '34,334!16 54,300 98,263 176,226 290,198 430,186 580,192 720,216 850,252 950,284 1020,303 1100,322! 1040,330 980,338 900,359 800,389 670,420 520,438 380,435 250,414 150,387 80,364',
      color: '#363d46',
      fins: {
        dorsalFin: '460,198! 510,182 566,152 626,120!20 642,160 672,196 730,230! 600,236!',
        nearFluke:
          '988,301! 1050,311 1100,322 1127,338 1141,362 1162,386!7 1106,381 1058,360 1022,338 988,328!',
      },
      contours: [
        {
          name: 'back muscle',
          shape: '320,218 700,236 960,304! 700,290 400,278',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey flank',
          shape: '130,330 220,284 340,256 470,268 600,312 760,336 920,350! 800,450! 130,420!',
          color: '#9ba4ac',
          blur: 17,
        },
        {
          kind: 'mottling',
          name: 'flank flecks',
          region: '220,290 360,256 520,286 720,336 520,352 320,340',
          color: '#59626c',
          size: 6,
          coverage: 0.4,
          softness: 0.7,
          feather: 20,
          opacity: 0.35,
        },
        {
          kind: 'patch',
          name: 'white belly',
          shape: '66,354! 150,342 260,336 400,342 540,360 680,378 800,400! 780,460! 66,460!',
          color: '#eef3f6',
          blur: 11,
        },
        {
          kind: 'stroke',
          name: 'mouth-to-flipper stripe',
          line: '116,334 176,346 242,366',
          color: '#4b545e',
          width: 8,
          blur: 1.6,
          taper: 'none',
        },
        {
          kind: 'patch',
          name: 'dark lips and chin',
          shape: '20,320! 70,324 122,332! 84,346 68,372! 20,372!',
          color: '#232930',
          blur: 3,
        },
        {
          kind: 'patch',
          name: 'flipper base',
          shape: '238,380! 223,363 232,352 274,357 300,379!',
          color: '#363d46',
          blur: 2,
        },
        { kind: 'groove', name: 'mouth', line: '40,336 80,336 122,331', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [146, 308], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '226,360! 242,400 284,436 340,450 350,436 318,400 286,358!',
      color: '#363d46',
      roundness: 0.4,
      rootFade: { transparent: [254, 360], opaque: [264, 382] },
    },
  ],
};
