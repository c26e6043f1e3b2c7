import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A massive black whale with no dorsal fin, an enormous bowed head with a dip behind the blowholes, a white chin with black spots and a pale band round its tail stock.',
  parts: [
    {
      name: 'far fluke',
      outline: '996,306! 1034,268 1088,244 1152,240!3 1124,262 1112,296 1088,314!',
      color: '#333d4c',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '410,410! 414,462 456,510!18 472,462 468,410!',
      color: '#333d4c',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '48,314! 54,292 84,256 146,208 222,172 274,153 312,147 356,166 410,185 476,180 570,174 680,188 780,217 872,251 954,278 1026,297 1092,312! 1026,329 954,349 870,377 770,409 650,436 520,447 390,444 260,436 150,420 76,390 42,348 41,326',
      color: '#212a36',
      fins: {
        nearFluke:
          '982,293! 1040,302 1092,312 1120,332 1136,366 1164,398!3 1098,388 1048,360 1014,332 982,324!',
      },
      contours: [
        {
          name: 'lower lip',
          shape: '54,330 112,274 206,226 292,224 350,284 368,358 260,392 120,380',
          height: 14,
          blur: 11,
        },
        { name: 'neck', shape: '392,180 424,180 436,260 420,310 400,260', height: -9, blur: 14 },
        { name: 'eye bulge', shape: createEllipse([404, 340], 20, 20), height: 7, blur: 8 },
        {
          name: 'back muscle',
          shape: '470,224! 720,240 1000,304! 730,304 520,294',
          height: 8,
          blur: 20,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'white chin',
          shape: '30,330! 68,300 106,273! 126,306 156,340 176,380 214,440! 30,420!',
          color: '#f0f2ee',
          roughness: 9,
          grain: 24,
        },
        {
          kind: 'patch',
          name: 'necklace of spots',
          shape: [
            createEllipse([66, 332], 4, 3.4),
            createEllipse([82, 343], 5, 4),
            createEllipse([100, 351], 5.6, 4.2),
            createEllipse([120, 358], 5, 4),
            createEllipse([140, 363], 6, 4.4),
            createEllipse([92, 322], 3, 2.6),
            createEllipse([112, 334], 3.4, 2.8),
          ],
          color: '#212a36',
          roughness: 2,
          grain: 7,
        },
        {
          kind: 'patch',
          name: 'pale tail band',
          shape: '950,270! 1030,290! 1046,316 1024,344! 940,360! 962,314',
          color: '#c5ced4',
          blur: 11,
          roughness: 18,
          opacity: 0.8,
        },
        {
          kind: 'baleen',
          name: 'baleen',
          gumLine: '66,292 128,243 206,203 282,190 340,224',
          fringeLine: '66,299 130,255 208,218 280,207 340,228',
          count: 70,
          color: '#4b4a47',
        },
        {
          kind: 'groove',
          name: 'bowed mouth',
          line: '44,318 92,280 150,243 222,214 290,209 340,238 366,300 384,352 420,368',
          width: 4.6,
        },
        {
          kind: 'stroke',
          name: 'lip highlight',
          line: '110,272 152,248 222,219 288,214 336,242 361,302',
          width: 2.2,
          color: '#7b8996',
          blur: 1,
          opacity: 0.6,
        },
        {
          kind: 'scars',
          name: 'ice scars',
          region: '230,184 306,160 360,190 620,196 700,230 480,226 340,204',
          count: 12,
          length: [8, 26],
          width: 1.5,
          color: '#dde3e6',
          opacity: 0.6,
        },
        { kind: 'groove', name: 'blowhole', line: '304,155 318,158 332,166', width: 3.4 },
        { kind: 'eye', name: 'eye', center: [404, 343], radius: 5.6 },
      ],
    },
    {
      name: 'near flipper',
      outline: '440,366! 450,422 492,476 570,512!22 556,456 526,406 500,360!',
      color: '#212a36',
      roundness: 0.38,
      rootFade: { transparent: [470, 368], opaque: [482, 398] },
    },
  ],
};
