import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, stocky, pale grey dolphin with a rounded black fin, a black mask and black flippers. A finger of white reaches from its belly up its flank.',
  parts: [
    {
      name: 'far flipper',
      outline: '246,387! 248,437 272,479 308,493 318,467 308,397!',
      color: '#28303a',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '33,342!24 66,306 120,266 200,231 310,201 450,187 600,194 740,216 860,247 950,269 1020,287 1098,316! 1040,329 980,345 900,365 800,391 670,424 520,441 380,436 260,416 160,389 84,366',
      color: '#a5afb7',
      fins: {
        dorsalFin:
          '456,189! 502,185 540,172 576,138 624,109 676,106 702,136 692,170 684,196 704,216! 600,236!',
      },
      flukes: { planform: 'rounded', notch: [1098, 316], chord: 88, lobeLength: 84, angle: 1 },
      contours: [
        {
          name: 'back muscle',
          shape: '340,221 700,234 960,298! 700,290 420,280',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'darker back',
          shape: '240,191! 380,236 560,250 760,266 940,322 1000,371! 1100,370! 1100,140!',
          color: '#79858f',
          blur: 20,
        },
        {
          kind: 'patch',
          name: 'dark lower flank',
          shape: '300,367! 520,348 700,314 860,294 1000,301! 1000,391! 500,420!',
          color: '#66727d',
          blur: 17,
        },
        {
          kind: 'patch',
          name: 'white belly and flank finger',
          shape:
            '290,381! 420,378 540,368 650,345 740,327 816,323!34 750,350 690,372 650,393!26 720,393 790,396! 790,456! 290,461!',
          color: '#eef3f6',
          blur: 0.8,
        },
        {
          kind: 'patch',
          name: 'black mask',
          shape:
            '20,304! 72,299! 104,305 160,287 214,298 266,331 312,367 330,401! 320,451! 250,451! 236,385 180,358 120,352 78,357 60,376! 20,376!',
          color: '#1a2028',
          blur: 2.2,
        },
        {
          kind: 'patch',
          name: 'white throat',
          shape: '74,363! 120,353 180,359 232,383 250,431! 74,433!',
          color: '#eef3f6',
          blur: 0.8,
        },
        {
          kind: 'stroke',
          name: 'dark crown band',
          line: '178,306 212,276 234,239 238,205',
          color: '#1a2028',
          width: 20,
          blur: 4.5,
          taper: 'end',
          opacity: 0.85,
        },
        {
          kind: 'patch',
          name: 'black fin',
          shape: '520,182! 580,194 650,197 708,206! 740,87! 540,80!',
          color: '#1a2028',
          blur: 5,
        },
        {
          kind: 'patch',
          name: 'black flukes',
          shape: '860,214! 1200,210! 1200,410! 860,414!',
          color: '#1a2028',
          fade: { opaque: [1030, 313], transparent: [870, 304] },
        },
        { kind: 'groove', name: 'mouth', line: '41,342 90,339 144,332', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [168, 314], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '244,367! 256,417 298,463 356,486 384,470 362,430 334,395 314,365!',
      color: '#1a2028',
      roundness: 0.4,
      rootFade: { transparent: [281, 374], opaque: [293, 403] },
    },
  ],
};
