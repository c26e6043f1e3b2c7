import { createEllipse } from '../../scripts/illustrations/shapes';
import type { Drawing } from '../../scripts/illustrations/types';

export const drawing: Drawing = {
  description:
    'A robust, rusty-brown beaked whale with a white head and nape, a sloping forehead, a stubby beak with two small teeth at its tip, many pale scars and a small dorsal fin set far back.',
  parts: [
    {
      name: 'far fluke',
      outline: '1006,302! 1036,274 1076,254 1122,246!3 1114,276 1119,312!',
      color: '#67564c',
      roundness: 0.35,
      isFar: true,
    },
    { name: 'tusk', outline: '40,324! 39,308!3 50,319!', color: '#f1ead6', roundness: 0.6 },
    {
      name: 'body',
      outline:
        '38,324 44,317 60,311 78,301 104,276 150,250 230,227 340,208 470,200 600,205 730,223 850,251 960,279 1040,296 1118,310! 1040,326 965,343 860,368 730,399 590,418 450,422 320,410 210,386 130,362 70,346 45,335',
      color: '#78655a',
      fins: {
        dorsalFin:
          'M660 215C720 222 744 212 770 194C788 182 806 174 822 174C828 174 828 178 824 183C812 200 810 218 820 232C828 244 850 252 890 265L760 266Z',
        nearFluke:
          '990,290! 1056,299 1118,309! 1135,345 1164,382!3 1104,373 1054,351 1018,337 980,330!',
      },
      contours: [
        { name: 'melon', shape: '92,300 130,268 190,260 180,298 130,310', height: 6, blur: 9 },
        { name: 'flipper pocket', shape: '290,346 350,352 400,384 340,382', height: -3, blur: 7 },
      ],
      markings: [
        {
          kind: 'patch',
          name: 'darker rear body',
          shape: '640,140! 1190,140! 1190,430! 640,430!',
          color: '#4d423d',
          fade: { opaque: [1000, 300], transparent: [640, 300] },
          opacity: 0.85,
        },
        {
          kind: 'mottling',
          name: 'ochre diatom film',
          region: '300,260 700,240 900,300 700,390 340,390',
          color: '#98795a',
          size: 70,
          coverage: 0.4,
          softness: 0.9,
          feather: 30,
          opacity: 0.35,
        },
        {
          kind: 'patch',
          name: 'white head and nape',
          shape: '10,240! 240,190! 560,180! 500,222 380,252 290,290 226,346 190,410! 10,380!',
          color: '#e4dfd5',
          blur: 22,
          roughness: 12,
        },
        {
          kind: 'patch',
          name: 'dark eye patch',
          shape: createEllipse([183, 306], 24, 13, -14),
          color: '#6a5a51',
          blur: 7,
          opacity: 0.8,
        },
        {
          kind: 'stroke',
          name: 'pale crescent',
          line: '156,286 149,306 158,326',
          color: '#f4f1ea',
          width: 5,
          blur: 2,
          opacity: 0.7,
        },
        {
          kind: 'scars',
          name: 'paired tusk scars',
          region: '270,250 520,220 800,260 780,350 480,380 290,350',
          count: 17,
          length: [50, 140],
          color: '#eee8de',
          width: 1.5,
          lineCount: 2,
          spread: 32,
          opacity: 0.7,
        },
        {
          kind: 'spots',
          name: 'shark bite scars',
          region: '300,310 600,280 930,296 800,366 520,402 320,388',
          count: 44,
          radius: [2, 4.2],
          color: '#e5dccf',
          opacity: 0.7,
          blur: 0.5,
        },
        {
          kind: 'groove',
          name: 'mouth',
          line: '44,319 72,323 100,319 120,312 134,313',
          width: 2.5,
          taper: 'end',
          color: '#4a403b',
        },
        {
          kind: 'groove',
          name: 'throat groove',
          line: '104,346 140,353 180,368',
          width: 2,
          color: '#8b8078',
        },
        {
          kind: 'groove',
          name: 'blowhole',
          line: '168,246 178,246 189,240',
          width: 2.5,
          color: '#6a5e57',
        },
        { kind: 'eye', name: 'eye', center: [178, 307], radius: 6 },
      ],
    },
    {
      name: 'near flipper',
      outline:
        'M270 346C274 392 318 432 368 440C378 441 380 436 376 429C364 406 348 388 332 376C322 368 314 358 310 342Z',
      color: '#58493f',
      roundness: 0.4,
      rootFade: { opaque: [301, 382], transparent: [286, 352] },
    },
  ],
};
