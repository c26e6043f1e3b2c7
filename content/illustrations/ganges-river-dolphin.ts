import { createToothRow } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stocky, grey-brown river dolphin with a long, thin beak that thickens at the tip and shows its teeth. It has a pinhole eye, broad, square-ended flippers and a tiny triangular fin.',
  parts: [
    {
      name: 'far fluke',
      outline: '1000,319! 1030,287 1082,265 1148,262!5 1125,286 1112,313 1092,336!',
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
        '37,318!12 70,322 130,326 196,320!8 206,286 238,254 286,240 330,237 410,215 520,202 640,206 750,227 850,256 930,280 1000,303 1050,321 1096,336! 1044,344 990,356 920,374 830,395 720,420 590,433 460,426 360,404 290,380 220,359 140,351 76,354 39,353!12',
      color: '#857b73',
      fins: {
        dorsalFin:
          '606,205! 652,206 690,201 732,188 766,175!18 784,210 808,230 846,253 898,275! 740,254!',
        nearFluke:
          '980,311! 1046,322 1096,336 1125,354 1142,384 1165,416!5 1100,406 1048,379 1012,360 980,360 942,365!',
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
          shape: '430,228 740,252 960,318! 740,302 480,288',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'darker back',
          shape: '300,200! 420,252 620,263 820,287 1020,353 1200,434! 1200,154! 400,140!',
          color: '#57514e',
          blur: 24,
        },
        {
          kind: 'patch',
          name: 'pale belly',
          shape: '30,342! 220,340 400,352 600,365 780,366 900,386! 820,467! 30,460!',
          color: '#d6c5ba',
          blur: 17,
        },
        {
          kind: 'stroke',
          name: 'neck fold',
          line: '332,250 349,312 342,384',
          color: '#4a423e',
          width: 11,
          blur: 5.5,
          opacity: 0.35,
        },
        {
          kind: 'stroke',
          name: 'gape',
          line: '38,336 80,338 140,339 210,338',
          color: '#453938',
          width: 9,
          taper: 'end',
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,336 140,339 220,336 280,329',
          width: 2.6,
          taper: 'end',
        },
        {
          kind: 'patch',
          name: 'upper front teeth',
          shape: createToothRow({
            gumLine: '45,329 70,331 98,332',
            count: 6,
            length: 16,
            width: 3.4,
            angle: 94,
          }),
          color: '#e9e2d2',
        },
        {
          kind: 'patch',
          name: 'lower front teeth',
          shape: createToothRow({
            gumLine: '50,345 76,345 103,344',
            count: 6,
            length: 16,
            width: 3.4,
            angle: -86,
          }),
          color: '#e9e2d2',
        },
        {
          kind: 'patch',
          name: 'rear teeth',
          shape: createToothRow({
            gumLine: '110,342 150,342 190,341',
            count: 11,
            length: 7,
            width: 3.2,
            angle: -90,
          }),
          color: '#d9d1c0',
        },
        { kind: 'eye', name: 'eye', center: [286, 309], radius: 2.8 },
      ],
    },
    {
      name: 'near flipper',
      outline: '356,354! 360,416 390,480 440,528!26 484,506 534,476!30 470,412 428,352!',
      color: '#7b726b',
      roundness: 0.4,
      rootFade: { transparent: [393, 363], opaque: [409, 404] },
      markings: [
        {
          kind: 'stroke',
          name: 'finger ridges',
          line: ['384,430 406,474 436,516', '402,420 432,468 468,508', '420,416 456,458 500,486'],
          color: '#4f4843',
          width: 7,
          blur: 2.8,
          opacity: 0.5,
        },
      ],
    },
  ],
};
