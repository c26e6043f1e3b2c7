import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A grey-brown beaked whale with a pale, rounded forehead, a dark upper beak, a dark band from the blowhole to the flipper, pale flanks and a tall, dolphin-like dorsal fin set far back.',
  parts: [
    {
      name: 'far fluke',
      outline: '1008,308! 1038,281 1078,263 1122,255!3 1114,284 1119,317!',
      color: '#54504d',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '36,332!8 62,321 108,309!10 122,280 156,251 214,236 310,223 430,214 560,213 690,225 820,251 946,282 1040,302 1118,315! 1040,330 960,346 850,369 720,394 580,409 440,411 320,400 220,378 140,354 70,343',
      color: '#84796e',
      fins: {
        dorsalFin:
          'M600 217C664 220 690 204 718 180C744 156 774 140 802 140C810 140 810 144 805 150C786 174 778 202 788 222C796 239 820 251 866 265L720 268Z',
        nearFluke:
          '990,296! 1056,305 1118,314! 1135,348 1163,383!3 1104,376 1054,355 1018,340 980,333!',
      },
      contours: [
        { name: 'melon', shape: '122,302 146,266 196,256 204,294 160,312', height: 8, blur: 9 },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'dark back',
          shape:
            '220,180! 240,264 420,268 600,282 820,296 960,330 1030,400! 1190,400! 1190,100! 500,100!',
          color: '#4d4742',
          blur: 14,
        },
        {
          kind: 'patch',
          name: 'pale flank and belly',
          shape: '300,410! 316,330 350,290 420,290 520,328 680,356 820,372! 600,460!',
          color: '#cfc8bb',
          blur: 20,
          opacity: 0.85,
        },
        {
          kind: 'patch',
          name: 'pale melon and throat',
          shape:
            '90,300! 120,230! 208,220! 206,270 196,312 230,352 270,410! 20,380! 20,334! 110,330',
          color: '#d9d0c0',
          blur: 7,
        },
        {
          kind: 'patch',
          name: 'dark band from blowhole to flipper',
          shape:
            'M214 220L320 210C290 260 286 310 330 366L296 372C270 344 236 334 206 320C200 296 220 270 214 220Z',
          color: '#49433e',
          blur: 7,
        },
        {
          kind: 'patch',
          name: 'dark upper beak',
          shape: '26,332! 60,312 108,304! 136,320 178,328! 110,331',
          color: '#3d3834',
          blur: 2,
        },
        {
          kind: 'patch',
          name: 'pale ear spot',
          shape: createEllipse([250, 305], 8, 5),
          color: '#cfc7b9',
          blur: 3.5,
          opacity: 0.55,
        },
        {
          kind: 'spots',
          name: 'shark bite scars',
          region: '400,262 640,256 920,300 800,356 480,340',
          count: 20,
          radius: [2, 3.8],
          color: '#e6e0d5',
          opacity: 0.65,
          blur: 0.5,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,332 90,332 140,329 182,329',
          width: 2.4,
          taper: 'end',
        },
        {
          kind: 'groove',
          name: 'throat groove',
          line: '138,347 178,356 216,371',
          width: 1.8,
          color: '#82786c',
        },
        { kind: 'groove', name: 'blowhole', line: '208,240 218,240 228,235', width: 2.5 },
        { kind: 'eye', name: 'eye', center: [216, 312], radius: 6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M294 344C298 388 338 424 386 432C396 433 398 428 394 421C382 398 368 382 354 372C344 364 336 354 332 340Z',
      color: '#443e3a',
      roundness: 0.4,
      rootFade: { opaque: [323, 378], transparent: [308, 348] },
    },
  ],
};
