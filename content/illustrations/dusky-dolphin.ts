import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A compact, blue-black dolphin with a sloping, pale face, a short dark beak and a two-toned fin. Two white blazes fork forwards from its tail stock.',
  parts: [
    {
      name: 'far fluke',
      outline: '1014,316! 1048,290 1094,273 1142,272!3 1122,289 1113,313 1095,332!',
      color: '#293443',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '250,374! 256,420 280,460 318,484!12 308,442 304,384!',
      color: '#55626f',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,331!10 54,324 70,316 110,288 170,257 260,227 380,208 520,203 660,214 790,241 900,273 1000,305 1050,318 1100,332! 1046,338 990,342 910,357 810,381 680,405 530,419 390,416 270,400 170,378 90,360 40,350!10',
      color: '#1c2531',
      fins: {
        dorsalFin:
          '476,214! 520,194 562,150 612,116 668,102!14 648,136 644,176 662,210 706,234! 590,246!',
        nearFluke:
          '992,311! 1050,320 1100,332 1125,348 1139,374 1162,398!3 1108,390 1060,368 1025,346 992,335!',
      },
      contours: [
        {
          name: 'back muscle',
          shape: '380,230 700,242 980,312! 700,296 440,284',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey face and chest',
          shape:
            '66,316! 116,294 190,274 280,268 370,284 460,322 560,356 680,374 800,386! 800,450! 50,450! 50,350!',
          color: '#b4bfc9',
          blur: 2.6,
        },
        {
          kind: 'patch',
          name: 'white throat and belly',
          shape: '60,346! 150,334 260,326 380,336 480,358 600,374 790,392! 790,450! 50,450!',
          color: '#eef3f6',
          blur: 7,
          clip: '50,300! 300,290 460,326 560,359 680,377 800,388! 800,450! 50,450!',
        },
        {
          kind: 'patch',
          name: 'forked flank blaze',
          shape:
            '430,238! 540,238 650,252 760,280 880,296 1004,328! 900,341 800,346 700,334 610,304 520,270! 620,283 724,304! 650,273 540,249',
          color: '#e0e6eb',
          blur: 2.4,
          fade: { opaque: [900, 320], transparent: [1016, 328] },
        },
        {
          kind: 'patch',
          name: 'pale rear of fin',
          shape: '650,116! 664,130! 668,204! 630,204 596,196! 612,152',
          color: '#a9b5c0',
          blur: 7,
          opacity: 0.9,
        },
        {
          kind: 'stroke',
          name: 'eye-to-flipper stripe',
          line: '160,317 206,338 264,366',
          color: '#7b8894',
          width: 12,
          blur: 3,
          opacity: 0.7,
          taper: 'none',
        },
        {
          kind: 'patch',
          name: 'dark beak',
          shape: '20,320! 76,310! 92,328 144,337! 92,345 64,364! 20,364!',
          color: '#1c2531',
          blur: 2,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([160, 315], 15, 11, 0),
          color: '#1c2531',
          blur: 2.4,
        },
        {
          kind: 'patch',
          name: 'flipper base',
          shape: '260,381! 243,361 252,350 296,355 318,374!',
          color: '#7e8b97',
          blur: 4,
        },
        { kind: 'groove', name: 'mouth', line: '39,341 90,338 142,336', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [160, 315], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '246,358! 266,404 316,448 398,474!18 360,434 332,392 308,356!',
      color: '#7e8b97',
      roundness: 0.4,
      rootFade: { transparent: [276, 358], opaque: [287, 382] },
      markings: [
        {
          kind: 'stroke',
          name: 'dark edge',
          line: ['252,374 278,418 330,454 394,471', '394,470 360,434 332,392'],
          color: '#1c2531',
          width: 14,
          blur: 4,
        },
      ],
    },
  ],
};
