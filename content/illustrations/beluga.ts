import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stout, all-white whale with a small head, a rounded, bulging forehead, a distinct neck, broad paddle-shaped flippers and a low ridge in place of a dorsal fin.',
  parts: [
    {
      name: 'far fluke',
      outline: '1000,314! 1026,280 1070,256 1122,250!7 1128,278 1118,306 1090,324!',
      color: '#dde3e6',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '246,370! 244,420 264,462 304,482!14 314,440 304,370!',
      color: '#dde3e6',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,329!10 54,313!6 45,288 62,254 104,236 158,234 204,228 280,212 390,192 510,187 630,201 750,232 860,270 960,297 1034,311 1092,323! 1034,339 960,354 860,378 740,414 600,440 460,445 330,426 230,392 170,370 100,358 58,344',
      color: '#dbe0e2',
      fins: {
        dorsalRidge: 'M400 194C460 186 510 181 560 184C620 188 690 210 770 241L580 240Z',
        nearFluke:
          '985,306! 1044,314 1092,323! 1128,336 1152,366 1156,404!7 1096,396 1046,372 1010,352 975,346!',
      },
      contours: [
        { name: 'melon', shape: '52,288 76,250 130,248 150,284 104,306', height: 11, blur: 9 },
        {
          name: 'neck crease',
          shape: '190,236 208,236 226,300 212,372 196,366 206,300',
          height: -5,
          blur: 9,
        },
        { name: 'shoulder', shape: '250,250 340,226 380,300 320,360 256,330', height: 7, blur: 18 },
        {
          name: 'flank blubber fold',
          shape: '360,384! 580,378 840,342! 590,402',
          height: 5,
          blur: 13,
        },
        { name: 'upper lip', shape: '50,320 90,314 130,312! 90,326', height: 3, blur: 3 },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'ivory flank',
          shape: '260,300 500,260 800,300 760,390 480,420',
          color: '#dfddd4',
          blur: 30,
          opacity: 0.4,
        },
        {
          kind: 'stroke',
          name: 'dusky ridge',
          line: '470,188 560,186 630,197 700,218',
          color: '#7f8b96',
          width: 10,
          blur: 2.5,
          opacity: 0.6,
        },
        {
          kind: 'groove',
          name: 'ridge base',
          line: '470,200 560,200 640,212 700,228',
          width: 4,
          color: '#b5bec5',
          blur: 2.5,
          opacity: 0.45,
        },
        {
          kind: 'stroke',
          name: 'dusky fluke edge',
          line: '1094,323 1128,336 1152,366 1156,402',
          color: '#8e99a3',
          width: 8,
          blur: 2,
          opacity: 0.65,
        },
        {
          kind: 'groove',
          name: 'neck fold',
          line: '214,312 214,344 204,374',
          width: 2.4,
          color: '#aab5bd',
          opacity: 0.5,
          blur: 1,
        },
        {
          kind: 'groove',
          name: 'melon crease',
          line: '51,314 70,314 92,311',
          width: 2.2,
          taper: 'end',
          color: '#8d99a3',
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '41,330 76,331 110,328 134,322',
          width: 2.6,
          taper: 'end',
          color: '#56616c',
        },
        {
          kind: 'groove',
          name: 'blowhole',
          line: '156,239 166,241 177,238',
          width: 2.6,
          color: '#77838e',
        },
        { kind: 'eye', name: 'eye', center: [156, 307], radius: 4.8 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M262 344C254 410 290 476 350 488C372 492 392 488 398 478C402 470 390 462 382 446C366 412 334 392 320 340Z',
      color: '#dbe0e2',
      roundness: 0.4,
      rootFade: { opaque: [300, 394], transparent: [288, 352] },
      markings: [
        {
          kind: 'stroke',
          name: 'dusky edge',
          line: '398,482 376,444 350,404',
          color: '#9aa4ac',
          width: 6,
          blur: 2,
          opacity: 0.5,
        },
      ],
    },
  ],
};
