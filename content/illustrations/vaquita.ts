import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A tiny grey porpoise with a blunt head, a black ring around its eye, black lips and a tall, curved fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '236,384! 240,436 268,482 314,508!14 306,458 298,396!',
      color: '#555b63',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '35,346!14 44,308 82,266 156,230 270,205 410,195 560,200 710,219 840,247 940,267 1020,286 1100,314! 1040,328 980,345 900,365 800,389 670,422 520,441 380,439 250,420 150,396 78,375',
      color: '#57585b',
      fins: {
        dorsalFin:
          '418,197! 464,193 502,183 542,138 594,95 660,74!24 646,117 648,165 668,199 706,216 758,231! 590,244!',
      },
      flukes: { planform: 'swept', notch: [1100, 314], chord: 88, lobeLength: 86, angle: 1 },
      contours: [
        { name: 'melon', shape: '56,316 88,274 150,256 160,286 110,316', height: 6, blur: 10 },
        {
          name: 'back muscle',
          shape: '320,226 700,237 960,298! 700,291 400,284',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale face and flank',
          shape: '30,324! 100,286 200,268 340,276 520,300 720,311 960,328! 860,443! 30,450!',
          color: '#b5b6b6',
          blur: 17,
        },
        {
          kind: 'patch',
          name: 'white belly',
          shape: '60,366! 170,352 320,358 500,372 680,380 810,396! 780,455! 60,460!',
          color: '#eeefee',
          blur: 13,
        },
        {
          kind: 'stroke',
          name: 'chin-to-flipper stripe',
          line: '76,366 160,366 254,372',
          color: '#666a70',
          width: 17,
          taper: 'start',
          blur: 3,
        },
        {
          kind: 'patch',
          name: 'black lip patch',
          shape: '20,334! 56,332 92,335 128,335! 96,350 62,360 20,362!',
          color: '#262a31',
          blur: 3.4,
        },
        {
          kind: 'patch',
          name: 'black eye ring',
          shape: createEllipse([156, 309], 23, 17, -8),
          color: '#171b21',
          blur: 2.8,
        },
        { kind: 'groove', name: 'mouth', line: '40,347 82,345 122,337', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [156, 309], radius: 7.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '220,362! 240,380 254,416 308,466 396,494!20 360,448 330,402 300,374 260,361',
      color: '#50545b',
      roundness: 0.4,
      rootFade: { transparent: [226, 360], opaque: [256, 378] },
    },
  ],
};
