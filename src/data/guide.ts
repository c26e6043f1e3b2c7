import type { Comparison, Landmark, Region } from '@/types/species';

import guide from './generated/guide.json';

export const regions: readonly Region[] = guide.regions;

export const landmarks: readonly Landmark[] = guide.landmarks;

const comparisons: readonly Comparison[] = guide.comparisons;

export function getComparison(speciesId: string, otherSpeciesId: string): Comparison {
  const comparison = comparisons.find(
    ({ speciesIds }) => speciesIds.includes(speciesId) && speciesIds.includes(otherSpeciesId),
  );
  if (!comparison) {
    throw new Error(`The guide has no comparison of "${speciesId}" and "${otherSpeciesId}"`);
  }
  return comparison;
}
