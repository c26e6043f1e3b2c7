import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A very robust, black dolphin with a short, thick white beak and a tall, dark, curved fin. A greyish-white blaze runs along its side into a pale saddle behind the fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '232,386! 238,442 266,488 312,515!12 300,463 298,397!',
      color: '#29313b',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,334!13 54,328 72,322!5 92,289 142,252 230,217 350,195 490,188 640,200 780,228 900,258 1000,287 1050,308 1100,327! 1046,340 990,356 910,376 810,398 680,424 530,438 380,434 260,415 160,389 88,371 41,360!13',
      color: '#1c222a',
      fins: {
        dorsalFin:
          '386,193! 432,186 470,175 516,130 580,88 664,75!20 630,111 620,155 640,187 678,204 730,218! 560,232!',
      },
      flukes: { planform: 'swept', notch: [1100, 327], chord: 88, lobeLength: 86, angle: 0 },
      contours: [
        { name: 'melon', shape: '84,313 112,276 176,255 186,293 136,312', height: 7, blur: 9 },
        {
          name: 'back muscle',
          shape: '360,221 700,232 980,307! 700,290 420,276',
          height: 8,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey saddle',
          shape: '700,192! 800,204! 980,277! 930,310 850,335 760,341 600,306! 690,276 722,238',
          color: '#a9b4bd',
          blur: 15,
          roughness: 6,
          grain: 40,
        },
        {
          kind: 'patch',
          name: 'flank blaze',
          shape:
            '216,298! 320,265 440,256 560,272 680,293 850,315! 760,341 660,339 540,314 430,292 320,287',
          color: '#cfd7dd',
          blur: 8,
          roughness: 3,
          grain: 40,
        },
        {
          kind: 'patch',
          name: 'white throat and belly',
          shape:
            '20,317! 66,320! 112,331 156,341 226,368 330,385 480,392 640,393 790,401! 790,463! 20,467!',
          color: '#eef3f6',
          blur: 2,
        },
        {
          kind: 'mottling',
          name: 'flecks behind the eye',
          region: '150,296 230,278 300,301 260,348 190,339',
          color: '#aab4bd',
          size: 4,
          coverage: 0.45,
          softness: 1,
          feather: 22,
          opacity: 0.2,
        },
        {
          kind: 'stroke',
          name: 'pale eye streak',
          line: '96,323 140,304 190,299 240,288',
          color: '#aab4bd',
          width: 6,
          blur: 3,
          opacity: 0.6,
        },
        { kind: 'groove', name: 'melon crease', line: '72,322 92,328 116,330', width: 1.8 },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,348 90,345 140,341',
          width: 2.8,
          taper: 'end',
          color: '#39424c',
        },
        { kind: 'eye', name: 'eye', center: [160, 319], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '210,365! 230,382 250,422 310,473 412,502!18 364,455 330,405 298,375 250,363',
      color: '#1c222a',
      roundness: 0.4,
      rootFade: { transparent: [216, 362], opaque: [246, 380] },
    },
  ],
};
