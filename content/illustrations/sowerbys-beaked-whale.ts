import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A slender, slate-grey beaked whale with a long, thin beak, a small triangular tooth midway along the lower jaw, a low bulge on the forehead, a paler belly and a small dorsal fin set far back.',
  parts: [
    {
      name: 'body',
      outline:
        '36,325 42,319 76,314 130,305 160,290 186,266 222,255 268,252 350,233 460,221 580,219 700,229 830,253 950,276 1040,294 1104,311! 1040,330 960,346 850,363 720,387 580,401 450,400 340,387 250,366 170,345 100,336 44,330',
      color: '#626d79',
      fins: {
        dorsalFin:
          'M646 225C704 230 728 220 752 205C770 193 788 186 804 186C810 186 810 190 806 194C794 208 792 224 800 236C808 247 830 254 866 264L744 268Z',
      },
      flukes: { planform: 'unnotched', notch: [1104, 311], chord: 88, lobeLength: 80, angle: -3 },
      contours: [
        { name: 'forehead bulge', shape: '170,294 200,270 240,268 232,296', height: 6, blur: 8 },
        { name: 'flipper pocket', shape: '334,338 390,346 430,374 376,370', height: -3, blur: 7 },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'slate back',
          shape:
            '10,322! 140,320 250,296 460,290 760,296 950,320 1030,400! 1190,400! 1190,140! 10,140!',
          color: '#323b47',
          blur: 16,
        },
        {
          kind: 'patch',
          name: 'pale underside',
          shape: '60,330! 200,332 340,352 560,362 820,358! 600,450! 100,400!',
          color: '#ccd3d9',
          blur: 14,
          opacity: 0.9,
        },
        {
          kind: 'scars',
          name: 'single tusk scars',
          region: '300,266 520,236 800,266 780,330 500,346 310,326',
          count: 20,
          length: [40, 100],
          color: '#d6dce1',
          width: 1.3,
          spread: 24,
          opacity: 0.45,
        },
        {
          kind: 'patch',
          name: 'dark eye patch',
          shape: createEllipse([240, 309], 20, 11),
          color: '#222a33',
          blur: 6,
          opacity: 0.75,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '38,324 90,323 134,320 170,317 208,322',
          width: 2.3,
          taper: 'end',
        },
        {
          kind: 'groove',
          name: 'throat groove',
          line: '164,338 204,345 244,359',
          width: 1.6,
          opacity: 0.55,
          color: '#56616c',
        },
        { kind: 'groove', name: 'blowhole', line: '244,258 253,258 263,254', width: 2.4 },
        { kind: 'eye', name: 'eye', center: [238, 309], radius: 5.2 },
      ],
    },
    {
      name: 'tusk',
      outline: '124,322!2 130,312 139,303!3 142,312 144,320!2',
      color: '#f1ead6',
      roundness: 0.6,
    },
    {
      name: 'near flipper',
      outline:
        'M316 336C320 378 360 412 406 420C415 421 416 417 412 411C400 390 386 376 372 366C364 358 356 348 352 332Z',
      color: '#414c59',
      roundness: 0.4,
      rootFade: { opaque: [345, 372], transparent: [330, 342] },
    },
  ],
};
