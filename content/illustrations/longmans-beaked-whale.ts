import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A grey-brown beaked whale with a pale, rounded forehead, a dark upper beak, a dark band from the blowhole to the flipper, pale flanks and a tall, dolphin-like dorsal fin set far back.',
  parts: [
    {
      name: 'body',
      outline:
        '37,333 44,325 70,318 108,308!10 122,280 156,251 214,236 310,223 430,214 560,213 690,225 820,251 946,277 1040,297 1104,315! 1040,335 960,352 850,370 720,394 580,409 440,411 320,400 220,378 140,355 80,346 44,340',
      color: '#84796e',
      fins: {
        dorsalFin:
          'M600 217C664 220 690 204 718 180C744 156 774 140 802 140C810 140 810 144 805 150C786 174 778 202 788 222C796 239 820 251 866 265L720 268Z',
      },
      flukes: { planform: 'unnotched', notch: [1104, 315], chord: 88, lobeLength: 80, angle: -3 },
      contours: [
        { name: 'melon', shape: '122,302 146,266 196,256 204,294 160,312', height: 8, blur: 9 },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'dark back',
          shape:
            '220,180! 240,264 420,268 600,282 820,296 960,330 1030,400! 1190,400! 1190,100! 500,100!',
          color: '#51463d',
          blur: 18,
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
            'M20 300L120 220L214 220C220 260 200 290 208 320C230 340 280 350 330 380L330 430L20 400Z',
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
          shape: '20,333! 20,312! 104,302! 136,319 178,328! 110,331',
          color: '#3d3834',
          blur: 2,
        },
        {
          kind: 'patch',
          name: 'pale ear spot',
          shape: createEllipse([250, 305], 8, 5),
          color: '#cfc7b9',
          blur: 4.5,
          opacity: 0.35,
        },
        {
          kind: 'spots',
          name: 'shark bite scars',
          region: '400,262 640,256 920,300 800,356 480,340',
          count: 30,
          radius: [1.6, 3.2],
          color: '#e6e0d5',
          opacity: 0.5,
          blur: 0.7,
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
          width: 1.6,
          opacity: 0.55,
          color: '#82786c',
        },
        { kind: 'groove', name: 'blowhole', line: '208,240 218,240 228,235', width: 2.5 },
        { kind: 'eye', name: 'eye', center: [216, 312], radius: 5.2 },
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
