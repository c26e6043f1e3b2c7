import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A pale grey porpoise with a round, beakless head and no dorsal fin. A low, narrow ridge studded with tiny bumps runs along its back.',
  parts: [
    {
      name: 'far flipper',
      outline: '222,370! 228,424 258,472 312,501!12 296,447 286,381!',
      color: '#808d97',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '45,340!5 38,308 54,268 100,241 160,232 214,232 310,218 440,211 580,219 720,241 840,271 930,291 1010,312 1096,344! 1040,355 980,366 900,375 800,387 670,406 520,418 380,416 270,401 190,386 120,378 70,366 46,352!7',
      color: '#8e9aa3',
      fins: {
        dorsalRidge: '356,216! 440,207 540,203 640,213 740,236 810,259 900,292! 620,251!',
      },
      flukes: { planform: 'slender', notch: [1096, 344], chord: 90, lobeLength: 94, angle: 4 },
      contours: [
        { name: 'melon', shape: '52,304 80,263 140,252 164,285 110,316', height: 10, blur: 12 },
        {
          name: 'neck',
          shape: '206,239 222,298 214,374 198,375 204,299 194,239',
          height: -3,
          blur: 9,
        },
        {
          name: 'back muscle',
          shape: '320,241 700,260 960,324! 700,306 400,292',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'darker back',
          shape: '120,204! 260,252 520,262 800,295 1020,359 1200,460! 1200,140! 300,121!',
          color: '#7a8792',
          blur: 22,
        },
        {
          kind: 'patch',
          name: 'pale underside',
          shape: '20,337! 150,326 320,331 540,342 760,349 940,366! 860,452! 20,447!',
          color: '#dde3e6',
          blur: 22,
        },
        {
          kind: 'stroke',
          name: 'dark ridge',
          line: '380,217 540,209 640,219 740,242 860,280',
          color: '#4c5964',
          width: 20,
          blur: 4,
          opacity: 0.85,
        },
        {
          kind: 'tubercles',
          name: 'ridge tubercles',
          line: '440,213 540,209 640,219 740,242 810,265',
          count: 34,
          radius: [1.8, 2.6],
          color: '#b9c3ca',
        },
        {
          kind: 'stroke',
          name: 'dusky lips',
          line: '42,344 80,340 120,335',
          color: '#66727c',
          width: 11,
          blur: 4,
          opacity: 0.6,
        },
        {
          kind: 'mottling',
          name: 'faint dappling',
          region: '240,252 560,230 900,314 700,374 300,361',
          color: '#6b7883',
          size: 22,
          coverage: 0.4,
          softness: 1,
          feather: 26,
          opacity: 0.14,
        },
        { kind: 'groove', name: 'mouth', line: '44,343 80,340 120,335', width: 2.4, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [144, 308], radius: 6.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '224,350! 244,404 302,455 408,482!16 356,439 322,391 296,347!',
      color: '#77858f',
      roundness: 0.4,
      rootFade: { transparent: [261, 359], opaque: [277, 396] },
    },
  ],
};
