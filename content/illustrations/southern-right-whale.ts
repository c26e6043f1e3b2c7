import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A rotund, blackish whale with no dorsal fin, an arched mouth, many pale callosities on its snout and along its lower lip, and a large white belly patch.',
  parts: [
    {
      name: 'far flipper',
      outline: '338,400! 334,450 364,500!26 396,466 402,400!',
      color: '#3a3e45',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '50,286! 54,264 80,238 128,209 192,188 240,178 272,173 312,179 395,172 505,169 625,183 745,212 855,247 946,275 1022,299 1090,321! 1020,342 946,360 856,379 745,404 615,428 485,436 355,429 235,414 136,394 72,364 43,322 42,300',
      color: '#2b2e35',
      flukes: {
        planform: 'triangular',
        notch: [1090, 321],
        chord: 112,
        lobeLength: 122,
        angle: -2,
      },
      contours: [
        {
          name: 'lower lip',
          shape: '52,302 98,258 174,230 240,234 284,286 294,344 214,368 108,350',
          height: 13,
          blur: 10,
        },
        { name: 'eye bulge', shape: createEllipse([332, 320], 20, 22), height: 7, blur: 8 },
        {
          name: 'back muscle',
          shape: '410,220! 700,242 1000,310! 720,304 480,290',
          height: 8,
          blur: 20,
        },
      ],
      markings: [
        {
          kind: 'mottling',
          name: 'sloughed skin',
          region: '360,180 700,200 930,300 700,350 400,330',
          color: '#5d636b',
          size: 34,
          coverage: 0.36,
          softness: 0.6,
          feather: 26,
          opacity: 0.35,
        },
        {
          kind: 'patch',
          name: 'white belly',
          shape: '470,456! 520,408 580,380 650,368 720,370 770,386 810,400! 660,460!',
          color: '#e4e9ec',
          roughness: 9,
          grain: 52,
          blur: 4.5,
        },
        {
          kind: 'patch',
          name: 'white chin',
          shape: '100,392! 160,384 210,394 256,424! 170,440!',
          color: '#eef3f6',
          roughness: 5,
          grain: 40,
          blur: 5,
          opacity: 0.85,
        },
        {
          kind: 'groove',
          name: 'arched mouth',
          line: '46,291 84,256 136,227 196,213 248,222 283,261 302,314 320,342 348,348',
          width: 4.6,
        },
        {
          kind: 'stroke',
          name: 'lip highlight',
          line: '50,291 85,260 138,232 196,218 245,227 279,264 297,316',
          width: 2.2,
          color: '#7b8996',
          blur: 1,
          opacity: 0.6,
        },
        {
          kind: 'callosities',
          name: 'bonnet and coaming',
          shape: [
            '44,274 62,240 98,216 124,206 114,222 96,236 72,256',
            '136,206! 168,193 202,185! 190,196 158,207',
            '214,183! 240,173 264,175! 252,187 230,190',
            createEllipse([296, 180], 12, 4, 6),
          ],
          color: '#d8d2c4',
          roughness: 3.5,
          grain: 13,
        },
        {
          kind: 'callosities',
          name: 'lower lip callosity',
          shape: '104,254! 146,231 198,221 244,231! 198,231 150,241',
          color: '#d8d2c4',
          roughness: 3.5,
          grain: 13,
        },
        {
          kind: 'callosities',
          name: 'chin, jaw and eyebrow',
          shape: [
            '40,304 60,304 78,322 86,346 58,342',
            createEllipse([112, 348], 13, 5, 22),
            createEllipse([148, 360], 10, 4, 15),
            createEllipse([182, 367], 8, 3.4, 10),
            createEllipse([212, 371], 5, 2.6, 6),
            '308,304! 326,291 350,297! 330,304',
          ],
          color: '#d8d2c4',
          roughness: 3.5,
          grain: 13,
        },
        {
          kind: 'barnacles',
          name: 'chin barnacles',
          region: '52,310 72,308 80,336 60,332',
          count: 8,
          radius: [1.6, 2.8],
        },
        { kind: 'groove', name: 'blowhole', line: '260,182 271,180 282,183', width: 3 },
        { kind: 'eye', name: 'eye', center: [331, 325], radius: 5.6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M366 340C364 416 398 484 456 512C476 520 488 506 498 488C510 466 512 450 500 432C482 404 452 382 442 336Z',
      color: '#2b2e35',
      roundness: 0.35,
      rootFade: { transparent: [404, 348], opaque: [414, 380] },
      markings: [
        {
          kind: 'ridge',
          name: 'digits',
          line: ['398,406 424,456 460,496', '416,402 446,444 478,476', '436,398 464,430 494,454'],
          width: 8,
          opacity: 0.35,
        },
      ],
    },
  ],
};
