import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stocky dolphin with a very short black beak and a tall, hooked, two-toned fin. It has a pale grey chest patch, a thin pale stripe along its dark back and a white belly edged in black.',
  parts: [
    {
      name: 'far fluke',
      outline: '1008,308! 1040,279 1088,260 1144,260!4 1124,279 1114,304 1094,324!',
      color: '#2a333e',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '244,376! 250,428 276,470 320,494!14 308,448 304,388!',
      color: '#2a333e',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,331!10 52,326 68,319!6 96,288 150,254 240,222 360,202 500,197 650,208 790,235 900,267 1000,297 1050,310 1100,324! 1046,331 990,337 910,357 810,386 680,413 530,427 390,422 270,403 170,379 90,361 40,351!10',
      color: '#1d242d',
      fins: {
        dorsalFin:
          '436,208! 484,186 530,136 594,98 650,92 688,108!16 646,126 628,164 642,200 690,228! 570,240!',
        nearFluke:
          '988,303! 1050,312 1100,324 1128,341 1142,368 1164,394!4 1104,387 1056,363 1020,339 988,328!',
      },
      contours: [
        { name: 'melon', shape: '84,312 120,280 180,262 186,296 140,310', height: 6, blur: 9 },
        {
          name: 'back muscle',
          shape: '380,226 700,238 980,306! 700,292 440,280',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey chest patch',
          shape:
            '74,317! 110,292 170,277 260,268 360,274 450,298 520,338 540,372! 400,376 280,360 190,342 130,330',
          color: '#b9c3cb',
          blur: 2.5,
        },
        {
          kind: 'patch',
          name: 'pale flank patch and back stripe',
          shape:
            '150,266! 250,238 380,226 520,232 640,250 730,276 810,283 900,291 1000,320! 920,338 830,350 750,338 690,302 620,267 510,243 380,234 250,244',
          color: '#cfd7dd',
          blur: 2.2,
          fade: { opaque: [900, 316], transparent: [1010, 322] },
        },
        {
          kind: 'patch',
          name: 'white belly',
          shape: '66,349! 150,346 240,361 380,374 520,376 660,375 790,388! 790,450! 60,450!',
          color: '#eef3f6',
          blur: 0.8,
        },
        {
          kind: 'stroke',
          name: 'black belly border',
          line: '44,342 140,341 240,360 380,374 520,376 660,375 800,389',
          color: '#141920',
          width: 8,
          taper: 'none',
          blur: 0.7,
        },
        {
          kind: 'patch',
          name: 'pale rear of fin',
          shape: '628,104! 670,108 676,120! 664,190! 650,204 600,202 562,196! 576,146',
          color: '#c6cfd6',
          blur: 5,
        },
        {
          kind: 'patch',
          name: 'black beak',
          shape: '20,320! 68,318! 100,330 150,339! 100,347 62,364! 20,364!',
          color: '#1d242d',
          blur: 1,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([158, 316], 15, 10, 0),
          color: '#1d242d',
          blur: 2,
        },
        {
          kind: 'patch',
          name: 'flipper base',
          shape: '253,385! 235,363 244,352 294,359 317,378!',
          color: '#252d37',
          blur: 2,
        },
        { kind: 'groove', name: 'mouth', line: '39,342 90,339 140,337', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [158, 316], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '238,360! 260,410 316,458 410,482!22 364,440 332,396 306,360!',
      color: '#252d37',
      roundness: 0.4,
      rootFade: { transparent: [270, 362], opaque: [282, 386] },
      markings: [
        {
          kind: 'patch',
          name: 'pale trailing patch',
          shape: '306,402 334,406 384,464!6 336,446',
          color: '#aab4bd',
          blur: 7,
          opacity: 0.8,
        },
      ],
    },
  ],
};
