import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A streamlined, blue-grey dolphin with a thin black stripe from the eye along the flank, another from the eye to the flipper, and a pale blaze sweeping up towards the fin.',
  parts: [
    {
      name: 'far fluke',
      outline: '1010,304! 1044,277 1090,260 1144,260!3 1123,277 1112,301 1094,320!',
      color: '#303e53',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '272,366! 278,414 298,448 332,470!6 326,432 324,376!',
      color: '#2c3747',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,334!9 70,329 102,321!5 124,293 174,262 260,231 380,209 520,203 660,214 790,239 900,268 1000,294 1050,306 1100,320! 1046,326 990,331 910,348 810,376 690,401 540,415 400,411 280,392 190,370 112,358 72,355 39,352!9',
      color: '#26344a',
      fins: {
        dorsalFin:
          '468,214! 516,196 564,163 618,135 684,126!14 656,152 648,182 664,208 704,232! 590,246!',
        nearFluke:
          '988,299! 1050,308 1100,320 1127,337 1141,363 1163,388!3 1106,380 1058,357 1022,334 988,324!',
      },
      contours: [
        { name: 'melon', shape: '114,316 140,286 200,268 210,296 170,314', height: 6, blur: 9 },
        {
          name: 'back muscle',
          shape: '400,230 700,240 980,304! 700,292 460,282',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale flank and shoulder blaze',
          shape:
            '112,320! 170,294 250,274 350,265 460,255 540,240 606,222! 550,257 490,281 440,297! 540,301 660,296 780,283 890,285 1000,314! 1000,380! 500,440! 112,380!',
          color: '#a7b9cb',
          blur: 2.6,
          fade: { opaque: [900, 310], transparent: [1010, 318] },
        },
        {
          kind: 'patch',
          name: 'white belly',
          shape:
            '76,349! 140,340 196,318 290,315 400,323 520,339 650,356 780,380! 780,440! 76,440!',
          color: '#f5f0f1',
          blur: 1.5,
        },
        {
          kind: 'stroke',
          name: 'eye-to-anus stripe',
          line: '192,314 290,313 400,322 520,338 640,354 730,368 800,388',
          color: '#161c26',
          width: 10,
          taper: 'none',
          blur: 0.8,
        },
        {
          kind: 'stroke',
          name: 'accessory stripe',
          line: '226,314 290,328 350,344 392,360',
          color: '#161c26',
          width: 5,
          blur: 0.7,
        },
        {
          kind: 'stroke',
          name: 'eye-to-flipper stripe',
          line: '190,318 240,339 294,366',
          color: '#161c26',
          width: 13,
          taper: 'start',
          blur: 0.9,
        },
        {
          kind: 'stroke',
          name: 'bridle',
          line: '100,322 146,318 192,314',
          color: '#161c26',
          width: 7,
          taper: 'none',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([192, 314], 16, 10, 0),
          color: '#161c26',
          blur: 1.2,
        },
        {
          kind: 'patch',
          name: 'dark beak',
          shape: '20,326! 102,319! 132,329 174,334! 130,343 90,353 66,368! 20,368!',
          color: '#161c26',
          blur: 1.4,
        },
        {
          kind: 'patch',
          name: 'flipper base',
          shape: '283,375! 265,357 274,346 314,349 335,368!',
          color: '#222c3b',
          blur: 2,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,344 86,339 134,335 174,333',
          width: 2.8,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [192, 314], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '268,354! 290,396 336,434 410,456!14 374,422 348,386 326,350!',
      color: '#222c3b',
      roundness: 0.4,
      rootFade: { transparent: [296, 354], opaque: [306, 376] },
    },
  ],
};
