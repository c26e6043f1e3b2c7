import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stout, brown beaked whale with a huge, steep, cream-coloured forehead above a short, tube-like beak, small flippers and a curved dorsal fin set far back.',
  parts: [
    {
      name: 'far fluke',
      outline: '1006,304! 1040,279 1086,263 1138,258!3 1120,274 1112,296 1118,322!',
      color: '#584c43',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '37,341 44,331 64,325 92,319!9 87,284 97,243 134,216 196,211 290,209 410,201 540,202 680,217 820,246 950,278 1040,298 1104,312! 1040,328 960,346 850,373 720,402 580,420 440,424 310,413 206,391 130,367 72,358 45,351',
      color: '#726253',
      fins: {
        dorsalFin:
          'M640 214C700 218 724 204 750 184C770 168 792 158 812 158C818 158 818 162 814 167C800 186 796 208 806 225C814 238 836 250 880 264L740 266Z',
        nearFluke:
          '990,292! 1056,301 1104,310 1126,325 1141,350 1164,379!3 1104,372 1054,353 1016,339 975,336!',
      },
      contours: [
        { name: 'melon', shape: '98,290 112,238 170,228 200,276 150,312', height: 13, blur: 11 },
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
          name: 'cream forehead and beak',
          shape: '10,190! 170,180! 196,240 182,300 170,350 150,400! 10,390!',
          color: '#ddd5c3',
          blur: 21,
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
          line: '91,321 108,324 130,323',
          width: 2.2,
          taper: 'end',
          color: '#8a7c68',
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,341 84,342 130,339 160,334 176,336',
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
