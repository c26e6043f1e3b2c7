import { flattenShape, formatPolygon, toRadians } from './geometry';
import { movePoint } from './spline';
import type { Flukes, Part, Path } from './types';

/**
 * One lobe seen from above, from the root of its leading edge to the notch. x is a percentage of
 * `chord` behind the notch, and y is a percentage of `lobeLength` from the midline.
 */
const PLANFORMS: Record<Flukes['planform'], Path> = {
  swept: '-112,0! -103,20 -84,48 -40,82 30,102!10 10,72 6,40 8,9!9 -6,0!',
  rounded: '-112,0! -104,20 -86,50 -42,88 32,108!30 13,70 7,40 8,9!9 -6,0!',
  slender: '-112,0! -101,19 -79,48 -34,82 32,102!7 8,70 3,40 6,8!8 -6,0!',
  triangular: '-112,0! -103,20 -83,48 -42,80 22,102!10 7,70 6,40 9,9!9 -8,0!',
  unnotched: '-112,0! -103,20 -84,48 -40,82 30,102!10 9,70 2,34 3,0!',
  convex: '-112,0! -102,19 -84,46 -56,78 -12,108!8 8,80 18,44 14,12 -8,0!',
  serrated:
    '-112,0! -104,20 -86,48 -44,82 26,102!6 10,84!3 12,78!3 5,71!3 9,64!3 3,57!3 8,50!3 3,43!3 8,36!3 4,29!3 9,22!3 6,15!3 8,8!4 -7,0!',
};

/** Each projected lobe's axis (degrees, clockwise from the right) and relative length. */
const NEAR_LOBE = { angle: 62, scale: 1 };
const FAR_LOBE = { angle: 66, scale: 0.86 };
const BLADE_ROUNDNESS = 0.3;
const BLADE_TILT = 0.25;
/** Distance from the midline over which the near lobe blends into the tail stock. */
const ROOT_BLEND_DISTANCE = 26;

/** Adds the far lobe to `lobe`: the same points in reverse order, with y negated. */
function mirrorLobe(lobe: Path): Path {
  const innerPoints = lobe.split(' ').slice(1, -1);
  const mirroredPoints = innerPoints.reverse().map((point) => point.replace(',', ',-'));
  return [lobe, ...mirroredPoints].join(' ');
}

/** Returns the outline of both lobes as one horizontal blade, seen obliquely from above. */
function outlineFlukes({ planform, notch, chord, lobeLength, angle }: Flukes): Path {
  const points = flattenShape(mirrorLobe(PLANFORMS[planform])).map(([x, y]) => {
    const lobe = y >= 0 ? NEAR_LOBE : FAR_LOBE;
    const onMidline = movePoint(notch, toRadians(angle), (chord * x) / 100);
    return movePoint(onMidline, toRadians(lobe.angle), (lobe.scale * lobeLength * y) / 100);
  });
  return formatPolygon(points);
}

/**
 * Returns `part` between two copies of its flukes. The second copy shows only the near lobe, so
 * the keel hides the root of the far lobe and the near lobe hides the underside of the tail stock.
 */
export function expandFlukes(part: Part): Part[] {
  const { flukes, color, markings } = part;
  if (!flukes) return [part];
  const blade: Part = {
    name: 'flukes',
    outline: outlineFlukes(flukes),
    color,
    markings,
    roundness: BLADE_ROUNDNESS,
    tilt: BLADE_TILT,
  };
  const rootFade = {
    transparent: movePoint(flukes.notch, toRadians(flukes.angle - 90), ROOT_BLEND_DISTANCE / 2),
    opaque: movePoint(flukes.notch, toRadians(flukes.angle + 90), ROOT_BLEND_DISTANCE / 2),
  };
  return [blade, part, { ...blade, rootFade }];
}
