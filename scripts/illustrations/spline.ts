import type { Point } from './types';

export type Bezier = readonly [Point, Point, Point, Point];

const RELAXATION_PASS_COUNT = 60;

/** Returns the element at `index`, wrapping around both ends of `items`. */
export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[((index % items.length) + items.length) % items.length];
  if (item === undefined) throw new RangeError(`No element at index ${index}: items is empty`);
  return item;
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

function normalizeAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

/** Hobby's velocity function: the handle length as a fraction of the chord. */
function getHandleRatio(theta: number, phi: number): number {
  const numerator =
    2 +
    Math.SQRT2 *
      (Math.sin(theta) - Math.sin(phi) / 16) *
      (Math.sin(phi) - Math.sin(theta) / 16) *
      (Math.cos(theta) - Math.cos(phi));
  return numerator / (3 * (1 + 0.618 * Math.cos(theta) + 0.382 * Math.cos(phi)));
}

/** Fits Hobby's spline, whose curvature is nearly continuous, through `knots`. */
export function fitSpline(knots: readonly Point[], isCyclic: boolean): Bezier[] {
  const chords = (isCyclic ? knots : knots.slice(0, -1)).map((start, index) => {
    const end = getCyclic(knots, index + 1);
    const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
    const length = Math.hypot(deltaX, deltaY) || Number.EPSILON;
    // `theta` and `phi` are the angles between the chord and the tangents at its start and end.
    return { start, end, length, angle: Math.atan2(deltaY, deltaX), theta: 0, phi: 0 };
  });

  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    chords.forEach((chord, index) => {
      if (!isCyclic && index === chords.length - 1) chord.phi = chord.theta;
      if (!isCyclic && index === 0) {
        chord.theta = chord.phi;
        return;
      }
      const previous = getCyclic(chords, index - 1);
      const turn = normalizeAngle(chord.angle - previous.angle);
      chord.theta =
        (chord.phi * previous.length - (2 * turn + previous.theta) * chord.length) /
        (2 * (previous.length + chord.length));
      previous.phi = -turn - chord.theta;
    });
  }

  return chords.map(({ start, end, length, angle, theta, phi }) => [
    start,
    movePoint(start, angle + theta, length * getHandleRatio(theta, phi)),
    movePoint(end, angle - phi, -length * getHandleRatio(phi, theta)),
    end,
  ]);
}
