import { createToothRow } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stocky, grey-brown river dolphin with a long, thin beak that thickens at the tip and shows its teeth. It has a pinhole eye, broad, square-ended flippers and a tiny triangular fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '338,380! 330,430 342,486!22 378,492 408,474!20 396,430 390,390!',
      color: '#777069',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '36,331 46,321 76,323 130,327 172,325 198,316!14 210,283 238,254 286,240 330,237 410,215 520,202 640,206 750,227 850,255 930,276 1000,297 1050,317 1096,336! 1044,348 990,363 920,378 830,396 720,420 590,433 460,426 360,404 290,380 220,359 140,349 80,350 48,348',
      color: '#857b73',
      fins: {
        dorsalFin: '660,212! 706,213 738,207 764,197!12 780,222 812,240 870,263! 740,254!',
      },
      flukes: { planform: 'triangular', notch: [1096, 336], chord: 94, lobeLength: 92, angle: 1 },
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
          line: '38,334 80,336 140,338 210,338',
          color: '#453938',
          width: 4.5,
          taper: 'end',
          opacity: 0.8,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '38,334 140,338 220,336 280,329',
          width: 2.6,
          taper: 'end',
        },
        {
          kind: 'patch',
          name: 'upper front teeth',
          shape: createToothRow({
            gumLine: '48,332 80,333 124,335',
            count: 7,
            length: 10,
            width: 3,
            angle: 80,
          }),
          color: '#ddd4c0',
        },
        {
          kind: 'patch',
          name: 'lower front teeth',
          shape: createToothRow({
            gumLine: '53,338 80,339 106,340',
            count: 5,
            length: 9,
            width: 3,
            angle: -78,
          }),
          color: '#ddd4c0',
        },
        {
          kind: 'patch',
          name: 'rear teeth',
          shape: createToothRow({
            gumLine: '134,340 160,340 186,340',
            count: 5,
            length: 4,
            width: 3.2,
            angle: -90,
          }),
          color: '#d9d1c0',
          opacity: 0.6,
        },
        { kind: 'eye', name: 'eye', center: [286, 309], radius: 2.8 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M364 350C358 420 384 484 432 516C446 524 456 514 466 507C480 504 488 498 496 490C512 484 522 474 512 462C484 432 440 410 424 350Z',
      color: '#7b726b',
      roundness: 0.4,
      rootFade: { transparent: [393, 363], opaque: [409, 404] },
      markings: [
        {
          kind: 'stroke',
          name: 'finger ridges',
          line: ['390,430 410,472 438,504', '402,424 432,466 466,498', '418,422 452,456 494,480'],
          color: '#4f4843',
          width: 7,
          blur: 2.8,
          opacity: 0.28,
        },
      ],
    },
  ],
};
