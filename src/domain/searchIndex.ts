import type { Family, Species } from '@/types/species';

import { createCharacterMask } from './editDistance';
import { type NormalisedText, normaliseText } from './searchText';

export type NameField = 'nameEn' | 'nameZh' | 'latin' | 'alias' | 'pinyin' | 'family';

export interface IndexedName extends NormalisedText {
  speciesId: string;
  field: NameField;
  sourceText: string;
  characterMask: number;
}

export type SearchIndex = readonly IndexedName[];

type NamedSpecies = Pick<
  Species,
  'id' | 'familyId' | 'nameEn' | 'nameZh' | 'latin' | 'aliases' | 'pinyinAliases'
>;

function indexNames(speciesId: string, field: NameField, sourceTexts: string[]): IndexedName[] {
  return sourceTexts.map((sourceText) => {
    const { text, sourceRanges, wordStarts } = normaliseText(sourceText);
    const characterMask = createCharacterMask(text);
    return { speciesId, field, sourceText, text, sourceRanges, wordStarts, characterMask };
  });
}

/** With `families`, the name of a family also finds its species. */
export function createSearchIndex(
  speciesList: readonly NamedSpecies[],
  families: readonly Family[] = [],
): SearchIndex {
  return speciesList.flatMap((species) => {
    const family = families.find(({ id }) => id === species.familyId);
    return [
      ...indexNames(species.id, 'nameEn', [species.nameEn]),
      ...indexNames(species.id, 'nameZh', [species.nameZh]),
      ...indexNames(species.id, 'latin', [species.latin]),
      ...indexNames(species.id, 'alias', species.aliases),
      ...indexNames(species.id, 'pinyin', species.pinyinAliases),
      ...indexNames(
        species.id,
        'family',
        family ? [family.nameEn, family.nameZh, family.latin] : [],
      ),
    ];
  });
}
