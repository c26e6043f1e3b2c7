import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A sleek, dark steel-grey whale with a slightly arched, downturned snout, oval pale scars, short throat pleats and a tall, upright dorsal fin.',
  parts: [
    {
      name: 'far flipper',
      outline: '336,352! 352,388 388,414!5 378,382 368,352!',
      color: '#56677a',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '37,310!12 66,288 120,269 186,255 212,250 228,245!12 254,245 340,236 470,231 610,236 750,249 870,263 968,278 1044,300 1102,314! 1046,326 980,339 890,346 780,356 640,370 490,380 350,380 220,370 120,349 64,328',
      color: '#364557',
      fins: {
        dorsalFin: '640,241! 698,236 726,213 748,195 778,186!5 767,210 770,238 812,261! 730,275!',
      },
      flukes: { planform: 'slender', notch: [1102, 314], chord: 76, lobeLength: 74, angle: -1 },
      contours: [
        {
          name: 'lower lip',
          shape: '48,314! 130,294 220,290 262,308 220,320 130,322',
          height: 5,
          blur: 5,
        },
        {
          name: 'back muscle',
          shape: '360,262! 700,266 1030,308! 700,304 460,298',
          height: 6,
          blur: 13,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'steel flank',
          shape: '300,330! 460,306 640,312 820,320 1010,324! 800,390! 300,400!',
          color: '#6a7f94',
          blur: 14,
          opacity: 0.8,
        },
        {
          kind: 'patch',
          name: 'pale throat patch',
          shape: '120,352! 220,346 330,348 430,346 520,358 570,380! 300,410!',
          color: '#dfe6ea',
          blur: 6,
          roughness: 5,
        },
        {
          kind: 'stroke',
          name: 'flank brush marks',
          line: ['330,300 372,272 440,254', '520,318 570,288 650,270'],
          width: 20,
          color: '#778ca1',
          blur: 8,
          opacity: 0.45,
        },
        {
          kind: 'spots',
          name: 'oval bite scars',
          region: '380,266! 700,264! 1010,308! 760,346! 440,340!',
          count: 95,
          radius: [1, 2.7],
          elongation: 1.9,
          color: '#b9c7d3',
          blur: 0.7,
          opacity: 0.55,
        },
        {
          kind: 'pleats',
          name: 'short throat pleats',
          firstLine: '56,320 160,325 290,328 400,334 510,342',
          lastLine: '68,329 180,362 300,376 410,379 520,376',
          count: 10,
          width: 1.4,
          color: '#182330',
        },
        { kind: 'ridge', name: 'rostral ridge', line: '62,295 124,273 222,254', width: 4.5 },
        {
          kind: 'groove',
          name: 'arched mouth',
          line: '41,311 80,296 140,283 200,280 238,289 262,302 284,307',
          width: 2.8,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '230,249 241,250 252,249', width: 2.2 },
        { kind: 'eye', name: 'eye', center: [270, 293], radius: 4.6 },
      ],
    },
    {
      name: 'near flipper',
      outline: '334,318! 350,354 392,387 452,404!6 420,372 394,345 370,316!',
      color: '#364557',
      roundness: 0.4,
      rootFade: { transparent: [353, 320], opaque: [365, 338] },
    },
  ],
};
