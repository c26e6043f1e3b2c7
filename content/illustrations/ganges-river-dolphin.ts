import { createToothRow } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stocky, grey-brown river dolphin with a long, thin beak that thickens at the tip and shows its teeth. It has a pinhole eye, broad, square-ended flippers and a tiny triangular fin.',
  parts: [
    {
      name: 'far fluke',
      outline: '1000,306! 1030,274 1082,251 1148,248!5 1125,272 1112,299 1092,322!',
      color: '#7d7772',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '338,380! 330,440 340,506!12 384,508 420,486!12 408,436 400,390!',
      color: '#777069',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '37,318!12 70,322 130,326 196,320!8 206,286 238,254 286,240 330,237 410,215 520,202 640,205 750,222 850,248 930,273 1000,294 1050,308 1096,322! 1044,331 990,339 920,359 830,388 720,416 590,432 460,426 360,404 290,380 220,359 140,351 76,354 39,353!12',
      color: '#857b73',
      fins: {
        dorsalFin: '640,216! 690,206 736,192 768,182!12 784,212 812,236 846,258! 740,250!',
        nearFluke:
          '980,299! 1046,309 1096,322 1125,340 1142,370 1165,402!5 1100,392 1048,366 1012,340 980,326!',
      },
      contours: [
        { name: 'melon', shape: '214,304 236,268 286,256 296,288 256,310', height: 11, blur: 9 },
        {
          name: 'neck',
          shape: '332,242 354,300 350,392 336,392 338,300 320,242',
          height: -5,
          blur: 8,
        },
        {
          name: 'back muscle',
          shape: '430,228 740,248 960,306! 740,298 480,288',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'darker back',
          shape: '300,200! 420,252 620,262 820,280 1020,340 1200,420! 1200,140! 400,140!',
          color: '#69625e',
          blur: 22,
        },
        {
          kind: 'patch',
          name: 'pale belly',
          shape: '30,342! 220,340 400,352 600,364 780,360 900,376! 820,460! 30,460!',
          color: '#c4b2a7',
          blur: 17,
        },
        {
          kind: 'groove',
          name: 'neck creases',
          line: ['334,270 349,316 344,366', '356,280 364,314 361,344'],
          width: 2.2,
          opacity: 0.45,
        },
        {
          kind: 'stroke',
          name: 'gape',
          line: '38,336 80,338 140,339 210,338',
          color: '#2e2626',
          width: 13,
          taper: 'end',
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,336 140,339 220,337 280,326',
          width: 3,
          taper: 'end',
        },
        {
          kind: 'patch',
          name: 'upper teeth',
          shape: createToothRow({
            gumLine: '44,329 110,333 180,336',
            count: 13,
            length: 13,
            width: 4.2,
            angle: 90,
          }),
          color: '#f4efe2',
        },
        {
          kind: 'patch',
          name: 'lower teeth',
          shape: createToothRow({
            gumLine: '49,344 110,344 174,342',
            count: 12,
            length: 13,
            width: 4.2,
            angle: -90,
          }),
          color: '#f4efe2',
        },
        { kind: 'eye', name: 'eye', center: [286, 309], radius: 2.8 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        '356,354! 360,416 390,480 432,526!14 462,512 484,506 502,486 528,470!14 474,412 428,352!',
      color: '#7b726b',
      roundness: 0.4,
      rootFade: { transparent: [390, 356], opaque: [404, 392] },
      markings: [
        {
          kind: 'groove',
          name: 'finger ridges',
          line: ['398,420 424,470 454,508', '416,416 452,460 494,490'],
          width: 3.4,
          opacity: 0.28,
        },
      ],
    },
  ],
};
