import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stout, brown beaked whale with a huge, steep, cream-coloured forehead above a short, tube-like beak, small flippers and a curved dorsal fin set far back.',
  parts: [
    {
      name: 'body',
      outline:
        '37,342 44,330 68,324 96,315!16 92,282 106,243 146,217 204,211 290,209 410,201 540,202 680,217 820,246 950,273 1040,293 1104,312! 1040,333 960,352 850,374 720,402 580,420 440,424 310,413 206,391 136,373 78,361 46,354',
      color: '#726253',
      fins: {
        dorsalFin:
          'M640 214C700 218 724 204 750 184C770 168 792 158 812 158C818 158 818 162 814 167C800 186 796 208 806 225C814 238 836 250 880 264L740 266Z',
      },
      flukes: { planform: 'unnotched', notch: [1104, 312], chord: 88, lobeLength: 80, angle: -3 },
      contours: [
        { name: 'melon', shape: '98,290 112,238 170,228 200,276 150,312', height: 9, blur: 15 },
        {
          name: 'nape hollow',
          shape: '222,212 242,212 252,270 240,310 228,270',
          height: -3,
          blur: 10,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'dark back',
          shape: '260,160! 330,250 600,270 860,300 1010,400! 1190,400! 1190,120! 600,120!',
          color: '#4d4138',
          blur: 24,
          opacity: 0.85,
        },
        {
          kind: 'patch',
          name: 'buff underside',
          shape: '60,350! 240,356 480,376 800,370! 600,470! 120,420!',
          color: '#b5a48c',
          blur: 20,
          opacity: 0.75,
        },
        {
          kind: 'patch',
          name: 'buff head',
          shape: '10,190! 230,180! 270,260 230,340 190,410! 10,400!',
          color: '#a8977f',
          blur: 34,
          opacity: 0.8,
        },
        {
          kind: 'patch',
          name: 'cream forehead',
          shape: '60,230 140,206 184,236 160,286 120,322 70,320',
          color: '#ddd5c3',
          blur: 20,
          roughness: 10,
          grain: 40,
        },
        {
          kind: 'mottling',
          name: 'tawny mottling',
          region: '280,260 700,250 900,310 700,380 320,380',
          color: '#94806a',
          size: 44,
          coverage: 0.35,
          softness: 0.8,
          feather: 24,
          opacity: 0.3,
        },
        {
          kind: 'spots',
          name: 'pale flecks',
          region: '300,320 860,310 740,386 340,396',
          count: 20,
          radius: [1.4, 3],
          color: '#d9cdb8',
          opacity: 0.45,
          blur: 0.6,
        },
        {
          kind: 'patch',
          name: 'eye shadow',
          shape: createEllipse([206, 320], 17, 11),
          color: '#463a32',
          blur: 5,
          opacity: 0.65,
        },
        {
          kind: 'groove',
          name: 'melon crease',
          line: '95,317 110,321 130,321',
          width: 2.2,
          taper: 'end',
          color: '#8a7c68',
          opacity: 0.5,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,343 84,344 126,340 156,333 178,335',
          width: 2.5,
          taper: 'end',
          color: '#4c4036',
        },
        {
          kind: 'groove',
          name: 'throat groove',
          line: '126,359 166,368 206,384',
          width: 1.6,
          opacity: 0.55,
          color: '#75664f',
        },
        { kind: 'groove', name: 'blowhole', line: '208,214 219,216 230,212', width: 2.6 },
        { kind: 'eye', name: 'eye', center: [206, 320], radius: 5.2 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M288 354C292 398 332 434 380 442C390 443 392 438 388 431C376 408 362 392 348 382C338 374 330 364 326 350Z',
      color: '#52453a',
      roundness: 0.4,
      rootFade: { opaque: [319, 390], transparent: [304, 360] },
    },
  ],
};
