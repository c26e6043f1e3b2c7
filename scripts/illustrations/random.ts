import { containsPoint, flattenShape, measureBox } from './geometry';
import type { MarkingStyle, Path, Point, Range } from './types';

/** Returns a uniformly distributed number in `range`. */
export type Random = (range: Range) => number;

const MAXIMUM_ATTEMPTS_PER_POINT = 200;

export function getSeed({ name, seed }: MarkingStyle): number {
  return seed ?? [...name].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 9973, 7);
}

/** Creates a Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed;
  return ([minimum, maximum]) => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return minimum + ((maximum - minimum) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  };
}

/** Returns `count` random points inside `region`. */
export function scatterPoints(region: Path, count: number, random: Random): Point[] {
  const polygon = flattenShape(region);
  const { left, top, width, height } = measureBox(polygon);
  const points: Point[] = [];
  for (let attempt = 0; points.length < count; attempt++) {
    if (width * height < 1 || attempt > count * MAXIMUM_ATTEMPTS_PER_POINT) {
      throw new Error(`region encloses too little area for ${count} points: "${region}"`);
    }
    const point: Point = [random([left, left + width]), random([top, top + height])];
    if (containsPoint(polygon, point)) points.push(point);
  }
  return points;
}
