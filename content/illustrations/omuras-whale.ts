import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A small, slim rorqual, dark grey above and cream below, with a dark left jaw and throat, a pale chevron, white-edged flippers and a small, strongly hooked dorsal fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '344,352! 362,392 408,424!6 394,388 380,352!',
      color: '#e9e3d3',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '35,289!16 100,268 170,255 208,250 228,244!12 256,245 340,237 470,233 610,238 750,251 870,267 966,281 1040,302 1100,316! 1042,328 976,339 886,344 776,353 640,367 490,378 350,378 220,365 120,339 62,313',
      color: '#374252',
      fins: {
        dorsalFin: '736,255! 768,249 786,232 808,224 836,231!3 814,236 808,251 830,267! 780,280!',
      },
      flukes: { planform: 'slender', notch: [1100, 316], chord: 76, lobeLength: 74, angle: 0 },
      contours: [
        {
          name: 'lower lip',
          shape: '46,296! 130,288 220,288 266,306 220,316 130,312',
          height: 5,
          blur: 5,
        },
        {
          name: 'back muscle',
          shape: '360,264! 700,268 1020,308! 700,304 460,298',
          height: 6,
          blur: 12,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey flank',
          shape: '400,334! 480,304 600,298 760,306 1000,326! 800,380! 420,380!',
          color: '#8794a1',
          blur: 8,
          opacity: 0.75,
        },
        {
          kind: 'patch',
          name: 'cream belly',
          shape: '310,386! 362,352 450,328 580,326 720,330 860,334 1010,332! 800,400!',
          color: '#f2ecde',
          blur: 5,
        },
        {
          kind: 'patch',
          name: 'pale chevron',
          shape: '290,236! 350,234! 420,254 456,282 424,314 382,304! 400,294 378,268',
          color: '#a9b5c0',
          blur: 7,
          opacity: 0.6,
        },
        {
          kind: 'stroke',
          name: 'dark chevron core',
          line: '326,238 394,262 426,286 398,316',
          width: 7,
          color: '#374252',
          blur: 2.5,
          opacity: 0.7,
        },
        {
          kind: 'pleats',
          name: 'throat pleats',
          firstLine: '52,302 160,315 290,324 460,331 690,338',
          lastLine: '64,314 210,362 350,376 500,375 700,359',
          count: 15,
          width: 1.1,
          color: '#1c2530',
        },
        { kind: 'ridge', name: 'single rostral ridge', line: '66,281 140,265 222,253', width: 4.5 },
        {
          kind: 'groove',
          name: 'mouth',
          line: '41,289 110,281 190,277 236,284 263,298 288,304',
          width: 2.8,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '230,248 242,249 254,248', width: 2.2 },
        { kind: 'eye', name: 'eye', center: [273, 289], radius: 5 },
      ],
    },
    {
      name: 'near flipper',
      outline: '342,316! 360,356 410,393 480,410!8 438,374 406,345 380,314!',
      color: '#374252',
      roundness: 0.4,
      rootFade: { transparent: [362, 318], opaque: [374, 336] },
      markings: [
        {
          kind: 'stroke',
          name: 'white leading edge',
          line: '348,336 366,362 410,394 482,411',
          width: 12,
          color: '#f3eee0',
          blur: 1,
        },
      ],
    },
  ],
  secondView: {
    caption: 'Right side: the lower jaw is cream',
    parts: [
      {
        name: 'body',
        outline:
          '1168,268!36 1020,220 860,190 774,179 730,166!26 666,168 480,148 250,138 10,144! 10,464! 250,474 480,472 760,442 980,382 1108,322',
        color: '#374252',
        rootFade: { transparent: [50, 300], opaque: [300, 300] },
        contours: [
          {
            name: 'lower lip',
            shape: '1140,284! 950,264 740,264 636,304 740,326 950,316',
            height: 11,
            blur: 11,
          },
        ],
        markings: [
          {
            kind: 'patch',
            name: 'pale blaze and chevron',
            shape: '860,244! 720,206 560,150! 420,140! 300,190 210,250! 300,300 340,350! 640,330!',
            color: '#bcc5cc',
            blur: 16,
            opacity: 0.85,
          },
          {
            kind: 'stroke',
            name: 'dark stripes',
            line: [
              '664,284 610,252 540,200 400,140',
              '600,304 520,268 430,206 260,160',
              '400,356 380,300 300,250 160,230',
            ],
            width: 28,
            color: '#374252',
            blur: 9,
            opacity: 0.85,
          },
          {
            kind: 'patch',
            name: 'cream underside',
            shape: '720,280! 600,306 540,330 440,346 250,340 0,356! 0,500! 800,500!',
            color: '#f2ecde',
            blur: 8,
          },
          {
            kind: 'patch',
            name: 'cream right jaw',
            shape: '1190,272! 1000,248 820,240 712,255 650,287 596,301! 590,500! 1190,500!',
            color: '#f2ecde',
            blur: 1.5,
            fade: { opaque: [656, 300], transparent: [590, 300] },
          },
          {
            kind: 'pleats',
            name: 'throat pleats',
            firstLine: '1128,298 880,328 590,348 300,362 20,370',
            lastLine: '1104,322 780,436 480,468 250,470 20,460',
            count: 16,
            width: 2.2,
            color: '#45464a',
          },
          {
            kind: 'ridge',
            name: 'single rostral ridge',
            line: '1096,250 930,212 744,184',
            width: 9,
          },
          {
            kind: 'groove',
            name: 'mouth',
            line: '1154,269 1000,248 820,240 712,255 650,287 592,301',
            width: 5,
            taper: 'end',
          },
          { kind: 'groove', name: 'blowhole', line: '726,175 700,178 672,175', width: 4.5 },
          { kind: 'eye', name: 'eye', center: [626, 266], radius: 10 },
        ],
      },
      {
        name: 'near flipper',
        outline: '478,312! 420,414 310,496 154,540!16 260,458 328,386 370,324!',
        color: '#374252',
        roundness: 0.4,
        rootFade: { transparent: [426, 310], opaque: [414, 350] },
        markings: [
          {
            kind: 'stroke',
            name: 'white leading edge',
            line: '458,360 416,420 310,498 146,542',
            width: 26,
            color: '#f3eee0',
            blur: 2,
          },
        ],
      },
    ],
  },
};
