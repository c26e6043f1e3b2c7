import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A slim, charcoal-grey dolphin with a tapering, beakless head, white lips, a dark face mask, pointed flippers and a dark cape that dips low beneath the tall, curved dorsal fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '234,360! 240,410 268,450 312,476!3 290,424 280,360!',
      color: '#29313a',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '37,318!18 54,288 100,256 180,230 300,210 440,202 580,208 720,230 850,261 960,286 1036,303 1096,321! 1036,340 966,353 880,370 800,386 720,394 580,409 430,414 290,402 176,378 90,353 52,338',
      color: '#3d4651',
      fins: {
        dorsalFin:
          'M410 205C470 202 500 186 532 156C564 124 606 98 648 96C656 96 657 100 652 105C628 130 616 160 626 186C636 210 664 221 716 232L560 256Z',
      },
      flukes: { planform: 'swept', notch: [1096, 321], chord: 88, lobeLength: 86, angle: -2 },
      contours: [
        { name: 'melon', shape: '56,304 104,266 170,258 150,300 96,314', height: 5, blur: 9 },
        {
          name: 'back muscle',
          shape: '520,236 760,262 990,314! 760,306 540,286',
          height: 6,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'dark cape',
          shape:
            'M120 236C200 244 300 236 380 256C460 276 510 338 570 338C630 338 670 280 760 268C820 262 900 282 960 296L960 60L120 60Z',
          color: '#191f27',
          blur: 6,
        },
        {
          kind: 'patch',
          name: 'dark tail',
          shape: '860,220! 1190,220! 1190,420! 860,420!',
          color: '#20272f',
          fade: { opaque: [1040, 320], transparent: [870, 300] },
        },
        {
          kind: 'patch',
          name: 'dark face mask',
          shape: 'M20 330L30 270L120 230L168 226C162 256 176 280 206 302C206 322 170 328 140 328Z',
          color: '#14191f',
          blur: 5,
        },
        {
          kind: 'patch',
          name: 'pale throat',
          shape: '96,358! 160,350 220,366 300,394 380,412! 240,430! 100,390!',
          color: '#aab4bd',
          blur: 6,
          opacity: 0.75,
        },
        {
          kind: 'patch',
          name: 'pale belly patch',
          shape: '560,414! 640,388 720,382 790,390! 700,430!',
          color: '#c9d1d8',
          blur: 4,
          opacity: 0.8,
        },
        {
          kind: 'stroke',
          name: 'white lips',
          line: '34,324 70,329 112,327 152,319',
          color: '#dde3e8',
          width: 9,
          taper: 'end',
          blur: 1.8,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,324 70,329 112,327 152,319',
          width: 1.5,
          taper: 'end',
          color: '#4a535e',
        },
        { kind: 'groove', name: 'blowhole', line: '166,237 176,236 186,231', width: 2.6 },
        { kind: 'eye', name: 'eye', center: [174, 303], radius: 6.5 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M240 338C250 400 316 456 410 472C415 473 415 470 411 467C372 442 346 412 328 388C318 374 300 362 288 334Z',
      color: '#222932',
      roundness: 0.4,
      rootFade: { opaque: [278, 376], transparent: [262, 344] },
    },
  ],
};
