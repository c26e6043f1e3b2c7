import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A thickset black porpoise with a tiny head, a large white flank patch and a deep tail stock. Its triangular fin and its flukes are frosted with white.',
  parts: [
    {
      name: 'far flipper',
      outline: '186,376! 188,416 208,452 240,470!12 242,432 236,390!',
      color: '#28303a',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '34,336!20 56,304 106,264 184,220 290,184 420,170 560,178 690,201 800,223 890,242 960,263 1030,293 1102,321! 1036,341 970,366 900,390 810,406 690,432 540,453 390,451 260,425 160,391 84,362',
      color: '#181d25',
      fins: {
        dorsalFin:
          '362,175! 408,168 446,157 486,126 540,84!28 568,124 598,164 636,188 688,203! 530,220!',
      },
      flukes: { planform: 'rounded', notch: [1102, 321], chord: 88, lobeLength: 84, angle: 0 },
      contours: [
        {
          name: 'back muscle',
          shape: '300,206 680,226 940,290! 680,284 380,270',
          height: 8,
          blur: 20,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'white flank patch',
          shape: '404,460! 396,390 420,326 490,296 600,296 710,316 786,352 806,392 790,450!',
          color: '#eef3f6',
          blur: 1.2,
        },
        {
          kind: 'patch',
          name: 'frosted fin',
          shape: '470,120! 526,140 604,172! 600,60! 480,60!',
          color: '#e1e7ec',
          blur: 10,
          roughness: 5,
          grain: 8,
        },
        {
          kind: 'stroke',
          name: 'frosted fluke',
          line: '1086,250 1092,290 1108,322 1140,360 1174,402',
          color: '#eef3f6',
          width: 24,
          blur: 4,
          taper: 'none',
        },
        { kind: 'groove', name: 'mouth', line: '40,335 78,334 116,329', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [138, 308], radius: 6.5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '186,356! 200,396 240,434 302,454!20 276,416 256,382 242,354!',
      color: '#181d25',
      roundness: 0.4,
      rootFade: { transparent: [215, 363], opaque: [227, 390] },
    },
  ],
};
