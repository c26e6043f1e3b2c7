import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, brown dolphin with an extremely long, straight, slender beak, a rounded forehead, broad flippers and a triangular fin with a rounded tip.',
  parts: [
    {
      name: 'far flipper',
      outline: '338,373! 334,423 352,469 388,492!14 408,462 398,384!',
      color: '#857461',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,337!7 120,332 206,324!8 222,294 258,266 316,247 400,229 510,218 630,222 740,240 840,267 930,289 1000,307 1050,326 1100,343! 1046,354 990,365 920,373 830,384 720,402 590,412 470,408 370,393 290,371 212,353 120,351 38,352!7',
      color: '#796955',
      fins: {
        dorsalFin:
          '526,219! 572,215 610,207 660,176 710,154 734,157 740,189 760,228 798,254 850,273! 690,266!',
      },
      flukes: { planform: 'triangular', notch: [1100, 343], chord: 94, lobeLength: 92, angle: 1 },
      contours: [
        { name: 'melon', shape: '228,310 252,280 302,267 308,295 268,312', height: 8, blur: 9 },
        {
          name: 'back muscle',
          shape: '430,242 740,263 960,325! 740,307 490,294',
          height: 6,
          blur: 16,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'ochre flank',
          shape: '30,344! 210,333 320,305 480,306 660,314 840,328 980,352! 860,451! 30,446!',
          color: '#b5a289',
          blur: 15,
        },
        {
          kind: 'patch',
          name: 'pale belly',
          shape: '120,350! 260,346 420,360 600,369 760,370 860,387! 800,448! 120,444!',
          color: '#eee3cf',
          blur: 12,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([292, 313], 14, 10, 0),
          color: '#5d4f40',
          blur: 4,
          opacity: 0.7,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,345 120,342 210,339 270,334',
          width: 2.4,
          taper: 'end',
        },
        { kind: 'eye', name: 'eye', center: [292, 313], radius: 5.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '344,353! 350,407 388,458 458,492!16 466,468 468,444 462,420!10 432,386 406,350!',
      color: '#8d7c67',
      roundness: 0.4,
      rootFade: { transparent: [377, 362], opaque: [391, 398] },
      markings: [
        {
          kind: 'stroke',
          name: 'finger ridges',
          line: ['380,405 412,446 456,480', '394,400 424,430 466,454', '408,396 432,414 460,428'],
          color: '#5d4f40',
          width: 6,
          blur: 2.4,
          opacity: 0.5,
        },
      ],
    },
  ],
};
