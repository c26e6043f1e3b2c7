import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A pale grey porpoise with a round, beakless head and no dorsal fin. A low, narrow ridge studded with tiny bumps runs along its back.',
  parts: [
    {
      name: 'far fluke',
      outline: '1000,308! 1032,277 1084,255 1150,252!5 1122,275 1109,301 1090,324!',
      color: '#87949e',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '222,368! 228,422 258,470 312,500!12 296,446 286,380!',
      color: '#808d97',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '45,334!5 38,302 54,262 100,236 160,229 214,230 310,217 440,211 580,218 720,236 840,261 930,284 1010,304 1096,324! 1040,331 980,337 900,353 800,378 670,403 520,418 380,415 270,399 190,383 120,374 70,361 46,346!7',
      color: '#8e9aa3',
      fins: {
        dorsalRidge: '360,222! 440,207 540,199 640,204 740,225 830,255 880,280! 620,250!',
        nearFluke:
          '980,303! 1046,313 1096,324 1122,342 1139,371 1166,402!5 1100,391 1050,366 1014,341 980,329!',
      },
      contours: [
        { name: 'melon', shape: '52,298 80,258 140,248 164,282 110,312', height: 10, blur: 12 },
        {
          name: 'neck',
          shape: '206,236 222,296 214,372 198,372 204,296 194,236',
          height: -3,
          blur: 9,
        },
        {
          name: 'back muscle',
          shape: '320,240 700,256 960,308! 700,302 400,292',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale underside',
          shape: '20,330! 150,322 320,330 540,342 760,342 940,350! 860,440! 20,440!',
          color: '#c9d1d6',
          blur: 22,
        },
        {
          kind: 'stroke',
          name: 'dark ridge',
          line: '380,216 540,203 640,208 740,229 850,265',
          color: '#5d6a75',
          width: 16,
          blur: 4,
          opacity: 0.8,
        },
        {
          kind: 'tubercles',
          name: 'ridge tubercles',
          line: '440,212 540,204 640,209 740,230 810,253',
          count: 34,
          radius: [1.5, 2.2],
        },
        {
          kind: 'stroke',
          name: 'dusky lips',
          line: '42,338 80,338 118,329',
          color: '#66727c',
          width: 11,
          blur: 4,
          opacity: 0.6,
        },
        { kind: 'groove', name: 'blowhole', line: '136,235 147,236 157,233', width: 2.5 },
        { kind: 'groove', name: 'mouth', line: '44,337 80,338 118,329', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [144, 304], radius: 6.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '224,348! 244,402 302,454 408,482!16 356,438 322,390 296,346!',
      color: '#87939d',
      roundness: 0.4,
      rootFade: { transparent: [258, 350], opaque: [272, 382] },
    },
  ],
};
