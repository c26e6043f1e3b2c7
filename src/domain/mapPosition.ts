import type { Species } from '@/types/species';

import { MAX_DEPTH_M } from './depth';

const MIN_STAR_RADIUS = 4;
const MAX_STAR_RADIUS = 16;
const UNKNOWN_LENGTH_STAR_RADIUS = 6;

/** The "depth unknown" band starts below the abyss, after a gap. All three are in mapY units. */
export const UNKNOWN_BAND_MAP_Y = 1.015;
const UNKNOWN_FIRST_ROW_MAP_Y = 1.032;
const UNKNOWN_ROW_SPACING = 0.009;
const UNKNOWN_ROW_COUNT = 4;

export interface LengthRange {
  minM: number;
  maxM: number;
}

export function getLengthRange(speciesList: readonly Pick<Species, 'maxLengthM'>[]): LengthRange {
  const lengthsM = speciesList.flatMap((species) => species.maxLengthM ?? []);
  return { minM: Math.min(...lengthsM), maxM: Math.max(...lengthsM) };
}

/** A null `lengthM` is centred; its star is drawn with a dashed outline. */
export function getMapX(lengthM: number | null, { minM, maxM }: LengthRange): number {
  return lengthM === null ? 0.5 : Math.log(lengthM / minM) / Math.log(maxM / minM);
}

export function getMapY(depthM: number): number {
  return depthM / MAX_DEPTH_M;
}

/** Staggers species without a depth in rows, by their `index` in order of length. */
export function getUnknownDepthMapY(index: number): number {
  return UNKNOWN_FIRST_ROW_MAP_Y + (index % UNKNOWN_ROW_COUNT) * UNKNOWN_ROW_SPACING;
}

export function getStarRadius(lengthM: number | null, { minM, maxM }: LengthRange): number {
  return lengthM === null
    ? UNKNOWN_LENGTH_STAR_RADIUS
    : MIN_STAR_RADIUS + ((MAX_STAR_RADIUS - MIN_STAR_RADIUS) * (lengthM - minM)) / (maxM - minM);
}
