import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A very long, slate-brown beaked whale with a small head, a rounded forehead, a long beak whose lower jaw juts out to show the front teeth, a heavily scratched back and a small, rounded dorsal fin set far back.',
  parts: [
    {
      name: 'far fluke',
      outline: '1006,296! 1040,271 1086,262 1140,257!3 1120,273 1112,288 1118,314!',
      color: '#464749',
      roundness: 0.35,
      isFar: true,
    },
    { name: 'front tooth', outline: '41,323! 45,308!3 54,321!', color: '#f1ead6', roundness: 0.6 },
    {
      name: 'body',
      outline:
        '35,326 40,320 54,319! 58,311!6 84,307 112,300!9 122,274 152,254 210,244 310,229 440,219 580,218 720,228 850,248 960,271 1044,291 1104,304! 1044,319 965,336 860,356 730,381 590,395 450,397 320,386 220,367 150,347 90,338 44,333',
      color: '#4d4946',
      fins: {
        dorsalFin:
          'M710 230C756 234 776 228 798 214C812 205 826 198 836 200C846 203 840 214 842 226C844 244 866 252 910 264L800 268Z',
        nearFluke:
          '990,284! 1056,293 1104,302 1126,317 1141,338 1163,362!3 1104,355 1054,341 1016,331 975,328!',
      },
      contours: [
        { name: 'melon', shape: '122,294 140,266 182,262 190,294 154,306', height: 7, blur: 8 },
        {
          name: 'back muscle',
          shape: '440,244 760,256 1000,296! 760,300 460,292',
          height: 6,
          blur: 16,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'slate back',
          shape: '200,200! 300,270 600,280 900,300 1020,390! 1190,390! 1190,160! 600,160!',
          color: '#34353a',
          blur: 20,
          opacity: 0.85,
        },
        {
          kind: 'patch',
          name: 'paler forehead',
          shape: '100,290 130,246 186,250 176,290',
          color: '#8b8780',
          blur: 12,
          opacity: 0.55,
        },
        {
          kind: 'mottling',
          name: 'white belly blotches',
          region: '190,358! 400,378 720,366! 700,410! 200,410!',
          color: '#c9c9c4',
          size: 18,
          coverage: 0.5,
          softness: 0.6,
          feather: 8,
          opacity: 0.55,
        },
        {
          kind: 'scars',
          name: 'paired tooth scars',
          region: '200,262 480,226 860,256 920,310 560,340 230,326',
          count: 44,
          length: [26, 76],
          color: '#d5d5d0',
          width: 1.1,
          lineCount: 2,
          spread: 40,
          opacity: 0.48,
        },
        {
          kind: 'stroke',
          name: 'long tooth scars',
          line: [
            '250,276 370,250 500,242',
            '320,236 430,268 540,288',
            '420,300 540,262 660,240',
            '520,230 640,262 750,300',
            '620,304 740,272 850,262',
            '300,304 400,290 500,294',
            '560,322 680,314 800,320',
          ],
          color: '#dededa',
          width: 1.6,
          opacity: 0.55,
        },
        {
          kind: 'scars',
          name: 'faded scratches',
          region: '210,256 480,224 900,264 900,316 560,336 230,320',
          count: 90,
          length: [20, 60],
          color: '#d5d5d0',
          width: 1,
          spread: 50,
          opacity: 0.3,
        },
        {
          kind: 'spots',
          name: 'shark bite scars',
          region: '300,320 900,300 780,360 340,372',
          count: 16,
          radius: [1.6, 3],
          color: '#cfcfca',
          opacity: 0.55,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '52,319 100,321 142,320 172,323',
          width: 2.5,
          taper: 'end',
        },
        {
          kind: 'groove',
          name: 'throat groove',
          line: '134,338 174,345 214,359',
          width: 1.6,
          opacity: 0.55,
        },
        { kind: 'groove', name: 'blowhole', line: '184,250 193,250 203,246', width: 2.5 },
        { kind: 'eye', name: 'eye', center: [196, 308], radius: 5 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M272 332C274 372 308 406 346 414C362 417 366 409 360 398C352 382 340 370 328 360C320 352 314 344 310 328Z',
      color: '#404144',
      roundness: 0.4,
      rootFade: { opaque: [301, 368], transparent: [286, 338] },
    },
  ],
};
