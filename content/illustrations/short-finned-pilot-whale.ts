import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stocky, brownish-black whale with a squarish, bulbous forehead, a very broad, hooked dorsal fin set far forward, a grey saddle and short, gently curved flippers.',
  parts: [
    {
      name: 'far flipper',
      outline: '204,370! 208,412 232,448 272,470!4 256,426 248,370!',
      color: '#292b31',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '37,280 44,236 80,208 160,199 290,194 430,196 570,208 710,225 840,243 944,266 1028,293 1098,317! 1034,339 960,366 860,389 730,404 580,418 420,425 280,414 170,390 94,364 55,344!8 55,332!5 43,314',
      color: '#24252a',
      fins: {
        dorsalFin:
          'M226 199C296 194 326 172 366 146C408 116 468 100 514 114C544 124 562 146 556 156C550 164 536 154 524 162C510 172 514 192 536 200C556 207 586 212 630 219L420 250Z',
      },
      flukes: { planform: 'swept', notch: [1098, 317], chord: 88, lobeLength: 86, angle: -2 },
      contours: [
        { name: 'melon', shape: '46,280 62,226 140,222 164,276 100,312', height: 10, blur: 11 },
        {
          name: 'tail muscle',
          shape: '560,250 800,276 1020,312! 800,340 570,330',
          height: 9,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey saddle',
          shape: '520,192! 610,204 720,226! 660,254 580,262 490,244! 526,224',
          color: '#90949b',
          blur: 9,
          opacity: 0.6,
        },
        {
          kind: 'stroke',
          name: 'faint eye streak',
          line: '178,278 220,250 290,230',
          color: '#8d929a',
          width: 14,
          blur: 6,
          opacity: 0.35,
        },
        {
          kind: 'patch',
          name: 'dull grey throat patch',
          shape: '120,376! 166,362 214,378 290,406 400,422! 260,440! 130,400!',
          color: '#767b83',
          blur: 7,
          opacity: 0.55,
        },
        {
          kind: 'spots',
          name: 'healed shark bites',
          region: '320,280 800,290 800,370 320,380',
          count: 7,
          radius: [2.5, 4],
          color: '#71757c',
          opacity: 0.45,
          blur: 0.7,
        },
        {
          kind: 'stroke',
          name: 'lower lip',
          line: '54,339 86,337 120,327 146,312',
          color: '#5d6067',
          width: 5,
          blur: 1.5,
          opacity: 0.55,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '54,335 86,333 120,323 146,309',
          width: 2.8,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '154,202 164,204 175,200', width: 2.6 },
        { kind: 'eye', name: 'eye', center: [162, 296], radius: 6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M218 342C222 400 270 456 354 470C362 471 363 467 358 462C326 436 308 410 296 388C288 374 274 362 266 338Z',
      color: '#2b2d33',
      roundness: 0.4,
      rootFade: { opaque: [248, 374], transparent: [240, 350] },
    },
  ],
};
