import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A sleek, smoky grey whale with three parallel ridges on top of its head, a creamy throat with long pleats and a strongly curved, pointed dorsal fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '350,356! 368,394 408,420!5 396,388 384,356!',
      color: '#5d6873',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '34,300!16 100,272 170,254 214,246 236,240!12 264,241 350,233 480,230 620,235 760,247 880,260 970,272 1042,290 1100,303! 1044,316 980,331 890,342 780,356 640,375 490,387 350,387 220,374 120,348 64,322',
      color: '#444d57',
      fins: {
        dorsalFin: '720,249! 758,242 784,220 808,209 834,208!3 815,223 815,244 844,261! 780,275!',
      },
      flukes: { planform: 'slender', notch: [1100, 303], chord: 76, lobeLength: 74, angle: -2 },
      contours: [
        {
          name: 'lower lip',
          shape: '46,306! 130,301 230,300 280,316 230,326 130,322',
          height: 5,
          blur: 5,
        },
        {
          name: 'back muscle',
          shape: '370,262! 700,264 1020,298! 700,302 460,300',
          height: 6,
          blur: 13,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'smoky flank',
          shape: '80,326! 300,322 520,314 760,318 1010,316! 800,400! 120,400!',
          color: '#7f8a94',
          blur: 14,
          opacity: 0.75,
        },
        {
          kind: 'patch',
          name: 'creamy underside',
          shape: '80,332! 190,340 320,346 470,342 620,344 800,348! 780,400! 120,400!',
          color: '#f0e2d9',
          blur: 8,
        },
        {
          kind: 'pleats',
          name: 'long throat pleats',
          firstLine: '54,311 160,324 300,332 480,336 700,340',
          lastLine: '66,323 220,372 370,386 520,383 710,364',
          count: 11,
          width: 1.5,
          color: '#2c3038',
        },
        {
          kind: 'ridge',
          name: 'three rostral ridges',
          line: ['104,273 166,257 226,247', '112,275 170,262 230,254', '122,277 176,267 232,262'],
          width: 3.4,
          opacity: 0.55,
        },
        {
          kind: 'stroke',
          name: 'pale ridge crests',
          line: ['104,272 166,256 226,246', '112,274 170,261 230,253', '122,276 176,266 232,261'],
          width: 2.2,
          color: '#aab6c0',
          blur: 0.6,
          opacity: 0.8,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,301 110,295 200,289 248,294 276,306 300,312',
          width: 3.4,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '238,245 250,246 262,245', width: 2.2 },
        { kind: 'eye', name: 'eye', center: [286, 297], radius: 4.8 },
      ],
    },
    {
      name: 'near flipper',
      outline: '346,310! 368,360 412,393 472,408!6 438,376 410,349 382,310!',
      color: '#3e4751',
      roundness: 0.4,
      rootFade: { transparent: [366, 313], opaque: [374, 333] },
    },
  ],
  secondView: {
    caption: 'From above: three ridges on the head',
    parts: [
      {
        name: 'flippers',
        outline: [
          '800,190! 860,100 1010,36!10 950,110 910,190!',
          '800,410! 860,500 1010,564!10 950,490 910,410!',
        ],
        color: '#3e4751',
        roundness: 0.4,
      },
      {
        name: 'body',
        outline:
          '40,300!40 150,238 320,182 520,148 700,138 950,134 1190,142! 1190,458! 950,466 700,462 520,452 320,418 150,362',
        color: '#4d5761',
        roundness: 0.6,
        rootFade: { transparent: [1160, 300], opaque: [940, 300] },
        contours: [
          {
            name: 'splash guard',
            shape: '470,300!10 540,268 600,270 600,330 540,332',
            height: 12,
            blur: 8,
          },
        ],
        markings: [
          {
            kind: 'groove',
            name: 'mouth',
            line: [
              '70,301 170,250 330,202 520,172 680,142',
              '70,299 170,350 330,398 520,428 680,458',
            ],
            width: 4.5,
            taper: 'end',
          },
          {
            kind: 'ridge',
            name: 'three rostral ridges',
            line: ['90,300 520,300', '150,280 330,254 550,238', '150,320 330,346 550,362'],
            width: 15,
          },
          {
            kind: 'stroke',
            name: 'pale ridge crests',
            line: ['90,299 520,299', '150,279 330,253 550,237', '150,319 330,345 550,361'],
            width: 8,
            color: '#b4c0ca',
            blur: 2,
            opacity: 0.75,
          },
          {
            kind: 'groove',
            name: 'blowholes',
            line: ['530,294 562,290 596,280', '530,306 562,310 596,320'],
            width: 8,
          },
        ],
      },
    ],
  },
};
