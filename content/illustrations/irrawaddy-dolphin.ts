import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A slate-grey dolphin with a round, beakless head, a creased neck, broad paddle-shaped flippers and a small, blunt fin behind the middle of its back.',
  parts: [
    {
      name: 'far fluke',
      outline: '1002,304! 1032,274 1082,254 1144,254!7 1124,274 1114,300 1092,320!',
      color: '#73818d',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '230,370! 232,430 260,482 312,510!26 312,456 298,384!',
      color: '#6d7b87',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '43,336!6 38,304 56,262 104,231 170,219 226,219 320,206 450,199 590,205 720,221 830,244 920,269 1000,292 1050,305 1098,320! 1046,328 990,335 910,355 810,382 680,408 530,423 390,419 280,402 210,388 130,378 72,364 44,348!8',
      color: '#74828e',
      fins: {
        dorsalFin: '590,216! 640,203 682,180 722,165 742,174 744,200 760,226 800,248! 690,250!',
        nearFluke:
          '982,298! 1048,307 1098,320 1128,337 1143,364 1165,392!8 1100,386 1050,362 1015,336 982,324!',
      },
      contours: [
        { name: 'melon', shape: '54,300 84,256 150,240 180,280 120,314', height: 10, blur: 12 },
        {
          name: 'neck',
          shape: '216,226 234,290 226,376 210,376 216,290 204,226',
          height: -5,
          blur: 8,
        },
        {
          name: 'back muscle',
          shape: '340,226 700,244 980,302! 700,296 420,284',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'paler flank',
          shape: '20,326! 160,306 340,300 560,308 780,314 980,330! 900,440! 20,440!',
          color: '#98a5af',
          blur: 22,
        },
        {
          kind: 'patch',
          name: 'pale belly',
          shape: '30,346! 160,346 320,366 520,372 700,368 840,384! 800,450! 30,450!',
          color: '#cdd5da',
          blur: 14,
        },
        {
          kind: 'groove',
          name: 'neck crease',
          line: ['206,250 219,296 212,350', '226,290 229,326 222,358'],
          width: 2.2,
          opacity: 0.4,
        },
        { kind: 'groove', name: 'blowhole', line: '150,226 162,227 172,224', width: 2.5 },
        {
          kind: 'groove',
          name: 'mouth',
          line: '42,339 80,340 116,334 142,324',
          width: 3,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [164, 306], radius: 6.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '232,350! 246,408 298,464 370,492 414,484!14 380,448 344,396 310,348!',
      color: '#74828e',
      roundness: 0.4,
      rootFade: { transparent: [268, 352], opaque: [282, 386] },
    },
  ],
};
