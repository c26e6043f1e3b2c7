import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A sturdy grey dolphin with a short, thick beak set off from the forehead by a crease, a darker cape, a pale belly and a tall, curved dorsal fin at mid-back.',
  parts: [
    {
      name: 'far flipper',
      outline: '262,380! 268,426 294,464 336,486!6 320,434 314,380!',
      color: '#606c79',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,337 45,326 66,318 90,311!5 104,284 146,253 226,225 340,204 470,197 600,208 730,237 850,274 956,299 1034,316 1094,334! 1034,353 960,365 850,382 720,404 580,423 440,429 310,417 206,391 130,367 74,356 46,349',
      color: '#8693a0',
      fins: {
        dorsalFin:
          'M410 201C474 197 502 180 534 152C568 120 616 96 660 98C670 99 670 103 664 108C636 130 620 160 630 186C640 212 670 224 726 240L560 256Z',
      },
      flukes: { planform: 'swept', notch: [1094, 334], chord: 88, lobeLength: 86, angle: -2 },
      contours: [
        { name: 'melon', shape: '102,306 140,266 204,254 200,296 150,314', height: 7, blur: 9 },
        {
          name: 'back muscle',
          shape: '520,232 760,270 990,326! 760,314 540,288',
          height: 6,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'dark cape',
          shape:
            'M92 310C130 280 190 262 260 262C360 262 440 296 540 300C640 302 700 278 780 284C860 292 940 330 1000 420L1190 420L1190 60L80 60Z',
          color: '#48535f',
          blur: 13,
        },
        {
          kind: 'patch',
          name: 'pale belly',
          shape:
            'M20 340C80 344 140 340 186 334C230 346 280 366 360 372C480 380 600 374 700 376C760 378 800 384 830 390L700 470L20 440Z',
          color: '#eef0f1',
          blur: 14,
        },
        {
          kind: 'patch',
          name: 'white lower jaw',
          shape: '30,340! 90,342 150,338 190,332! 200,380! 40,380!',
          color: '#e4e8eb',
          blur: 2,
          opacity: 0.8,
        },
        {
          kind: 'patch',
          name: 'dark upper beak',
          shape: '30,335! 56,316 94,306! 140,324 166,334! 90,340',
          color: '#596572',
          blur: 2.5,
          opacity: 0.85,
        },
        {
          kind: 'stroke',
          name: 'eye-to-flipper stripe',
          line: '196,322 240,342 288,362',
          color: '#66727f',
          width: 15,
          blur: 5,
          opacity: 0.6,
        },
        {
          kind: 'stroke',
          name: 'bridle',
          line: '94,312 140,312 192,314',
          color: '#3f4954',
          width: 6,
          blur: 2,
          opacity: 0.6,
        },
        {
          kind: 'stroke',
          name: 'pale brush mark',
          line: '220,296 320,290 440,314',
          color: '#aab5bf',
          width: 20,
          blur: 8,
          opacity: 0.45,
        },
        {
          kind: 'scars',
          name: 'tooth rakes',
          region: '400,240 760,270 760,340 400,340',
          count: 4,
          length: [24, 46],
          color: '#c5ced6',
          width: 1,
          lineCount: 3,
          opacity: 0.3,
        },
        {
          kind: 'groove',
          name: 'melon crease',
          line: '89,312 104,317 124,319',
          width: 2.2,
          taper: 'end',
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '42,336 80,339 126,338 160,333 176,327',
          width: 2.6,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '200,236 210,235 220,229', width: 2.6 },
        { kind: 'eye', name: 'eye', center: [196, 314], radius: 6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M276 346C282 410 336 466 418 480C428 481 429 476 423 470C396 448 380 422 366 400C356 384 336 374 324 342Z',
      color: '#5a6673',
      roundness: 0.4,
      rootFade: { opaque: [314, 388], transparent: [298, 352] },
    },
  ],
};
