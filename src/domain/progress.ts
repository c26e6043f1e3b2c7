import type { Species } from '@/types/species';

export interface Progress {
  litCount: number;
  totalCount: number;
  /** Rounded down. */
  percent: number;
}

export function getProgress(
  speciesList: readonly Species[],
  litSpeciesIds: ReadonlySet<string>,
): Progress {
  const litCount = speciesList.filter((species) => litSpeciesIds.has(species.id)).length;
  const totalCount = speciesList.length;
  return { litCount, totalCount, percent: Math.floor((100 * litCount) / totalCount) };
}
