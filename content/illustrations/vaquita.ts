import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A tiny grey porpoise with a blunt head, a black ring around its eye, black lips and a tall, curved fin.',
  parts: [
    {
      name: 'far fluke',
      outline: '1006,310! 1038,281 1088,261 1146,260!5 1124,280 1113,305 1094,326!',
      color: '#5a6068',
      roundness: 0.35,
      isFar: true,
    },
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
        '35,346!14 44,308 82,266 156,230 270,205 410,195 560,200 710,222 840,255 940,285 1020,307 1100,326! 1040,334 980,343 900,365 800,394 670,424 520,441 380,439 250,420 150,396 78,375',
      color: '#5f6369',
      fins: {
        dorsalFin:
          '456,208! 502,186 540,132 592,86 654,62!20 642,110 644,164 668,206 716,236! 590,244!',
        nearFluke:
          '986,305! 1050,315 1100,326 1127,343 1142,370 1165,398!5 1104,390 1055,366 1020,343 986,332!',
      },
      contours: [
        { name: 'melon', shape: '56,316 88,274 150,256 160,286 110,316', height: 6, blur: 10 },
        {
          name: 'back muscle',
          shape: '320,226 700,240 960,308! 700,294 400,284',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale face and flank',
          shape: '30,324! 100,286 200,268 340,276 520,300 720,314 960,338! 860,450! 30,450!',
          color: '#b5b6b6',
          blur: 17,
        },
        {
          kind: 'patch',
          name: 'white belly',
          shape: '60,366! 170,352 320,358 500,372 680,382 810,402! 780,460! 60,460!',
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
          shape: '20,332! 60,329 100,333 128,335!6 104,353 66,363 20,364!',
          color: '#171b21',
          blur: 1.8,
        },
        {
          kind: 'patch',
          name: 'black eye ring',
          shape: createEllipse([156, 309], 23, 19, -8),
          color: '#171b21',
          blur: 2,
        },
        {
          kind: 'patch',
          name: 'flipper base',
          shape: '249,390! 233,367 242,356 292,361 315,382!',
          color: '#595d64',
          blur: 2,
        },
        { kind: 'groove', name: 'mouth', line: '40,347 82,345 122,337', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [156, 309], radius: 7.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '236,364! 254,416 308,466 396,494!20 360,448 330,402 304,362!',
      color: '#595d64',
      roundness: 0.4,
      rootFade: { transparent: [268, 364], opaque: [280, 390] },
    },
  ],
};
