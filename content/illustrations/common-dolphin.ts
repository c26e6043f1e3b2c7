import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A slender, dark-beaked dolphin with an hourglass on its side, ochre in front and pale grey behind. Its dark back dips to a V below the tall, curved fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '282,371! 288,417 310,453 346,477!7 338,437 336,381!',
      color: '#333a44',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,343!9 76,336 112,326!5 134,299 184,268 270,237 390,215 530,209 670,224 800,254 910,281 1000,306 1050,325 1100,344! 1046,354 990,364 910,371 810,385 690,402 540,412 400,408 290,393 200,376 120,366 76,363 39,361!9',
      color: '#232830',
      fins: {
        dorsalFin:
          '432,213! 478,207 516,196 562,164 616,131 684,119!12 658,148 650,184 666,209 704,229 756,244! 590,251!',
      },
      flukes: { planform: 'slender', notch: [1100, 344], chord: 84, lobeLength: 80, angle: 2 },
      contours: [
        { name: 'melon', shape: '124,323 150,292 210,274 220,302 180,320', height: 6, blur: 9 },
        {
          name: 'back muscle',
          shape: '400,236 700,249 980,326! 700,299 460,286',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'white belly',
          shape: '84,357! 150,347 200,332 330,331! 640,312! 860,360! 860,430! 300,441! 84,393!',
          color: '#eef3f6',
          blur: 2,
        },
        {
          kind: 'patch',
          name: 'grey flank patch',
          shape: '596,325! 680,296 780,288 890,307 1040,345! 1040,385! 830,408! 760,384 680,355',
          color: '#a9b4be',
          blur: 2.2,
          fade: { opaque: [900, 331], transparent: [1030, 340] },
        },
        {
          kind: 'patch',
          name: 'ochre chest patch',
          shape:
            '128,326! 180,307 250,283 340,271 440,277 520,297 596,325! 520,347 420,361 320,359 240,346 190,340',
          color: '#d3bd8b',
          blur: 2.6,
        },
        {
          kind: 'patch',
          name: 'pale lower chest',
          shape: '210,348! 320,345 470,344 550,336! 440,368 300,365',
          color: '#f1e8cf',
          blur: 10,
          opacity: 0.6,
        },
        {
          kind: 'patch',
          name: 'pale fin centre',
          shape: '566,192 596,159 634,140!6 622,171 622,201',
          color: '#9aa3ab',
          blur: 8,
          opacity: 0.6,
        },
        {
          kind: 'stroke',
          name: 'flank stripe',
          line: '440,378 560,364 680,375 790,391',
          color: '#8b949c',
          width: 7,
          blur: 3,
          opacity: 0.4,
        },
        {
          kind: 'stroke',
          name: 'chin-to-flipper stripe',
          line: '104,363 170,361 235,362 304,369',
          color: '#2d323a',
          width: 15,
          taper: 'start',
          blur: 1,
        },
        {
          kind: 'stroke',
          name: 'pale brow band',
          line: '114,322 150,309 196,302 240,291',
          color: '#d9d6c8',
          width: 9,
          blur: 2.5,
          opacity: 0.8,
        },
        {
          kind: 'stroke',
          name: 'bridle',
          line: '110,328 150,323 200,320',
          color: '#232830',
          width: 7,
          taper: 'none',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([201, 320], 17, 11, -4),
          color: '#232830',
          blur: 1.2,
        },
        {
          kind: 'patch',
          name: 'dark beak',
          shape: '20,334! 112,325! 140,337 182,341! 140,351 90,361 60,376! 20,376!',
          color: '#232830',
          blur: 1.2,
        },
        { kind: 'groove', name: 'melon crease', line: '112,327 128,331 150,330', width: 1.8 },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,353 90,347 140,342 182,340',
          width: 2.8,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [201, 320], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '260,355! 280,373 298,399 346,439 424,462!16 386,426 358,388 332,365 300,354',
      color: '#2f353e',
      roundness: 0.4,
      rootFade: { transparent: [266, 353], opaque: [296, 371] },
      markings: [
        {
          kind: 'patch',
          name: 'pale centre',
          shape: '322,393 350,401 384,440!6 346,423',
          color: '#8d949b',
          blur: 7,
          opacity: 0.55,
        },
      ],
    },
  ],
};
