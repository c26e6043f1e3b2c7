import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A compact, blue-black dolphin with a sloping, pale face, a short dark beak and a two-toned fin. Two white blazes fork forwards from its tail stock.',
  parts: [
    {
      name: 'far flipper',
      outline: '250,377! 256,422 280,462 318,485!12 308,444 304,386!',
      color: '#55626f',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,339!10 54,332 70,323 110,294 170,261 260,229 380,209 520,203 660,217 790,251 900,283 1000,317 1050,337 1100,356! 1046,366 990,375 910,382 810,392 680,409 530,419 390,417 270,402 170,382 90,366 40,358!10',
      color: '#1c2531',
      fins: {
        dorsalFin:
          '436,206! 482,201 520,190 562,150 612,118 668,106!14 648,139 644,179 662,204 700,224 752,242! 590,247!',
      },
      flukes: { planform: 'slender', notch: [1100, 356], chord: 84, lobeLength: 80, angle: 3 },
      contours: [
        {
          name: 'back muscle',
          shape: '380,231 700,247 980,333! 700,301 440,284',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey face and chest',
          shape:
            '66,323! 116,300 190,278 280,270 370,285 460,322 560,356 680,378 800,397! 800,461! 50,458! 50,358!',
          color: '#b4bfc9',
          blur: 2.6,
        },
        {
          kind: 'patch',
          name: 'white throat and belly',
          shape: '60,353! 150,339 260,328 380,337 480,358 600,375 790,402! 790,460! 50,458!',
          color: '#eef3f6',
          blur: 7,
          clip: '50,308! 300,292 460,326 560,359 680,381 800,399! 800,461! 50,458!',
        },
        {
          kind: 'patch',
          name: 'forked flank blaze',
          shape:
            '430,238! 540,238 650,255 760,288 880,312 1040,357! 900,358 800,357 700,339 610,305 520,270! 620,285 730,312!16 650,276 540,249',
          color: '#e0e6eb',
          blur: 2.4,
          fade: { opaque: [900, 337], transparent: [1016, 350] },
        },
        {
          kind: 'patch',
          name: 'pale rear of fin',
          shape: '650,119! 664,133! 668,208! 630,206 596,197! 612,154',
          color: '#a9b5c0',
          blur: 7,
          opacity: 0.9,
        },
        {
          kind: 'stroke',
          name: 'eye-to-flipper stripe',
          line: '160,322 206,341 264,368',
          color: '#7b8894',
          width: 12,
          blur: 3,
          opacity: 0.7,
          taper: 'none',
        },
        {
          kind: 'patch',
          name: 'dark beak',
          shape: '20,329! 74,315! 96,333 144,342! 96,352 64,371! 20,373!',
          color: '#1c2531',
          blur: 3,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([160, 320], 15, 11, 0),
          color: '#1c2531',
          blur: 2.4,
        },
        { kind: 'groove', name: 'mouth', line: '39,349 90,344 142,341', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [160, 320], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '230,359! 250,377 266,406 316,449 398,475!18 360,435 332,393 304,370 270,357',
      color: '#7e8b97',
      roundness: 0.4,
      rootFade: { transparent: [236, 357], opaque: [266, 374] },
      markings: [
        {
          kind: 'stroke',
          name: 'dark edge',
          line: ['252,376 278,420 330,455 394,472', '398,475 360,433 326,385 296,358'],
          color: '#1c2531',
          width: 14,
          blur: 5,
        },
      ],
    },
  ],
};
