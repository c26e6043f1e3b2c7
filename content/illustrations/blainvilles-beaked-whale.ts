import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A grey-brown beaked whale with a flat forehead and a steeply arched lower jaw, topped by a tusk that rises above the head. Pale oval spots and long scars cover its body.',
  parts: [
    {
      name: 'body',
      outline:
        '37,326 44,316 72,307 120,294 170,274 230,255 320,228 440,210 570,207 700,220 830,249 950,275 1040,295 1104,314! 1040,335 960,354 850,376 720,404 580,420 450,419 330,402 230,378 150,360 80,346 46,337',
      color: '#5a5b60',
      fins: {
        dorsalFin:
          'M640 215C700 220 722 210 748 194C766 182 784 174 798 172C804 172 805 176 802 181C793 198 792 216 802 230C810 241 832 250 870 263L740 266Z',
      },
      flukes: { planform: 'unnotched', notch: [1104, 314], chord: 88, lobeLength: 80, angle: -3 },
      contours: [
        { name: 'flipper pocket', shape: '320,346 380,354 424,386 366,382', height: -3, blur: 7 },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'dark back',
          shape: '100,240! 240,280 480,280 760,290 960,330 1040,400! 1190,400! 1190,140! 400,140!',
          color: '#363b45',
          blur: 22,
          opacity: 0.9,
        },
        {
          kind: 'patch',
          name: 'pale underside',
          shape: '100,350! 260,356 480,386 760,378! 600,460! 160,420!',
          color: '#a4a39f',
          blur: 18,
          opacity: 0.7,
        },
        {
          kind: 'mottling',
          name: 'ochre diatom film',
          region: '200,270 420,230 600,260 480,340 240,340',
          color: '#97794e',
          size: 60,
          coverage: 0.4,
          softness: 0.9,
          feather: 24,
          opacity: 0.28,
        },
        {
          kind: 'scars',
          name: 'tusk scars',
          region: '270,262 480,226 760,246 740,330 460,350 280,316',
          count: 8,
          length: [70, 150],
          color: '#dfe0dd',
          width: 1.5,
          spread: 14,
          opacity: 0.42,
          lineCount: 2,
          angle: 4,
          seed: 3,
        },

        {
          kind: 'spots',
          name: 'shark bite scars',
          region: '270,290 560,256 940,300 800,370 520,404 300,376',
          count: 70,
          radius: [2, 4.2],
          color: '#d3d4d0',
          opacity: 0.62,
          blur: 0.7,
          elongation: 1.7,
        },
        {
          kind: 'patch',
          name: 'dark eye patch',
          shape: createEllipse([226, 309], 18, 12),
          color: '#23272e',
          blur: 4,
          opacity: 0.8,
        },
        { kind: 'groove', name: 'blowhole', line: '218,262 228,260 238,253', width: 2.5 },
        { kind: 'eye', name: 'eye', center: [226, 309], radius: 5.2 },
      ],
    },
    {
      name: 'tusk',
      outline: '126,298! 127,280 133,264!6 150,272 164,298!',
      color: '#d6ccb4',
      roundness: 0.6,
      markings: [
        {
          kind: 'patch',
          name: 'stained base',
          shape: '110,278! 170,276! 170,300! 110,300!',
          color: '#8a6f55',
          blur: 4,
          opacity: 0.7,
        },
      ],
    },
    {
      name: 'arched lower jaw',
      outline:
        '35,329 42,324 70,322 94,315 112,299 130,285 152,282 175,293 195,311 217,322 260,336! 250,382! 150,361 80,347 44,338',
      color: '#85868a',
      roundness: 0.75,
      rootFade: { opaque: [160, 330], transparent: [240, 346] },
      markings: [
        {
          kind: 'patch',
          name: 'dark jaw crest',
          shape: '90,300 130,250 190,280 200,316 146,296',
          color: '#5d5e62',
          blur: 9,
          opacity: 0.35,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,325 70,323 94,316 112,300 130,286 152,283 174,294 194,312 216,323',
          width: 3,
          taper: 'end',
        },
        {
          kind: 'groove',
          name: 'throat groove',
          line: '124,346 164,352 204,366',
          width: 1.6,
          opacity: 0.55,
        },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M302 344C306 388 346 424 394 432C404 433 405 428 401 421C390 400 376 384 362 374C352 366 344 356 340 340Z',
      color: '#42454c',
      roundness: 0.4,
      rootFade: { opaque: [331, 380], transparent: [316, 350] },
    },
  ],
};
