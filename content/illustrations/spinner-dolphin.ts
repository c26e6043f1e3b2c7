import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A very slim dolphin with a long, thin, black-tipped beak and an upright triangular fin. It has three bands of colour: a dark back, pale grey sides and a white belly.',
  parts: [
    {
      name: 'far fluke',
      outline: '1018,308! 1050,285 1094,270 1142,268!3 1123,283 1113,304 1096,322!',
      color: '#36424f',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '310,360! 316,402 338,440 374,464!6 366,424 360,366!',
      color: '#3a4653',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,334!7 92,330 146,322!6 176,299 230,273 310,248 420,230 550,225 680,234 800,254 910,279 1000,299 1054,310 1102,322! 1048,328 990,332 910,344 850,361 800,373 690,385 550,396 420,393 310,380 230,364 150,354 90,350 39,348!7',
      color: '#97a5b2',
      fins: {
        dorsalFin: '484,236! 524,214 564,172 614,124!18 630,170 652,212 694,246! 590,260!',
        nearFluke:
          '994,304! 1054,312 1102,322 1126,337 1141,362 1164,385!3 1110,377 1064,357 1028,335 994,326!',
      },
      contours: [
        {
          name: 'back muscle',
          shape: '420,246 700,254 980,308! 700,296 470,286',
          height: 6,
          blur: 16,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'white belly',
          shape:
            '60,343! 150,340 214,334 300,345 420,346 540,348 660,346 760,350 830,374! 800,420! 60,420!',
          color: '#f3eff0',
          blur: 3,
        },
        {
          kind: 'patch',
          name: 'dark cape',
          shape:
            '20,341! 146,331! 190,307 260,285 350,280 460,292 570,298 690,288 800,280 900,292 1000,322 1030,350! 1030,420! 1200,420! 1200,60! 20,60!',
          color: '#2d3743',
          blur: 2.6,
        },
        {
          kind: 'stroke',
          name: 'eye-to-flipper stripe',
          line: '226,317 274,332 326,356',
          color: '#46525f',
          width: 14,
          taper: 'none',
          blur: 1.8,
        },
        {
          kind: 'stroke',
          name: 'bridle',
          line: '146,323 186,320 228,317',
          color: '#1b2129',
          width: 4.5,
          taper: 'none',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([228, 317], 14, 9, 0),
          color: '#1b2129',
          blur: 1.4,
        },
        {
          kind: 'patch',
          name: 'black beak tip',
          shape: '20,320! 100,326! 84,344 62,362! 20,362!',
          color: '#161c24',
          blur: 3,
        },
        {
          kind: 'stroke',
          name: 'black lips',
          line: '36,342 100,339 160,335 210,334',
          color: '#161c24',
          width: 6,
          taper: 'end',
        },
        {
          kind: 'patch',
          name: 'flipper base',
          shape: '317,365! 299,347 308,336 346,341 367,358!',
          color: '#394552',
          blur: 2,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '37,342 100,339 160,335 210,334',
          width: 2.2,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [228, 317], radius: 6.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '302,344! 324,386 372,426 448,452!14 410,414 380,374 358,342!',
      color: '#394552',
      roundness: 0.4,
      rootFade: { transparent: [328, 344], opaque: [338, 366] },
    },
  ],
};
