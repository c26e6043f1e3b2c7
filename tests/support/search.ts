import { families, speciesList } from '@/data/catalog';
import { createSearchIndex, searchSpecies } from '@/domain/search';

const catalogIndex = createSearchIndex(speciesList, families);

export const searchCatalog = (query) => searchSpecies(catalogIndex, query);
export const getIds = (results) => results.map(({ speciesId }) => speciesId);
export const getHighlight = ({ matchedText, matchRange }) =>
  matchedText.slice(matchRange.start, matchRange.end);
export const getNames = ({ nameEn, nameZh, latin, aliases, pinyinAliases }) => [
  nameEn,
  nameZh,
  latin,
  ...aliases,
  ...pinyinAliases,
];
