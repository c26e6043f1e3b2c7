import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A slender, dark-beaked dolphin with an hourglass on its side, ochre in front and pale grey behind. Its dark back dips to a V below the tall, curved fin.',
  parts: [
    {
      name: 'far fluke',
      outline: '1012,312! 1046,286 1092,269 1144,268!3 1123,285 1113,309 1094,328!',
      color: '#2f3640',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '282,370! 288,416 310,452 346,476!7 338,436 336,380!',
      color: '#333a44',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,339!9 76,333 112,323!5 134,296 184,266 270,236 390,215 530,209 670,221 800,247 910,277 1000,302 1050,314 1100,328! 1046,334 990,338 910,352 810,377 690,399 540,412 400,408 290,392 200,374 120,363 76,360 39,357!9',
      color: '#232830',
      fins: {
        dorsalFin:
          '470,220! 516,200 562,164 616,130 684,116!12 658,146 650,182 666,212 706,238! 590,250!',
        nearFluke:
          '990,308! 1050,316 1100,328 1126,344 1140,370 1164,395!3 1108,387 1060,365 1024,342 990,332!',
      },
      contours: [
        { name: 'melon', shape: '124,320 150,290 210,272 220,300 180,318', height: 6, blur: 9 },
        {
          name: 'back muscle',
          shape: '400,236 700,246 980,312! 700,296 460,286',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'white belly',
          shape: '84,354! 150,345 200,330 330,330! 640,310! 860,350! 860,420! 300,440! 84,390!',
          color: '#eef3f6',
          blur: 2,
        },
        {
          kind: 'patch',
          name: 'grey flank patch',
          shape: '596,324! 680,293 780,282 890,296 1000,322! 1000,360! 830,400! 760,378 680,352',
          color: '#a9b4be',
          blur: 2.2,
          fade: { opaque: [900, 320], transparent: [1010, 325] },
        },
        {
          kind: 'patch',
          name: 'ochre chest patch',
          shape:
            '128,323! 180,305 250,282 340,270 440,277 520,297 596,324! 520,347 420,361 320,358 240,345 190,338',
          color: '#d6bf88',
          blur: 1.8,
        },
        {
          kind: 'patch',
          name: 'pale lower chest',
          shape: '190,340! 320,338 470,340 560,332! 440,376 300,370',
          color: '#f1e8cf',
          blur: 10,
          opacity: 0.7,
          clip: '150,330! 590,326! 560,400! 200,380!',
        },
        {
          kind: 'patch',
          name: 'pale fin centre',
          shape: '566,192 596,158 634,138!6 622,170 622,200',
          color: '#9aa3ab',
          blur: 8,
          opacity: 0.6,
        },
        {
          kind: 'stroke',
          name: 'flank stripe',
          line: '440,378 560,364 680,372 790,384',
          color: '#8b949c',
          width: 6,
          blur: 2,
          opacity: 0.55,
        },
        {
          kind: 'stroke',
          name: 'chin-to-flipper stripe',
          line: '104,360 170,359 235,361 304,368',
          color: '#2d323a',
          width: 15,
          taper: 'start',
          blur: 1,
        },
        {
          kind: 'stroke',
          name: 'pale brow band',
          line: '114,319 150,307 196,300 240,290',
          color: '#d9d6c8',
          width: 9,
          blur: 2.5,
          opacity: 0.8,
        },
        {
          kind: 'stroke',
          name: 'bridle',
          line: '110,325 150,321 200,318',
          color: '#232830',
          width: 7,
          taper: 'none',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([201, 318], 17, 11, -4),
          color: '#232830',
          blur: 1.2,
        },
        {
          kind: 'patch',
          name: 'dark beak',
          shape: '20,330! 112,322! 140,334 182,339! 140,348 90,358 60,372! 20,372!',
          color: '#232830',
          blur: 1.2,
        },
        { kind: 'groove', name: 'melon crease', line: '112,324 128,328 150,328', width: 1.8 },
        {
          kind: 'patch',
          name: 'flipper base',
          shape: '291,377! 273,359 282,348 324,351 345,370!',
          color: '#2f353e',
          blur: 2,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,349 90,344 140,339 182,338',
          width: 2.8,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [201, 318], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '276,356! 298,398 346,438 424,462!16 386,426 358,388 336,352!',
      color: '#2f353e',
      roundness: 0.4,
      rootFade: { transparent: [304, 356], opaque: [314, 378] },
      markings: [
        {
          kind: 'patch',
          name: 'pale centre',
          shape: '322,392 350,400 384,440!6 346,422',
          color: '#8d949b',
          blur: 7,
          opacity: 0.55,
        },
      ],
    },
  ],
};
