import type { RegionOccurrence, Species } from '@/types/species';

export function toggleFamilyId(familyIds: readonly string[], familyId: string): string[] {
  return familyIds.includes(familyId)
    ? familyIds.filter((id) => id !== familyId)
    : [...familyIds, familyId];
}

/** An empty `familyIds` matches every species. */
export function matchesFamilies(species: Species, familyIds: readonly string[]): boolean {
  return familyIds.length === 0 || familyIds.includes(species.familyId);
}

export function findOccurrence(species: Species, regionId: string | null): RegionOccurrence | null {
  return species.regions.find((occurrence) => occurrence.regionId === regionId) ?? null;
}

/** A null `regionId` matches every species. */
export function filterSpecies(
  speciesList: readonly Species[],
  familyIds: readonly string[],
  regionId: string | null,
): Species[] {
  return speciesList.filter(
    (species) =>
      matchesFamilies(species, familyIds) &&
      (regionId === null || findOccurrence(species, regionId) !== null),
  );
}
