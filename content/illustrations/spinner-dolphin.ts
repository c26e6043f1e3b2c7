import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A very slim dolphin with a long, thin, black-tipped beak and an upright triangular fin. It has three bands of colour: a dark back, pale grey sides and a white belly.',
  parts: [
    {
      name: 'far flipper',
      outline: '310,362! 316,404 338,441 374,465!6 366,425 360,367!',
      color: '#3a4653',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,344!7 92,338 146,328!6 176,304 230,277 310,250 420,230 550,225 680,239 800,268 910,294 1000,316 1054,335 1102,352! 1048,362 990,370 910,374 850,379 800,387 690,391 550,396 420,393 310,382 230,368 150,360 90,358 39,358!7',
      color: '#97a5b2',
      fins: {
        dorsalFin:
          '440,230! 486,223 524,212 564,172 614,126!18 630,173 652,216 690,239 742,254! 590,261!',
      },
      flukes: { planform: 'slender', notch: [1102, 352], chord: 84, lobeLength: 80, angle: 2 },
      contours: [
        {
          name: 'back muscle',
          shape: '420,246 700,260 980,334! 700,302 470,286',
          height: 6,
          blur: 16,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'white belly',
          shape:
            '60,352! 150,346 214,338 300,347 420,346 540,348 660,350 760,361 830,390! 800,434! 60,429!',
          color: '#f3eff0',
          blur: 3,
        },
        {
          kind: 'patch',
          name: 'dark cape',
          shape:
            '20,352! 146,337! 190,312 260,288 350,281 460,292 570,299 690,294 800,294 900,313 1000,349 1030,378! 1030,448! 1200,450! 1200,90! 20,71!',
          color: '#2d3743',
          blur: 2.6,
        },
        {
          kind: 'stroke',
          name: 'eye-to-flipper stripe',
          line: '226,321 268,333 320,354',
          color: '#46525f',
          width: 14,
          taper: 'none',
          blur: 1.8,
        },
        {
          kind: 'stroke',
          name: 'bridle',
          line: '146,329 186,325 228,321',
          color: '#1b2129',
          width: 4.5,
          taper: 'none',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([228, 321], 14, 9, 0),
          color: '#1b2129',
          blur: 1.4,
        },
        {
          kind: 'patch',
          name: 'black beak tip',
          shape: '20,331! 100,334! 84,352 62,371! 20,373!',
          color: '#161c24',
          blur: 3,
        },
        {
          kind: 'stroke',
          name: 'black lips',
          line: '36,352 100,347 160,341 210,338',
          color: '#161c24',
          width: 6,
          taper: 'end',
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '37,352 100,347 160,341 210,338',
          width: 2.2,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [228, 321], radius: 6.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '286,344! 306,362 324,388 372,427 448,452!14 410,415 380,375 354,355 326,343',
      color: '#394552',
      roundness: 0.4,
      rootFade: { transparent: [292, 342], opaque: [322, 360] },
    },
  ],
};
