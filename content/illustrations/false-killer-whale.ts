import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A long, slender, all-black whale with a tapering, rounded head that overhangs the lower jaw, a curved dorsal fin at mid-back and flippers with an elbow-like hump on the leading edge.',
  parts: [
    {
      name: 'far flipper',
      outline:
        'M200 350C196 374 194 392 204 404C214 414 228 414 238 422C246 428 252 440 262 440C270 438 262 400 240 350Z',
      color: '#222a34',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,304 50,279 96,256 180,236 300,220 440,214 580,218 720,234 860,258 970,275 1040,291 1098,308! 1040,326 975,341 860,357 720,372 570,388 420,393 280,382 170,362 94,343 58,330!8 56,324! 44,318',
      color: '#1e252e',
      fins: {
        dorsalFin:
          'M430 217C490 216 514 200 542 174C568 150 600 132 626 132C642 132 644 142 636 152C620 170 616 190 626 206C636 220 660 228 710 236L570 260Z',
      },
      flukes: { planform: 'slender', notch: [1098, 308], chord: 84, lobeLength: 80, angle: -3 },
      contours: [
        { name: 'melon', shape: '48,300 90,270 160,262 150,300 90,314', height: 5, blur: 9 },
        {
          name: 'back muscle',
          shape: '480,240 740,256 990,300! 740,296 500,286',
          height: 6,
          blur: 16,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey chest blaze',
          shape: '150,356! 206,350 250,366 340,376 470,386! 400,410! 180,390!',
          color: '#77838f',
          blur: 8,
          opacity: 0.8,
        },
        {
          kind: 'patch',
          name: 'faint neck shading',
          shape: '170,290 240,268 330,282 290,316 210,322',
          color: '#47525f',
          blur: 18,
          opacity: 0.4,
        },
        {
          kind: 'scars',
          name: 'healed scratches',
          region: '320,260 800,270 800,340 320,350',
          count: 6,
          length: [20, 46],
          color: '#66727f',
          width: 1.2,
          opacity: 0.35,
        },
        {
          kind: 'stroke',
          name: 'lower lip',
          line: '56,328 90,329 126,325 152,317',
          color: '#56626f',
          width: 5,
          blur: 1.5,
          opacity: 0.6,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '55,324 90,325 126,321 152,314',
          width: 2.8,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '160,243 169,243 179,238', width: 2.5 },
        { kind: 'eye', name: 'eye', center: [167, 302], radius: 6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M228 326C228 350 220 378 230 400C240 420 268 418 290 424C312 430 324 450 346 454C356 455 357 447 352 437C334 402 304 384 286 360L268 324Z',
      color: '#252d37',
      roundness: 0.4,
      rootFade: { opaque: [250, 358], transparent: [244, 334] },
    },
  ],
};
