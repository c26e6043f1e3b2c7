import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A huge, very deep-bodied black whale with no dorsal fin, an arched mouth, yellowish callosities, broad flippers and a small white patch at the navel.',
  parts: [
    {
      name: 'far fluke',
      outline: '998,290! 1032,252 1084,226 1150,220!3 1124,244 1114,278 1090,297!',
      color: '#303b4b',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '372,420! 372,474 406,526!14 446,490!20 444,420!',
      color: '#303b4b',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '49,302! 54,278 82,246 138,208 210,180 264,167 298,161 340,166 420,157 530,154 650,168 765,198 870,233 956,260 1028,280 1094,295! 1028,313 958,338 872,374 765,415 640,446 505,458 370,450 246,436 142,415 74,384 42,340 41,316',
      color: '#232d3a',
      fins: {
        nearFluke:
          '984,276! 1042,285 1094,295 1122,314 1138,348 1164,382!3 1100,372 1048,344 1016,316 984,310!',
      },
      contours: [
        {
          name: 'lower lip',
          shape: '52,320 104,266 190,226 266,230 314,290 324,360 230,388 112,370',
          height: 14,
          blur: 11,
        },
        { name: 'eye bulge', shape: createEllipse([364, 330], 20, 22), height: 7, blur: 8 },
        {
          name: 'back muscle',
          shape: '440,210! 720,228 1000,288! 730,296 500,286',
          height: 8,
          blur: 22,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'navel patch',
          shape: '620,460! 636,424 672,408 706,412 730,436!',
          color: '#eef3f6',
          roughness: 12,
          grain: 22,
        },
        {
          kind: 'spots',
          name: 'oval bite scars',
          region: '480,230 760,240 920,300 760,380 560,380',
          count: 26,
          radius: [1.4, 3],
          color: '#97a5b3',
          blur: 0.6,
          opacity: 0.55,
        },
        {
          kind: 'groove',
          name: 'arched mouth',
          line: '45,307 88,264 146,227 216,207 274,217 312,262 333,322 352,352 382,358',
          width: 4.6,
        },
        {
          kind: 'stroke',
          name: 'lip highlight',
          line: '49,307 89,268 148,232 216,212 271,222 308,265 328,324',
          width: 2.2,
          color: '#7b8996',
          blur: 1,
          opacity: 0.6,
        },
        {
          kind: 'callosities',
          name: 'bonnet and coaming',
          shape: [
            '45,288 66,250 100,224 116,226 104,242 76,264',
            createEllipse([156, 204], 9, 6, -25),
            createEllipse([198, 189], 8, 5, -18),
            createEllipse([260, 174], 20, 9, -10),
          ],
          color: '#e6d9b4',
          roughness: 5,
          grain: 8,
        },
        {
          kind: 'callosities',
          name: 'lip, chin and eyebrow',
          shape: [
            createEllipse([170, 230], 20, 5, -20),
            createEllipse([62, 340], 14, 18, -25),
            createEllipse([104, 364], 8, 6),
            createEllipse([136, 376], 6, 5),
            createEllipse([360, 307], 14, 9, -10),
          ],
          color: '#e6d9b4',
          roughness: 5,
          grain: 8,
        },
        { kind: 'groove', name: 'blowhole', line: '286,171 298,168 310,171', width: 3 },
        { kind: 'eye', name: 'eye', center: [363, 335], radius: 5.6 },
      ],
    },
    {
      name: 'near flipper',
      outline: '402,360! 410,426 448,488 524,540!12 550,498 568,454!22 518,406 478,352!',
      color: '#232d3a',
      roundness: 0.35,
      rootFade: { transparent: [440, 362], opaque: [452, 394] },
      markings: [
        {
          kind: 'ridge',
          name: 'digits',
          line: ['438,426 472,480 516,520', '458,420 492,464 532,496', '478,414 510,446 544,470'],
          width: 8,
          opacity: 0.35,
        },
      ],
    },
  ],
};
