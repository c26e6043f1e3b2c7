import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A compact rorqual with a sharply pointed snout, a slate back, wavy pale grey flank patches, a tall curved dorsal fin and plain pale grey flippers with no white band.',
  parts: [
    {
      name: 'far flipper',
      outline: '340,368! 360,416 412,456!5 396,410 380,368!',
      color: '#d5dee4',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '33,295!12 110,269 182,248 208,242 224,235!12 252,234 350,221 480,215 610,221 745,238 865,256 964,273 1040,295 1098,311! 1040,328 974,346 884,357 774,372 634,391 490,400 350,395 220,374 120,341 64,314',
      color: '#394452',
      fins: {
        dorsalFin: '660,228! 718,224 753,204 784,188 818,187!4 799,204 799,232 836,258! 750,270!',
      },
      flukes: { planform: 'slender', notch: [1098, 311], chord: 84, lobeLength: 82, angle: -2 },
      contours: [
        {
          name: 'lower lip',
          shape: '46,300! 130,291 216,290 262,308 216,319 130,315',
          height: 5,
          blur: 5,
        },
        {
          name: 'back muscle',
          shape: '360,254! 700,260 1020,304! 700,302 460,296',
          height: 7,
          blur: 15,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'pale thorax and flank patches',
          shape: [
            '330,346! 366,300 420,270 466,264 490,298 524,356!',
            '556,360! 600,296 672,262 740,284 800,296 870,292 1010,324! 800,390!',
          ],
          color: '#a3b1bd',
          blur: 6,
          opacity: 0.9,
        },
        {
          kind: 'stroke',
          name: 'blowhole streaks',
          line: ['250,238 290,241 330,238 372,246', '350,220 404,232 440,254 440,284'],
          width: 10,
          color: '#a9b6c1',
          blur: 4,
          opacity: 0.6,
        },
        {
          kind: 'patch',
          name: 'white underside',
          shape:
            '60,315! 160,328 260,338 350,340 440,330 500,346 545,354 630,334 730,334 860,340 1014,331! 800,430! 160,420!',
          color: '#f2f4f3',
          blur: 4.5,
        },
        {
          kind: 'patch',
          name: 'diatom film',
          shape: '560,366! 720,336 920,334! 720,376',
          color: '#d2bf86',
          blur: 12,
          opacity: 0.35,
        },
        {
          kind: 'pleats',
          name: 'throat pleats',
          firstLine: '54,305 160,319 290,331 420,341 560,350',
          lastLine: '66,315 200,368 330,391 440,398 570,394',
          count: 12,
          width: 1.3,
          color: '#343f4b',
        },
        { kind: 'ridge', name: 'rostral ridge', line: '64,288 140,265 218,246', width: 5 },
        {
          kind: 'groove',
          name: 'mouth',
          line: '38,295 110,285 188,279 232,286 258,300 282,306',
          width: 3,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '226,240 238,240 250,238', width: 2.4 },
        { kind: 'eye', name: 'eye', center: [268, 289], radius: 5.2 },
      ],
    },
    {
      name: 'near flipper',
      outline: '334,316! 352,364 410,414 498,442!6 454,394 412,352 378,312!',
      color: '#7e8d9b',
      roundness: 0.4,
      rootFade: { transparent: [356, 316], opaque: [367, 335] },
      markings: [
        {
          kind: 'stroke',
          name: 'pale leading edge',
          line: '342,346 410,411 498,443',
          width: 6,
          color: '#e6edf1',
          blur: 1.2,
        },
      ],
    },
  ],
};
