import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A black whale with a round, bulbous forehead, a low, broad, swept-back dorsal fin set far forward, a pale anchor on the throat and very long, sickle-shaped flippers bent at an elbow.',
  parts: [
    {
      name: 'far flipper',
      outline: '196,350! 198,410 216,452 258,484 316,502!4 268,462 244,420 240,350!',
      color: '#222a34',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '36,274 52,230 104,202 190,191 310,186 440,188 580,200 720,217 850,235 950,254 1030,278 1098,300! 1036,320 960,343 860,362 730,374 580,390 420,398 280,390 170,368 90,344 45,322!9 47,311!6 39,295',
      color: '#191f27',
      fins: {
        dorsalFin:
          'M250 190C320 186 350 168 390 146C430 122 480 108 520 118C544 124 560 140 556 148C552 154 536 148 524 156C510 166 514 184 534 192C554 199 580 202 620 208L430 240Z',
      },
      flukes: { planform: 'swept', notch: [1098, 300], chord: 88, lobeLength: 86, angle: -2 },
      contours: [
        { name: 'melon', shape: '46,274 80,222 146,220 160,270 100,300', height: 9, blur: 11 },
        {
          name: 'tail muscle',
          shape: '560,240 800,262 1020,296! 800,318 570,310',
          height: 8,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale saddle',
          shape:
            'M530 190L730 214C680 222 640 244 580 244C550 244 520 238 496 228C524 226 536 212 530 190Z',
          color: '#aab5bf',
          blur: 7,
          opacity: 0.62,
        },
        {
          kind: 'stroke',
          name: 'pale eye streak',
          line: '170,270 210,244 262,226 326,218',
          color: '#c2ccd4',
          width: 14,
          blur: 4.5,
          opacity: 0.65,
        },
        {
          kind: 'patch',
          name: 'white throat anchor and belly stripe',
          shape:
            'M100 352C112 336 140 328 168 332C196 336 204 356 240 368C320 388 460 388 560 380C620 372 660 360 700 364C720 366 730 372 740 378L600 420L120 400Z',
          color: '#d7dfe5',
          blur: 3.5,
          opacity: 0.88,
        },
        {
          kind: 'stroke',
          name: 'lower lip',
          line: '46,320 80,320 114,312 140,299',
          color: '#56626f',
          width: 5,
          blur: 1.5,
          opacity: 0.55,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '46,316 80,316 114,308 140,296',
          width: 2.8,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '150,197 160,198 171,194', width: 2.6 },
        { kind: 'eye', name: 'eye', center: [156, 284], radius: 6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M206 326C210 366 222 418 252 446C286 476 384 494 466 490C472 489 472 485 466 483C404 470 332 448 302 418C282 396 276 360 262 322Z',
      color: '#222a34',
      roundness: 0.4,
      rootFade: { opaque: [242, 364], transparent: [234, 332] },
    },
  ],
};
