import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A pale blue-grey river dolphin with a white face and belly, a long, narrow, slightly upturned beak, a tiny eye set high on its head and a low triangular fin.',
  parts: [
    {
      name: 'far fluke',
      outline: '1004,304! 1036,275 1086,254 1144,251!5 1124,273 1113,298 1093,320!',
      color: '#8496a7',
      roundness: 0.35,
      isFar: true,
    },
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
        '37,315!8 80,322 130,323 180,315!8 196,284 232,254 290,234 380,211 490,198 610,200 730,217 840,245 930,274 1000,294 1050,306 1098,320! 1044,328 990,335 920,353 830,382 710,412 580,428 450,424 340,404 260,376 190,354 130,349 80,344 36,333!8',
      color: '#8699aa',
      fins: {
        dorsalFin: '560,210! 620,194 678,168 724,146!20 748,186 790,222 846,258! 700,250!',
        nearFluke:
          '984,299! 1048,308 1098,320 1126,337 1143,365 1163,395!5 1102,385 1052,361 1016,337 984,325!',
      },
      contours: [
        { name: 'melon', shape: '204,302 228,270 280,254 286,284 246,304', height: 9, blur: 9 },
        {
          name: 'back muscle',
          shape: '420,224 730,244 960,304! 730,294 480,284',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'white face and belly',
          shape:
            '20,322! 80,330 140,332 204,320 252,298 300,284 340,298 384,326 480,332 600,336 700,340 780,326 830,322!10 790,352!8 860,340 930,330!8 900,400! 600,470! 20,440!',
          color: '#f1f0f1',
          blur: 6,
        },
        { kind: 'groove', name: 'blowhole', line: '276,244 288,242 298,237', width: 2.5 },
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
      rootFade: { transparent: [355, 356], opaque: [368, 390] },
    },
  ],
};
