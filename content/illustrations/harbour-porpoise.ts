import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, rotund porpoise with a blunt, beakless head and a low triangular fin. Its dark grey back fades through grey sides to a white belly, and a dark line joins mouth and flipper.',
  parts: [
    {
      name: 'far flipper',
      outline: '226,380! 230,421 252,455 286,471!16 286,435 276,389!',
      color: '#3b444f',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '36,340!20 52,304 98,266 176,228 290,199 430,186 580,192 720,219 850,257 950,283 1020,302 1100,332! 1040,345 980,359 900,374 800,394 670,422 520,438 380,435 250,415 150,389 80,367',
      color: '#363d46',
      fins: {
        dorsalFin:
          '426,188! 472,184 510,174 566,152 626,121!20 642,161 672,195 710,214 762,233! 600,236!',
      },
      flukes: { planform: 'rounded', notch: [1100, 332], chord: 88, lobeLength: 84, angle: 2 },
      contours: [
        {
          name: 'back muscle',
          shape: '320,219 700,238 960,312! 700,292 400,278',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey flank',
          shape: '130,333 220,286 340,257 470,268 600,312 760,340 920,357! 800,455! 130,423!',
          color: '#9ba4ac',
          blur: 17,
        },
        {
          kind: 'mottling',
          name: 'flank flecks',
          region: '220,292 360,256 520,286 720,339 520,352 320,341',
          color: '#59626c',
          size: 4,
          coverage: 0.4,
          softness: 1,
          feather: 26,
          opacity: 0.2,
        },
        {
          kind: 'patch',
          name: 'white belly',
          shape: '66,358! 150,344 260,337 400,342 540,360 680,380 800,405! 780,464! 66,464!',
          color: '#eef3f6',
          blur: 11,
        },
        {
          kind: 'stroke',
          name: 'mouth-to-flipper stripe',
          line: '116,337 176,348 242,367',
          color: '#4b545e',
          width: 8,
          blur: 1.6,
          taper: 'none',
        },
        {
          kind: 'patch',
          name: 'dark lips and chin',
          shape: '20,324! 70,328 122,335! 84,349 68,376! 20,376!',
          color: '#232930',
          blur: 3,
        },
        { kind: 'groove', name: 'mouth', line: '40,340 80,339 122,334', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [146, 310], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '210,360! 230,377 242,401 282,439 326,459 350,453 340,431 314,397 282,371 250,358',
      color: '#363d46',
      roundness: 0.4,
      rootFade: { transparent: [216, 358], opaque: [246, 375] },
    },
  ],
};
