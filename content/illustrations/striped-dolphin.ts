import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A streamlined, blue-grey dolphin with a thin black stripe from the eye along the flank, another from the eye to the flipper, and a pale blaze sweeping up towards the fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '272,369! 278,417 298,451 332,472!6 326,434 324,378!',
      color: '#2c3747',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,346!9 70,340 102,330!5 124,301 174,268 260,235 380,210 520,203 660,217 790,248 900,276 1000,304 1050,323 1100,342! 1046,352 990,362 910,372 810,386 690,405 540,415 400,412 280,395 190,376 112,367 72,365 39,364!9',
      color: '#253142',
      fins: {
        dorsalFin:
          '432,207! 478,201 516,190 564,163 618,137 684,130!14 656,155 648,185 664,205 702,224 754,240! 590,247!',
      },
      flukes: { planform: 'slender', notch: [1100, 342], chord: 84, lobeLength: 80, angle: 2 },
      contours: [
        { name: 'melon', shape: '114,325 140,294 200,273 210,301 170,320', height: 6, blur: 9 },
        {
          name: 'back muscle',
          shape: '400,231 700,245 980,323! 700,297 460,282',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale flank and shoulder blaze',
          shape:
            '112,329! 170,300 250,278 350,267 460,255 540,240 606,223! 550,257 490,281 436,297!14 540,301 660,299 780,292 890,300 1040,343! 1040,401! 500,440! 112,389!',
          color: '#a9b8c6',
          blur: 3.6,
          fade: { opaque: [900, 325], transparent: [1030, 339] },
        },
        {
          kind: 'patch',
          name: 'white belly',
          shape:
            '76,359! 140,348 196,323 290,318 400,324 520,339 650,359 780,389! 780,449! 76,450!',
          color: '#f5f0f1',
          blur: 1.5,
        },
        {
          kind: 'stroke',
          name: 'eye-to-anus stripe',
          line: '192,320 290,316 400,323 520,338 640,356 730,374 800,398',
          color: '#161c26',
          width: 10,
          taper: 'none',
          blur: 0.8,
        },
        {
          kind: 'stroke',
          name: 'accessory stripe',
          line: '226,319 290,331 350,346 392,361',
          color: '#161c26',
          width: 5,
          blur: 0.7,
        },
        {
          kind: 'stroke',
          name: 'eye-to-flipper stripe',
          line: '190,324 234,341 288,365',
          color: '#161c26',
          width: 13,
          taper: 'start',
          blur: 0.9,
        },
        {
          kind: 'stroke',
          name: 'bridle',
          line: '100,331 146,325 192,320',
          color: '#161c26',
          width: 7,
          taper: 'none',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([192, 320], 16, 10, 0),
          color: '#161c26',
          blur: 1.2,
        },
        {
          kind: 'patch',
          name: 'dark beak',
          shape: '20,339! 102,328! 132,337 174,340! 130,351 90,363 66,379! 20,381!',
          color: '#161c26',
          blur: 1.4,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,356 86,349 134,343 174,339',
          width: 2.8,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [192, 320], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '252,356! 272,373 290,399 336,436 410,457!14 374,423 348,388 322,364 292,354',
      color: '#222c3b',
      roundness: 0.4,
      rootFade: { transparent: [258, 354], opaque: [288, 371] },
    },
  ],
};
