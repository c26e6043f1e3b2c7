import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A mottled grey and white whale with a small, rounded head, no dorsal fin and the long, straight, spiralled tusk of an adult male.',
  parts: [
    {
      name: 'far fluke',
      outline: '1046,308! 1068,280 1094,258 1122,246!4 1138,268 1134,296 1108,316!',
      color: '#555d66',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '520,350! 522,384 540,410 568,418!8 562,386 556,350!',
      color: '#414953',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'tusk',
      outline: 'M38 303L410 300L410 317L38 307C34 306 34 304 38 303Z',
      color: '#eadfc4',
      markings: [
        {
          kind: 'groove',
          name: 'spiral',
          line: [
            '62,295 70,304 82,313',
            '78,295 86,304 98,313',
            '94,296 102,305 114,314',
            '110,296 118,305 130,314',
            '126,296 134,305 146,314',
            '142,296 150,305 162,314',
            '158,296 166,305 178,314',
            '174,297 182,306 194,315',
            '190,297 198,306 210,315',
            '206,297 214,306 226,315',
            '222,297 230,306 242,315',
            '238,297 246,306 258,315',
            '254,298 262,307 274,316',
            '270,298 278,307 290,316',
            '286,298 294,307 306,316',
            '302,298 310,307 322,316',
            '318,298 326,307 338,316',
            '334,299 342,308 354,317',
            '350,299 358,308 370,317',
            '366,299 374,308 386,317',
          ],
          width: 1.7,
          color: '#8d7f60',
          opacity: 0.8,
        },
      ],
    },
    {
      name: 'body',
      outline:
        '384,298 394,268 428,248 484,239 550,226 640,215 730,216 820,232 910,260 990,287 1056,304 1110,315! 1056,327 995,340 910,360 810,384 700,396 600,390 520,372 456,354 412,339 391,325!7 387,314',
      color: '#d9dddd',
      fins: {
        dorsalRidge: 'M640 218C700 211 750 213 800 225C830 232 860 243 900 260L780 256Z',
        nearFluke:
          '1025,301! 1070,308 1110,315! 1142,326 1160,354 1152,388!4 1112,374 1074,350 1046,334 1015,330!',
      },
      contours: [
        { name: 'melon', shape: '392,294 412,262 456,258 466,292 428,308', height: 7, blur: 8 },
        {
          name: 'neck crease',
          shape: '494,242 508,240 518,300 508,360 496,356 504,300',
          height: -3,
          blur: 8,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey back',
          shape:
            '360,200! 370,330! 450,326 540,300 700,286 860,296 1000,320 1060,400! 1190,400! 1190,200!',
          color: '#868e95',
          blur: 18,
          opacity: 0.85,
        },
        {
          kind: 'mottling',
          name: 'flank blotches',
          region: '400,240 700,200 1090,290 1080,330 860,350 680,362 500,350 400,336',
          color: '#454c55',
          size: 10,
          coverage: 0.36,
          softness: 0.4,
          feather: 24,
          opacity: 0.9,
        },
        {
          kind: 'mottling',
          name: 'dense back blotches',
          region: '400,230 700,180 1060,280 1000,300 840,282 680,274 520,290 410,310',
          color: '#232930',
          size: 12,
          coverage: 0.66,
          softness: 0.45,
          feather: 18,
        },
        {
          kind: 'patch',
          name: 'dark head and spine',
          shape:
            '370,240! 376,316! 430,310 480,280 560,244 700,232 840,250 960,286! 900,190! 500,190!',
          color: '#272d35',
          blur: 10,
          opacity: 0.85,
        },
        {
          kind: 'spots',
          name: 'belly spots',
          region: '480,330 700,336 940,326 820,368 680,380 540,366',
          count: 46,
          radius: [1.2, 3.2],
          color: '#4a515a',
          opacity: 0.7,
        },
        {
          kind: 'stroke',
          name: 'dark fluke edge',
          line: '1110,315 1142,326 1160,354 1152,388',
          color: '#2a3038',
          width: 16,
          blur: 4,
          opacity: 0.85,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '390,322 410,324 432,318',
          width: 2.2,
          taper: 'end',
        },
        {
          kind: 'patch',
          name: 'eye surround',
          shape: createEllipse([456, 304], 12, 8),
          color: '#79818a',
          blur: 3,
          opacity: 0.8,
        },
        { kind: 'eye', name: 'eye', center: [456, 304], radius: 5 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M528 334C528 378 556 414 594 418C610 419 624 412 624 404C610 402 600 392 590 378C580 366 570 356 564 330Z',
      color: '#3c444d',
      roundness: 0.4,
      rootFade: { opaque: [554, 368], transparent: [544, 338] },
    },
  ],
};
