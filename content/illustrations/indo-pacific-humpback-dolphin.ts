import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A robust pink-white dolphin flecked with grey, with a long, slender beak, rounded flippers and a low, triangular dorsal fin on a long, raised base.',
  parts: [
    {
      name: 'far flipper',
      outline: '296,374! 300,416 324,450 360,466!16 354,420 346,374!',
      color: '#f0cfd0',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '37,335 44,328 80,322 130,312!16 152,286 194,259 270,233 370,213 490,203 620,211 740,234 850,262 950,288 1034,309 1094,328! 1034,348 960,364 860,382 730,401 590,417 460,421 340,409 244,385 166,360 100,350 46,343',
      color: '#dcc7c8',
      fins: {
        dorsalFin:
          'M370 216C450 202 500 192 544 172C580 158 616 142 646 141C658 141 659 147 656 155C652 176 668 192 700 207C740 226 790 244 840 264L590 260Z',
      },
      flukes: { planform: 'rounded', notch: [1094, 328], chord: 88, lobeLength: 84, angle: -2 },
      contours: [
        { name: 'melon', shape: '146,306 184,274 240,264 236,300 190,314', height: 6, blur: 9 },
        { name: 'dorsal hump', shape: '450,216 600,186 740,240 600,250', height: 7, blur: 14 },
        {
          name: 'tail muscle',
          shape: '600,260 800,282 1000,322! 800,330 600,320',
          height: 6,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale belly',
          shape: '20,338! 200,336 360,356 600,360 860,366! 700,460! 20,420!',
          color: '#f8eeed',
          blur: 18,
        },
        {
          kind: 'patch',
          name: 'pink flush',
          shape: '540,110! 680,110! 740,230 900,270 1190,300! 1190,420! 960,370 760,280 560,220',
          color: '#d0a3aa',
          blur: 26,
          opacity: 0.55,
        },
        {
          kind: 'patch',
          name: 'grey wash',
          shape: '180,240! 300,200 470,190! 460,240 320,264 220,280',
          color: '#aaa0ab',
          blur: 18,
          opacity: 0.5,
        },
        {
          kind: 'spots',
          name: 'back flecks',
          region: '180,272! 360,212! 620,170! 800,250! 960,310! 700,290! 480,284! 260,296!',
          count: 340,
          radius: [0.7, 2.3],
          color: '#716d7c',
          opacity: 0.62,
        },
        {
          kind: 'spots',
          name: 'flank flecks',
          region: '250,290 520,266 880,300 860,346 560,350 300,340',
          count: 60,
          radius: [0.8, 2],
          color: '#86808e',
          opacity: 0.5,
        },
        {
          kind: 'patch',
          name: 'eye shadow',
          shape: createEllipse([231, 315], 15, 9, -6),
          color: '#9d8b95',
          blur: 5,
          opacity: 0.35,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,336 100,337 160,336 196,333 213,328',
          width: 2.3,
          taper: 'end',
          color: '#7c5860',
        },
        {
          kind: 'groove',
          name: 'blowhole',
          line: '238,245 248,244 258,238',
          width: 2.4,
          color: '#7c5860',
        },
        { kind: 'eye', name: 'eye', center: [231, 315], radius: 5.6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M308 342C310 400 354 454 410 464C430 467 434 456 426 444C412 422 402 402 390 388C380 376 366 364 358 338Z',
      color: '#d8bfc1',
      roundness: 0.4,
      rootFade: { opaque: [346, 384], transparent: [330, 348] },
    },
  ],
};
