import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A rotund, blackish whale with no dorsal fin, an arched mouth, many pale callosities on its snout and along its lower lip, and a large white belly patch.',
  parts: [
    {
      name: 'far fluke',
      outline: '994,314! 1036,280 1090,258 1150,256!3 1122,276 1110,306 1086,323!',
      color: '#3a3e45',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '338,400! 332,450 358,498!14 402,470!20 406,400!',
      color: '#3a3e45',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '50,286! 54,264 80,238 128,209 192,188 240,178 272,173 312,179 395,172 505,169 625,183 745,212 855,249 946,281 1022,304 1090,321! 1020,337 946,354 856,377 745,404 615,428 485,436 355,429 235,414 136,394 72,364 43,322 42,300',
      color: '#2b2e35',
      fins: {
        nearFluke:
          '978,299! 1038,310 1090,321 1118,342 1134,376 1164,408!3 1096,398 1044,368 1010,339 978,330!',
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
          shape: '480,450! 520,388 570,356 620,364 664,336 716,346 744,376 800,394! 660,460!',
          color: '#eef3f6',
          roughness: 16,
          grain: 40,
          blur: 1,
        },
        {
          kind: 'patch',
          name: 'white chin',
          shape: '100,392! 160,384 210,394 256,424! 170,440!',
          color: '#eef3f6',
          roughness: 12,
          grain: 20,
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
            '46,272 64,242 98,218 116,218 104,233 76,252',
            createEllipse([138, 210], 10, 7, -25),
            createEllipse([166, 200], 9, 6, -18),
            createEllipse([194, 193], 8, 6, -14),
            createEllipse([236, 184], 19, 9, -8),
            createEllipse([294, 181], 9, 6),
          ],
          color: '#e6dfd0',
          roughness: 5,
          grain: 8,
        },
        {
          kind: 'callosities',
          name: 'lower lip callosity',
          shape: '104,254! 146,231 198,221 244,231! 232,241 196,236 150,245',
          color: '#e6dfd0',
          roughness: 6,
          grain: 8,
        },
        {
          kind: 'callosities',
          name: 'chin, jaw and eyebrow',
          shape: [
            '44,306 66,300 86,320 82,344 56,338',
            createEllipse([108, 338], 10, 8),
            createEllipse([138, 347], 9, 7),
            createEllipse([168, 353], 8, 6),
            createEllipse([196, 357], 6, 5),
            createEllipse([222, 360], 5, 4),
            createEllipse([328, 297], 17, 11, -10),
          ],
          color: '#e6dfd0',
          roughness: 5,
          grain: 8,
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
      outline: '368,346! 372,406 402,464 464,514!12 494,480 518,442!22 476,394 440,340!',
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
