import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A rotund, all-black whale with no dorsal fin, a strongly arched mouth, rough white callosities along the top of its head and broad, paddle-shaped flippers.',
  parts: [
    {
      name: 'far fluke',
      outline: '996,300! 1034,264 1086,240 1150,234!3 1122,258 1112,290 1088,308!',
      color: '#313a46',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '350,400! 348,452 380,502!14 420,470!20 420,400!',
      color: '#313a46',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '50,294! 54,272 80,245 132,213 200,190 250,179 282,174 322,180 400,173 510,170 630,182 750,208 860,241 950,269 1024,290 1092,306! 1024,323 950,344 860,372 750,403 620,430 490,440 360,433 240,420 140,401 74,372 43,330 42,308',
      color: '#242b35',
      fins: {
        nearFluke:
          '980,286! 1040,296 1092,306 1120,326 1136,360 1164,392!3 1098,382 1046,354 1012,326 980,318!',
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
            '46,280 66,248 104,222 126,220 112,236 78,258',
            createEllipse([142, 214], 12, 7, -25),
            createEllipse([172, 203], 11, 6, -18),
            createEllipse([200, 195], 9, 6, -14),
            createEllipse([246, 185], 23, 9, -8),
            createEllipse([304, 182], 11, 6),
          ],
          color: '#ecebe1',
          roughness: 5,
          grain: 8,
        },
        {
          kind: 'callosities',
          name: 'chin and eyebrow',
          shape: [
            '44,316 64,312 80,330 76,350 56,344',
            createEllipse([102, 350], 8, 6),
            createEllipse([130, 361], 7, 5),
            createEllipse([158, 368], 5, 4),
            createEllipse([340, 302], 15, 9, -10),
          ],
          color: '#ecebe1',
          roughness: 5,
          grain: 8,
        },
        {
          kind: 'scars',
          name: 'rope scars',
          region: '950,290! 1000,298! 1000,316! 950,324!',
          count: 7,
          length: [16, 34],
          width: 1.8,
          angle: 75,
          spread: 20,
          color: '#dde3e6',
          opacity: 0.7,
        },
        { kind: 'groove', name: 'blowhole', line: '270,183 281,181 292,184', width: 3 },
        { kind: 'eye', name: 'eye', center: [343, 329], radius: 5.6 },
      ],
    },
    {
      name: 'near flipper',
      outline: '380,350! 388,410 424,468 494,516!12 520,478 540,438!22 492,394 452,342!',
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
