import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A pale blue-grey river dolphin with a white face and belly, a long, narrow, slightly upturned beak, a tiny eye set high on its head and a low triangular fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '314,378! 312,428 334,474 374,496!24 386,450 376,390!',
      color: '#a9b8c4',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '37,315!8 80,322 130,323 180,315!8 196,284 232,254 290,234 380,211 490,198 610,199 730,213 840,236 930,255 1000,271 1050,289 1098,306! 1044,320 990,335 920,352 830,376 710,409 580,428 450,424 340,404 260,376 190,354 130,349 80,344 36,333!8',
      color: '#8494a3',
      fins: {
        dorsalFin:
          '536,199! 582,196 620,187 678,166 724,142!20 748,181 790,212 828,232 880,251! 700,247!',
      },
      flukes: { planform: 'triangular', notch: [1098, 306], chord: 94, lobeLength: 92, angle: -1 },
      contours: [
        { name: 'melon', shape: '204,302 228,270 280,254 286,284 246,304', height: 9, blur: 9 },
        {
          name: 'back muscle',
          shape: '420,224 730,240 960,292! 730,290 480,284',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'darker back',
          shape: '300,200! 420,244 620,253 820,269 1020,327 1200,406! 1200,86! 400,100!',
          color: '#687a8c',
          blur: 22,
        },
        {
          kind: 'patch',
          name: 'white face and belly',
          shape:
            '20,322! 80,330 140,332 204,320 252,298 300,284 340,298 384,326 480,332 600,335 700,345 800,350 900,352! 880,411! 600,469! 20,440!',
          color: '#f1f0f1',
          blur: 10,
        },
        {
          kind: 'stroke',
          name: 'pale tail streaks',
          line: ['660,354 750,327 830,293', '780,360 870,331 950,303'],
          color: '#f1f0f1',
          width: 20,
          blur: 7,
          opacity: 0.7,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '38,324 80,333 140,336 200,333 252,326',
          width: 2.6,
          taper: 'end',
          color: '#4b5661',
        },
        { kind: 'eye', name: 'eye', center: [264, 286], radius: 4.2 },
      ],
    },
    {
      name: 'near flipper',
      outline: '322,354! 330,408 370,460 430,490 466,480!14 446,440 418,394 392,352!',
      color: '#94a5b4',
      roundness: 0.4,
      rootFade: { transparent: [358, 363], opaque: [373, 402] },
    },
  ],
};
