import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, streamlined grey whale with an arched jaw showing a white gum line, pale chevrons behind the head, a smooth pale throat, small rounded flippers and a curved dorsal fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '320,370! 328,410 362,442!14 364,404 354,370!',
      color: '#55606d',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '36,324!18 68,290 122,260 186,241 222,234 260,230 350,217 470,209 600,214 735,232 855,253 955,271 1032,292 1094,309! 1032,326 962,344 870,362 760,383 625,403 485,410 350,404 225,389 125,368 66,346',
      color: '#3d4855',
      fins: {
        dorsalFin: '690,228! 742,226 776,211 804,201 832,202!4 814,218 816,239 850,260! 780,270!',
      },
      flukes: { planform: 'slender', notch: [1094, 309], chord: 84, lobeLength: 82, angle: -2 },
      contours: [
        {
          name: 'lower lip',
          shape: '50,326! 110,294 180,282 232,310 210,342 120,344',
          height: 7,
          blur: 7,
        },
        {
          name: 'back muscle',
          shape: '360,250! 700,256 1010,302! 700,302 460,296',
          height: 7,
          blur: 17,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale flank',
          shape: '60,330! 150,310 260,326 400,316 600,308 800,314 1010,318! 800,420! 100,420!',
          color: '#a5b0ba',
          blur: 14,
          opacity: 0.9,
        },
        {
          kind: 'patch',
          name: 'white underside',
          shape: '50,342! 160,350 280,356 440,350 620,348 800,346 980,336! 800,440! 100,420!',
          color: '#eef2f3',
          blur: 9,
        },
        {
          kind: 'stroke',
          name: 'pale chevrons',
          line: ['300,222 352,248 380,290 372,336', '390,214 446,244 474,290 466,346'],
          width: 26,
          color: '#b5bfc8',
          blur: 7,
          opacity: 0.6,
        },
        {
          kind: 'stroke',
          name: 'flare before the eye',
          line: '190,256 232,270 256,296',
          width: 13,
          color: '#a5b0ba',
          blur: 4,
          opacity: 0.6,
        },
        {
          kind: 'baleen',
          name: 'ivory baleen',
          gumLine: '52,317 100,290 156,273 204,278 236,304',
          fringeLine: '52,319 102,295 156,280 202,284 236,305',
          count: 80,
          color: '#d9d2ba',
          opacity: 0.75,
        },
        {
          kind: 'stroke',
          name: 'white gum',
          line: '48,319 100,290 156,273 204,278 238,306',
          width: 4.5,
          color: '#f6f4ec',
        },
        {
          kind: 'groove',
          name: 'arched mouth',
          line: '41,325 100,297 156,281 202,285 234,308 256,325 282,329',
          width: 3.2,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '216,241 228,239 240,237', width: 2.6 },
        { kind: 'eye', name: 'eye', center: [266, 310], radius: 5.8 },
      ],
    },
    {
      name: 'near flipper',
      outline: '316,322! 334,372 376,410 438,430!22 416,390 384,356 354,320!',
      color: '#343e4a',
      roundness: 0.4,
      rootFade: { transparent: [336, 322], opaque: [354, 358] },
    },
  ],
};
