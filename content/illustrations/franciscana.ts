import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, brown dolphin with an extremely long, straight, slender beak, a rounded forehead, broad flippers and a triangular fin with a rounded tip.',
  parts: [
    {
      name: 'far fluke',
      outline: '1008,310! 1040,281 1088,260 1148,257!4 1124,278 1113,303 1095,325!',
      color: '#86786a',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '338,372! 334,422 352,468 388,492!14 408,462 398,384!',
      color: '#857461',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,331!7 120,328 206,321!8 222,292 258,264 316,246 400,229 510,218 630,220 740,235 840,258 930,283 1000,301 1050,313 1100,325! 1046,332 990,337 920,351 830,374 720,397 590,411 470,408 370,392 290,370 212,351 120,347 38,346!7',
      color: '#8f7b63',
      fins: {
        dorsalFin: '560,230! 610,212 660,174 712,146 738,150 738,182 756,222 820,264! 690,262!',
        nearFluke:
          '988,305! 1050,315 1100,325 1126,342 1141,369 1165,397!4 1104,388 1056,365 1020,341 988,329!',
      },
      contours: [
        { name: 'melon', shape: '228,308 252,278 302,266 308,294 268,310', height: 8, blur: 9 },
        {
          name: 'back muscle',
          shape: '430,242 740,258 960,310! 740,302 490,294',
          height: 6,
          blur: 16,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'ochre flank',
          shape: '30,338! 210,330 320,304 480,306 660,312 840,318 980,336! 860,440! 30,440!',
          color: '#bba585',
          blur: 15,
        },
        {
          kind: 'patch',
          name: 'pale belly',
          shape: '120,346! 260,344 420,360 600,368 760,364 860,376! 800,440! 120,440!',
          color: '#e4d8c0',
          blur: 12,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([292, 312], 14, 10, 0),
          color: '#5d4f40',
          blur: 4,
          opacity: 0.7,
        },
        { kind: 'groove', name: 'blowhole', line: '300,256 311,255 321,250', width: 2.5 },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,339 120,338 210,336 270,332',
          width: 2.4,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [292, 312], radius: 5.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '344,352! 350,406 388,458 458,492!16 466,468 468,444 462,420!10 432,386 406,350!',
      color: '#8b775f',
      roundness: 0.4,
      rootFade: { transparent: [374, 354], opaque: [386, 386] },
      markings: [
        {
          kind: 'groove',
          name: 'finger ridges',
          line: ['380,404 412,446 452,478', '394,400 424,430 460,452', '408,396 432,414 456,428'],
          width: 3,
          opacity: 0.28,
        },
      ],
    },
  ],
};
