import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A rotund, all-black whale with no dorsal fin, a strongly arched mouth, rough white callosities along the top of its head and broad, paddle-shaped flippers.',
  parts: [
    {
      name: 'far flipper',
      outline: '350,400! 348,452 384,504!26 414,466 416,400!',
      color: '#313a46',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '50,294! 54,272 80,245 132,213 200,190 250,179 282,174 322,180 400,173 510,170 630,182 750,208 860,239 950,263 1024,285 1092,306! 1024,328 950,350 860,374 750,403 620,430 490,436 360,427 240,413 140,393 76,366 43,330 42,308',
      color: '#242b35',
      flukes: {
        planform: 'triangular',
        notch: [1092, 306],
        chord: 112,
        lobeLength: 122,
        angle: -3,
      },
      contours: [
        {
          name: 'lower lip',
          shape: '52,310 100,264 180,232 250,236 296,290 306,350 220,374 110,358',
          height: 13,
          blur: 10,
        },
        { name: 'eye bulge', shape: createEllipse([344, 324], 20, 22), height: 7, blur: 8 },
        {
          name: 'back muscle',
          shape: '420,220! 700,238 1000,298! 720,300 480,290',
          height: 8,
          blur: 20,
        },
      ],
      markings: [
        {
          kind: 'mottling',
          name: 'sloughed skin',
          region: '380,190 700,210 900,290 700,380 400,400',
          color: '#3a434e',
          size: 44,
          coverage: 0.35,
          softness: 0.5,
          feather: 26,
          opacity: 0.35,
        },
        {
          kind: 'groove',
          name: 'arched mouth',
          line: '46,299 86,262 140,231 204,215 258,224 294,264 314,318 332,346 360,352',
          width: 4.6,
        },
        {
          kind: 'stroke',
          name: 'lip highlight',
          line: '50,299 87,266 142,236 204,220 255,229 290,267 309,320',
          width: 2.2,
          color: '#7b8996',
          blur: 1,
          opacity: 0.6,
        },
        {
          kind: 'callosities',
          name: 'bonnet and coaming',
          shape: [
            '44,282 64,246 104,220 134,210 124,226 100,240 72,262',
            '146,208! 176,196 208,188! 196,199 166,210',
            '222,184! 250,174 274,176! 262,188 238,191',
            createEllipse([306, 181], 13, 4, 6),
          ],
          color: '#dcdcd2',
          roughness: 3.5,
          grain: 13,
        },
        {
          kind: 'callosities',
          name: 'chin and eyebrow',
          shape: [
            '40,314 58,314 74,330 84,354 58,350',
            createEllipse([106, 358], 10, 4, 22),
            createEllipse([138, 369], 7, 3, 16),
            '322,308! 338,297 360,302! 342,308',
          ],
          color: '#dcdcd2',
          roughness: 3.5,
          grain: 13,
        },
        {
          kind: 'scars',
          name: 'rope scars',
          region: '930,288! 976,296! 976,318! 930,326!',
          count: 7,
          length: [16, 34],
          width: 1.8,
          angle: 75,
          spread: 20,
          color: '#dde3e6',
          opacity: 0.5,
        },
        { kind: 'groove', name: 'blowhole', line: '270,183 281,181 292,184', width: 3 },
        { kind: 'eye', name: 'eye', center: [343, 329], radius: 5.6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M378 344C380 420 420 488 484 514C504 521 514 506 522 486C532 464 534 448 520 430C498 402 466 384 454 338Z',
      color: '#242b35',
      roundness: 0.35,
      rootFade: { transparent: [416, 352], opaque: [428, 384] },
      markings: [
        {
          kind: 'ridge',
          name: 'digits',
          line: ['414,410 446,460 488,498', '432,404 466,446 504,476', '452,400 484,430 516,452'],
          width: 8,
          opacity: 0.35,
        },
      ],
    },
  ],
};
