import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stocky dolphin with a very short black beak and a tall, hooked, two-toned fin. It has a pale grey chest patch, a thin pale stripe along its dark back and a white belly edged in black.',
  parts: [
    {
      name: 'far flipper',
      outline: '244,377! 250,429 276,471 320,495!14 308,449 304,389!',
      color: '#2a333e',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,335!10 52,330 68,323!6 96,291 150,256 240,223 360,202 500,197 650,209 790,240 900,268 1000,298 1050,318 1100,336! 1046,346 990,360 910,374 810,392 680,415 530,427 390,422 270,404 170,381 90,364 40,355!10',
      color: '#1d242d',
      fins: {
        dorsalFin:
          '400,201! 446,195 484,184 530,136 594,99 650,93 688,110!16 646,127 628,165 642,195 680,212 732,227! 570,240!',
      },
      flukes: { planform: 'swept', notch: [1100, 336], chord: 88, lobeLength: 86, angle: 1 },
      contours: [
        { name: 'melon', shape: '84,315 120,283 180,264 186,298 140,313', height: 6, blur: 9 },
        {
          name: 'back muscle',
          shape: '380,226 700,241 980,316! 700,295 440,280',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey chest patch',
          shape:
            '74,320! 110,295 170,279 260,269 360,274 450,298 520,338 560,374! 400,376 280,361 190,344 130,333',
          color: '#aeb9c3',
          blur: 4.5,
        },
        {
          kind: 'patch',
          name: 'pale flank patch and back stripe',
          shape:
            '150,268! 250,239 380,226 520,232 640,251 730,279 810,289 900,299 1040,337! 920,347 830,356 750,342 690,304 620,268 510,243 380,234 250,245',
          color: '#cfd7dd',
          blur: 2.2,
          fade: { opaque: [900, 324], transparent: [1020, 333] },
        },
        {
          kind: 'patch',
          name: 'white belly',
          shape: '66,353! 150,348 240,362 380,374 520,376 660,377 790,393! 790,455! 60,454!',
          color: '#eef3f6',
          blur: 0.8,
        },
        {
          kind: 'stroke',
          name: 'black belly border',
          line: '44,346 140,344 240,361 380,374 520,376 660,377 800,394',
          color: '#141920',
          width: 8,
          taper: 'none',
          blur: 0.7,
        },
        {
          kind: 'patch',
          name: 'pale rear of fin',
          shape: '628,105! 670,110 676,122! 664,192! 650,205 600,203 562,196! 576,146',
          color: '#c6cfd6',
          blur: 5,
        },
        {
          kind: 'patch',
          name: 'black beak',
          shape: '20,324! 68,322! 100,333 150,341! 100,350 62,368! 20,368!',
          color: '#1d242d',
          blur: 1,
        },
        {
          kind: 'patch',
          name: 'eye patch',
          shape: createEllipse([158, 318], 15, 10, 0),
          color: '#1d242d',
          blur: 2,
        },
        { kind: 'groove', name: 'mouth', line: '39,346 90,342 140,340', width: 2.8, taper: 'end' },
        { kind: 'eye', name: 'eye', center: [158, 318], radius: 7 },
      ],
    },
    {
      name: 'near flipper',
      outline: '222,360! 242,377 260,411 316,459 410,482!22 364,440 332,397 302,373 262,358',
      color: '#252d37',
      roundness: 0.4,
      rootFade: { transparent: [228, 357], opaque: [258, 375] },
      markings: [
        {
          kind: 'patch',
          name: 'pale trailing patch',
          shape: '306,403 334,407 384,464!6 336,447',
          color: '#aab4bd',
          blur: 7,
          opacity: 0.8,
        },
      ],
    },
  ],
};
