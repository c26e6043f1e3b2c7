/** The app's mark, a whale as a constellation, on a square canvas of `MARK_SIZE` units. */
export const MARK_SIZE = 1024;

export type Star = { x: number; y: number; radius: number; hasSpikes?: boolean };

export const MARK_COLOURS = { canvas: '#0C1015', accent: '#1AB8FF', starCore: '#FFFFFF' };

/** SVG path of the figure behind the stars. */
export const SILHOUETTE = [
  'M122 468 C170 418 270 388 372 392', // head
  'C470 396 545 446 622 468 C700 490 750 452 752 384', // back
  'C690 372 626 330 622 232 C664 268 742 256 776 310', // left fluke
  'C816 266 884 290 928 258 C916 350 858 382 804 392', // right fluke
  'C816 500 770 600 668 656 C622 682 574 696 524 702', // tail stock
  'C548 748 580 786 616 816 C520 812 446 766 400 702', // flipper
  'C260 684 140 600 116 494 Q113 478 122 468Z', // throat
].join(' ');

/** SVG path of the throat pleats. */
export const THROAT_PLEATS = [
  'M132 522 C200 548 290 574 372 596',
  'M154 562 C214 596 300 620 388 632',
  'M196 612 C250 644 320 662 400 668',
].join(' ');

const snout = { x: 120, y: 482, radius: 14 };
const crown = { x: 350, y: 392, radius: 12 };
const back = { x: 622, y: 468, radius: 10 };
const tailBase = { x: 778, y: 384, radius: 12 };
const leftFluke = { x: 622, y: 232, radius: 13 };
const rightFluke = { x: 928, y: 258, radius: 13 };
const keel = { x: 728, y: 611, radius: 13 };
const flipperTip = { x: 616, y: 816, radius: 13 };
const shoulder = { x: 452, y: 668, radius: 10 };
const eye = { x: 366, y: 540, radius: 17, hasSpikes: true };

/** Each inner array is a polyline through its stars. */
export const CONSTELLATION_LINES: Star[][] = [
  [eye, snout, crown, eye, back, keel, shoulder, eye],
  [shoulder, flipperTip],
  [keel, tailBase, leftFluke],
  [tailBase, rightFluke],
];

/** Background stars, which belong to no line. */
export const FIELD_STARS: Star[] = [
  { x: 300, y: 232, radius: 11, hasSpikes: true },
  { x: 196, y: 306, radius: 4 },
  { x: 452, y: 196, radius: 4 },
  { x: 500, y: 314, radius: 3 },
  { x: 884, y: 560, radius: 4 },
  { x: 800, y: 764, radius: 5 },
  { x: 250, y: 770, radius: 4 },
  { x: 410, y: 850, radius: 3 },
];
