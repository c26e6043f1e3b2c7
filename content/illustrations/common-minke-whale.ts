import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, compact rorqual with a sharply pointed snout, a dark back, a white belly, a tall curved dorsal fin and a brilliant white band across each flipper.',
  parts: [
    {
      name: 'far flipper',
      outline: '332,370! 350,418 398,456!5 386,412 374,370!',
      color: '#e6edf1',
      roundness: 0.4,
      isFar: true,
      markings: [
        {
          kind: 'patch',
          name: 'dark tip',
          shape: '350,436! 400,416! 410,470!',
          color: '#3b4654',
          blur: 3,
        },
      ],
    },
    {
      name: 'body',
      outline:
        '34,302!12 110,272 176,250 200,243 216,236!12 244,234 340,218 470,210 600,215 740,233 860,251 960,267 1036,289 1096,305! 1036,322 970,342 880,356 770,375 630,396 490,405 350,399 220,378 120,346 64,320',
      color: '#2b3441',
      fins: {
        dorsalFin: '644,222! 704,218 742,200 774,186 806,184!4 787,202 788,228 826,252! 740,265!',
      },
      flukes: { planform: 'slender', notch: [1096, 305], chord: 84, lobeLength: 82, angle: -3 },
      contours: [
        {
          name: 'lower lip',
          shape: '46,306! 130,296 210,292 254,310 210,322 130,320',
          height: 5,
          blur: 5,
        },
        {
          name: 'back muscle',
          shape: '360,250! 700,256 1020,298! 700,300 460,296',
          height: 7,
          blur: 16,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale thorax and flank patches',
          shape: [
            '360,350! 384,300 430,272 474,292 520,350!',
            '560,360! 610,300 690,278 780,298 900,310 1000,320! 800,390!',
          ],
          color: '#94a2af',
          blur: 8,
          opacity: 0.9,
        },
        {
          kind: 'stroke',
          name: 'shoulder chevron',
          line: '340,218 388,236 418,264 414,296',
          width: 13,
          color: '#8c9aa8',
          blur: 4,
          opacity: 0.7,
        },
        {
          kind: 'patch',
          name: 'white underside',
          shape:
            '60,320! 160,334 260,342 350,342 430,330 490,346 545,360 620,340 720,334 850,338 1010,326! 800,430! 160,420!',
          color: '#f2f4f3',
          blur: 4,
        },
        {
          kind: 'pleats',
          name: 'throat pleats',
          firstLine: '56,311 160,324 280,334 400,344 530,354',
          lastLine: '66,321 200,372 320,394 430,402 540,400',
          count: 11,
          width: 1.4,
          color: '#343f4b',
        },
        { kind: 'ridge', name: 'rostral ridge', line: '64,294 136,269 210,247', width: 5 },
        {
          kind: 'groove',
          name: 'mouth',
          line: '39,302 110,290 180,282 224,288 250,302 274,308',
          width: 3,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '218,241 230,241 242,238', width: 2.4 },
        { kind: 'eye', name: 'eye', center: [260, 291], radius: 5.4 },
      ],
    },
    {
      name: 'near flipper',
      outline: '324,316! 340,366 396,418 480,446!7 444,398 406,354 372,312!',
      color: '#232b36',
      roundness: 0.4,
      rootFade: { transparent: [348, 316], opaque: [358, 334] },
      markings: [
        {
          kind: 'patch',
          name: 'white band',
          shape: '330,368! 368,360 400,336! 450,384! 412,390 394,404 380,424!',
          color: '#ffffff',
          roughness: 4,
          blur: 1.3,
        },
      ],
    },
  ],
};
