import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A slate-grey dolphin with a round, beakless head, a creased neck, broad paddle-shaped flippers and a small, blunt fin behind the middle of its back.',
  parts: [
    {
      name: 'far flipper',
      outline: '230,371! 232,431 260,483 312,511!26 312,457 298,385!',
      color: '#6d7b87',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '43,340!6 38,308 56,266 104,234 170,221 226,221 320,207 450,199 590,206 720,226 830,252 920,274 1000,298 1050,318 1098,338! 1046,349 990,363 910,376 810,391 680,411 530,423 390,419 280,403 210,390 130,381 72,367 44,352!8',
      color: '#74828e',
      fins: {
        dorsalFin:
          '556,204! 602,205 640,199 682,183 716,169 737,175 744,202 764,223 802,243 854,263! 690,254!',
      },
      flukes: { planform: 'rounded', notch: [1098, 338], chord: 88, lobeLength: 84, angle: 1 },
      contours: [
        { name: 'melon', shape: '54,304 84,259 150,242 180,282 120,317', height: 10, blur: 12 },
        {
          name: 'neck',
          shape: '216,228 234,291 226,378 210,378 216,292 204,228',
          height: -5,
          blur: 8,
        },
        {
          name: 'back muscle',
          shape: '340,227 700,248 980,318! 700,300 420,284',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'dark back',
          shape: '120,193! 260,247 520,262 800,288 1020,357 1200,458! 1200,138! 300,121!',
          color: '#4a5866',
          blur: 24,
        },
        {
          kind: 'patch',
          name: 'paler flank',
          shape: '20,330! 160,308 340,301 560,308 780,321 980,346! 900,453! 20,444!',
          color: '#98a5af',
          blur: 22,
        },
        {
          kind: 'patch',
          name: 'pale belly',
          shape: '30,350! 160,348 320,367 520,372 700,372 840,394! 800,458! 30,454!',
          color: '#dde3e7',
          blur: 14,
        },
        {
          kind: 'stroke',
          name: 'neck crease',
          line: '204,242 220,298 210,368',
          color: '#4f5b67',
          width: 11,
          blur: 5.5,
          opacity: 0.35,
        },
        {
          kind: 'scars',
          name: 'faint scratches',
          region: '320,251 760,266 820,349 380,350',
          count: 9,
          length: [20, 50],
          color: '#c5ced5',
          width: 1,
          opacity: 0.3,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '42,343 80,340 116,334 144,329',
          width: 2.6,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [164, 308], radius: 6.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '232,351! 246,409 298,465 366,494 420,492!26 384,450 344,397 310,349!',
      color: '#6c7a87',
      roundness: 0.4,
      rootFade: { transparent: [271, 360], opaque: [287, 399] },
    },
  ],
};
