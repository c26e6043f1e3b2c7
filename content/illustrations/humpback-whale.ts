import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A stout, blackish whale with very long, white, scalloped flippers, knobs on its head, a pleated throat and a small dorsal fin on a hump.',
  parts: [
    {
      name: 'far fluke',
      outline: '1010,296! 1046,270 1092,252 1142,250!3 1124,266 1113,289 1094,305!',
      color: '#303c49',
      roundness: 0.35,
      isFar: true,
    },
    {
      name: 'far flipper',
      outline: '326,350! 326,420 346,478 386,526!16 388,460 384,350!',
      color: '#dfe7ec',
      roundness: 0.4,
      isFar: true,
    },
    {
      name: 'body',
      outline:
        '36,262!16 110,228 190,206 226,197 246,190!12 270,190 330,181 450,173 580,180 700,198 800,222 900,250 990,274 1050,289 1098,303! 1046,309 990,315 920,329 850,344 800,352 720,368 600,392 460,402 330,394 210,366 110,322 62,294',
      color: '#27313c',
      fins: {
        dorsalFin: '620,188! 690,186 730,178 758,166 780,163!5 775,180 786,206 820,232! 740,240!',
        nearFluke:
          '990,284! 1050,291 1098,303 1126,319 1142,345 1164,368!3 1110,362 1060,340 1024,317 990,308!',
      },
      contours: [
        {
          name: 'lower lip',
          shape: '44,272 130,258 220,254 280,276 250,300 140,300',
          height: 7,
          blur: 6,
        },
        {
          name: 'back muscle',
          shape: '420,210 700,225 980,285! 700,280 460,270',
          height: 8,
          blur: 16,
        },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'white throat',
          shape:
            '90,308! 170,322 260,334 340,346 450,356 560,356 650,368! 640,410! 300,430! 100,350!',
          color: '#e6edf1',
          roughness: 16,
          grain: 26,
        },
        {
          kind: 'pleats',
          name: 'throat pleats',
          firstLine: '56,282 170,290 300,310 450,324 620,332',
          lastLine: '62,296 200,361 330,392 460,400 640,382',
          count: 11,
          width: 2.4,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '41,264 110,249 190,241 245,249 278,272 304,284',
          width: 3.4,
          taper: 'end',
        },
        {
          kind: 'tubercles',
          name: 'rostral knobs',
          line: '70,248 140,228 210,214',
          count: 6,
          radius: [3.5, 5],
        },
        {
          kind: 'barnacles',
          name: 'chin barnacles',
          region: '52,280 76,284 94,310 70,302',
          count: 16,
          radius: [1.5, 3],
        },
        { kind: 'eye', name: 'eye', center: [296, 264], radius: 6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        '350,296! 360,350 390,402 440,456 520,510 630,548!22 548,474 482,405 440,340 416,292!',
      color: '#eef3f6',
      roundness: 0.4,
      rootFade: { transparent: [378, 304], opaque: [390, 334] },
      markings: [
        {
          kind: 'patch',
          name: 'dark base',
          shape: '330,280 350,360 420,372 480,400 440,280',
          color: '#27313c',
          roughness: 14,
        },
      ],
    },
  ],
};
