import type { Family, Species } from '@/types/species';

import catalog from './catalog.json';

/** In `order`. */
export const families: readonly Family[] = catalog.families;

/** By family, then from the longest species to the shortest. The build validates each record. */
export const speciesList = catalog.species as readonly Species[];

export const COVERAGE_NOTE = `This guide covers ${speciesList.length} of the world’s 90-odd species.`;

const speciesById = new Map(speciesList.map((species) => [species.id, species]));
const familiesById = new Map(families.map((family) => [family.id, family]));

export function findSpecies(speciesId: string): Species | undefined {
  return speciesById.get(speciesId);
}

export function getSpecies(speciesId: string): Species {
  const species = speciesById.get(speciesId);
  if (!species) {
    throw new Error(`The catalog has no species with id "${speciesId}"`);
  }
  return species;
}

export function getFamily(familyId: string): Family {
  const family = familiesById.get(familyId);
  if (!family) {
    throw new Error(`The catalog has no family with id "${familyId}"`);
  }
  return family;
}
