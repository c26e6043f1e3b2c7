import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A huge, very deep-bodied black whale with no dorsal fin, an arched mouth, yellowish callosities, broad flippers and a small white patch at the navel.',
  parts: [
    {
      name: 'far flipper',
      outline: '372,420! 372,474 410,528!26 440,488 440,420!',
      color: '#303b4b',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '49,302! 54,278 82,246 138,208 210,180 264,167 298,161 340,166 420,157 530,154 650,168 765,198 870,231 956,254 1028,275 1094,295! 1028,318 958,344 872,376 765,415 640,446 505,458 370,450 246,436 142,415 74,384 42,340 41,316',
      color: '#232d3a',
      flukes: {
        planform: 'triangular',
        notch: [1094, 295],
        chord: 112,
        lobeLength: 122,
        angle: -5,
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
          shape: '580,466! 620,432 676,414 730,412 770,424!',
          color: '#dfe5e9',
          roughness: 6,
          grain: 40,
          blur: 4.5,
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
            '43,290 64,248 100,222 126,210 114,230 96,245 72,268',
            createEllipse([162, 200], 16, 4.5, -23),
            createEllipse([204, 185], 10, 4, -16),
            '236,174! 262,163 286,164! 276,176 252,181',
          ],
          color: '#d8cca9',
          roughness: 3.5,
          grain: 13,
        },
        {
          kind: 'callosities',
          name: 'lip, chin and eyebrow',
          shape: [
            '140,240! 168,225 202,217! 174,233',
            '38,324 56,324 72,342 80,366 54,358',
            createEllipse([106, 372], 10, 4, 24),
            createEllipse([138, 384], 7, 3, 16),
            '342,313! 358,302 380,307! 362,313',
          ],
          color: '#d8cca9',
          roughness: 3.5,
          grain: 13,
        },
        { kind: 'groove', name: 'blowhole', line: '286,171 298,168 310,171', width: 3 },
        { kind: 'eye', name: 'eye', center: [363, 335], radius: 5.6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M400 354C402 436 444 510 512 538C532 545 544 528 551 506C560 482 562 466 548 446C526 416 492 396 480 348Z',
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
