import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A robust black whale with a white chin and belly, a white oval patch behind the eye, a grey saddle, paddle-shaped flippers and the towering, upright dorsal fin of an adult male.',
  parts: [
    {
      name: 'far flipper',
      outline: '226,420! 222,470 240,512 274,530 298,508 302,466 290,420!',
      color: '#1a212b',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '38,357 44,342 57,331!12 76,301 130,270 230,246 340,232 470,228 600,238 730,262 860,294 970,313 1040,329 1098,347! 1040,367 975,383 860,408 730,436 590,460 440,468 300,456 180,429 96,400 54,378',
      color: '#12171e',
      fins: {
        dorsalFin:
          'M380 234C440 228 462 208 482 156C500 108 520 52 542 30C550 22 556 26 558 38C564 84 568 150 584 194C596 228 620 242 680 256L530 290Z',
      },
      flukes: { planform: 'rounded', notch: [1098, 347], chord: 96, lobeLength: 98, angle: -3 },
      contours: [
        { name: 'melon', shape: '72,326 130,282 200,280 170,322 110,336', height: 6, blur: 10 },
        {
          name: 'back muscle',
          shape: '560,262 760,284 990,338! 760,330 580,310',
          height: 7,
          blur: 18,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'grey saddle',
          shape:
            'M590 226C640 226 700 240 738 262C700 272 676 304 622 308C584 310 548 296 520 280C556 284 596 270 590 226Z',
          color: '#9aa6b2',
          opacity: 0.8,
          blur: 4,
        },
        {
          kind: 'patch',
          name: 'white chin, belly and flank lobe',
          shape:
            'M26 358C70 367 120 366 158 359C190 354 206 372 226 392C250 416 290 432 350 438C430 446 510 444 560 424C610 404 630 362 690 346C740 333 800 334 814 350C826 366 790 378 756 388C730 396 706 406 704 416C730 424 770 412 800 412C815 412 826 416 830 424L830 490L26 490Z',
          color: '#f1f5f7',
          blur: 0.6,
        },
        {
          kind: 'patch',
          name: 'white eye patch',
          shape:
            'M186 328C190 312 226 296 264 292C290 289 308 294 306 304C302 320 252 334 214 337C196 338 184 336 186 328Z',
          color: '#f1f5f7',
          blur: 0.6,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '40,359 80,364 125,363 160,358 172,360',
          width: 2.6,
          taper: 'end',
        },
        { kind: 'groove', name: 'blowhole', line: '176,262 186,261 196,256', width: 2.6 },
        { kind: 'eye', name: 'eye', center: [174, 341], radius: 6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M250 380C244 430 254 490 292 532C322 564 370 578 394 556C416 534 398 480 364 444C344 424 324 408 312 376Z',
      color: '#12171e',
      roundness: 0.4,
      rootFade: { opaque: [286, 420], transparent: [274, 388] },
    },
  ],
  secondView: {
    caption: 'Female: a shorter, curved dorsal fin',
    parts: [
      {
        name: 'body',
        outline:
          '38,327 44,313 57,303!12 79,274 134,245 230,223 340,210 470,206 600,214 730,236 860,264 970,281 1040,295 1098,312! 1040,332 975,348 860,372 730,400 590,424 440,432 300,421 180,396 96,368 54,348',
        color: '#12171e',
        fins: {
          dorsalFin:
            'M390 211C450 207 474 190 502 158C530 124 570 96 608 92C618 91 620 96 615 104C598 130 592 160 602 186C612 210 640 220 690 231L540 260Z',
        },
        flukes: { planform: 'rounded', notch: [1098, 312], chord: 96, lobeLength: 98, angle: -4 },
        markings: [
          {
            kind: 'patch',
            name: 'grey saddle',
            shape:
              'M606 204C650 206 704 216 742 238C704 248 682 278 630 282C592 284 558 272 532 256C568 260 610 246 606 204Z',
            color: '#9aa6b2',
            opacity: 0.8,
            blur: 4,
          },
          {
            kind: 'patch',
            name: 'white chin, belly and flank lobe',
            shape:
              'M26 328C70 337 120 336 158 329C190 324 206 342 226 360C250 383 290 398 350 403C430 410 510 408 560 390C610 371 630 332 690 316C740 303 800 302 814 318C826 333 790 345 756 354C730 362 706 371 704 381C730 388 770 377 800 376C815 376 826 380 830 388L830 460L26 460Z',
            color: '#f1f5f7',
            blur: 0.6,
          },
          {
            kind: 'patch',
            name: 'white eye patch',
            shape:
              'M186 299C190 284 224 270 260 266C286 263 303 268 301 277C297 292 250 305 214 308C196 309 184 307 186 299Z',
            color: '#f1f5f7',
            blur: 0.6,
          },
          {
            kind: 'groove',
            name: 'mouth',
            line: '40,329 80,334 125,333 160,328 172,330',
            width: 2.6,
            taper: 'end',
          },
          { kind: 'eye', name: 'eye', center: [174, 312], radius: 6 },
        ],
      },
      {
        name: 'near flipper',
        outline: '250,358! 254,404 282,454 326,486 360,484 366,452 342,402 310,350!',
        color: '#12171e',
        roundness: 0.4,
        rootFade: { opaque: [284, 384], transparent: [276, 360] },
      },
    ],
  },
};
