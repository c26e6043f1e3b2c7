import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A very robust, black dolphin with a short, thick white beak and a tall, dark, curved fin. A greyish-white blaze runs along its side into a pale saddle behind the fin.',
  parts: [
    {
      name: 'far fluke',
      outline: '1006,302! 1038,272 1088,253 1146,254!4 1125,273 1114,299 1094,319!',
      color: '#29313b',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '232,384! 238,440 266,486 312,514!12 300,462 298,396!',
      color: '#29313b',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,328!13 54,322 72,317!5 92,284 142,248 230,215 350,194 490,188 640,199 780,225 900,259 1000,290 1050,304 1100,319! 1046,328 990,337 910,362 810,394 680,423 530,438 380,433 260,413 160,386 88,366 41,354!13',
      color: '#1c222a',
      fins: {
        dorsalFin:
          '420,200! 470,176 516,124 580,80 662,62!16 626,102 614,150 634,192 684,220! 560,232!',
        nearFluke:
          '986,297! 1050,306 1100,319 1129,337 1143,365 1165,392!4 1102,385 1054,360 1018,336 986,324!',
      },
      contours: [
        { name: 'melon', shape: '84,308 112,272 176,252 186,290 136,308', height: 7, blur: 9 },
        {
          name: 'back muscle',
          shape: '360,220 700,230 980,300! 700,288 420,276',
          height: 8,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey saddle',
          shape: '676,196! 800,210! 960,262! 950,304 880,338 780,346 690,322 672,290 706,250',
          color: '#b3bdc5',
          blur: 11,
          roughness: 7,
          grain: 34,
        },
        {
          kind: 'patch',
          name: 'flank blaze',
          shape:
            '226,286! 320,260 440,254 560,272 660,292 760,290 770,334 660,338 540,314 430,290 320,284',
          color: '#d3dae0',
          blur: 6,
          roughness: 5,
          grain: 40,
        },
        {
          kind: 'patch',
          name: 'white throat and belly',
          shape:
            '20,310! 74,315! 112,326 156,338 226,366 330,384 480,392 640,392 790,398! 790,460! 20,460!',
          color: '#eef3f6',
          blur: 2,
        },
        {
          kind: 'mottling',
          name: 'flecks behind the eye',
          region: '150,292 230,276 300,300 260,346 190,336',
          color: '#aab4bd',
          size: 7,
          coverage: 0.4,
          softness: 0.6,
          feather: 14,
          opacity: 0.5,
        },
        {
          kind: 'stroke',
          name: 'pale eye streak',
          line: '96,318 140,300 190,296 240,286',
          color: '#aab4bd',
          width: 6,
          blur: 3,
          opacity: 0.6,
        },
        { kind: 'groove', name: 'melon crease', line: '72,317 92,323 116,326', width: 1.8 },
        {
          kind: 'patch',
          name: 'flipper base',
          shape: '242,392! 223,367 232,356 290,361 314,383!',
          color: '#1c222a',
          blur: 2,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,342 90,340 140,337',
          width: 2.8,
          taper: 'end',
          color: '#39424c',
        },
        { kind: 'eye', name: 'eye', center: [160, 316], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '226,364! 250,420 310,472 412,502!18 364,454 330,404 302,362!',
      color: '#1c222a',
      roundness: 0.4,
      rootFade: { transparent: [262, 364], opaque: [274, 390] },
    },
  ],
};
