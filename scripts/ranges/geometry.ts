import type { LineString, Polygon } from 'geojson';

import { type Position, type RangeFeature, reverseRings } from './rangeSchema';

const SMOOTHING_PASS_COUNT = 4;

function wrapLongitude(longitude: number): number {
  return ((longitude + 540) % 360) - 180;
}

function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return [
    wrapLongitude(from[0] + wrapLongitude(to[0] - from[0]) * fraction),
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

/** One pass of Chaikin's algorithm. A closed path stays closed, and an open one keeps its ends. */
function cutCorners(positions: Position[], isClosed: boolean): Position[] {
  const cutPositions = positions.slice(1).flatMap((to, index) => {
    const from = positions[index] ?? to;
    return [interpolatePosition(from, to, 0.25), interpolatePosition(from, to, 0.75)];
  });
  return isClosed
    ? [...cutPositions, ...cutPositions.slice(0, 1)]
    : [...positions.slice(0, 1), ...cutPositions, ...positions.slice(-1)];
}

function smoothPath(positions: Position[], isClosed: boolean): Position[] {
  let smoothedPositions = positions;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass += 1) {
    smoothedPositions = cutCorners(smoothedPositions, isClosed);
  }
  return smoothedPositions;
}

/** Rounds the corners of an authored geometry and converts it to the winding order of d3-geo. */
export function smoothGeometry(geometry: RangeFeature['geometry']): Polygon | LineString {
  if (geometry.type === 'LineString') {
    return { type: 'LineString', coordinates: smoothPath(geometry.coordinates, false) };
  }
  const rings = reverseRings(geometry.coordinates).map((ring) => smoothPath(ring, true));
  return { type: 'Polygon', coordinates: rings };
}
