import type { RangeMap, SpeciesIllustration } from '@/types/images';

import { illustrationsById } from './generated/illustrations';
import { rangeMapsById } from './generated/rangeMaps';

export const ILLUSTRATION_ASPECT_RATIO = 2;

export function getIllustration(speciesId: string): SpeciesIllustration {
  const illustration = illustrationsById[speciesId];
  if (!illustration) {
    throw new Error(`No illustration exists for species id "${speciesId}"`);
  }
  return illustration;
}

export function getRangeMap(speciesId: string): RangeMap {
  const rangeMap = rangeMapsById[speciesId];
  if (!rangeMap) {
    throw new Error(`No range map exists for species id "${speciesId}"`);
  }
  return rangeMap;
}
