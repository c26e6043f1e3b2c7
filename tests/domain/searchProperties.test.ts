import fc from 'fast-check';

import { speciesList } from '@/data/catalog';
import { normaliseText } from '@/domain/searchText';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { getHighlight, getIds, getNames, searchCatalog } from '../support/search';

const catalogName = fc.constantFrom(...speciesList.flatMap(getNames));
const nameFragment = fc
  .tuple(catalogName, fc.nat(8), fc.integer({ min: 1, max: 12 }))
  .map(([name, start, length]) => name.slice(start, start + length));
const anyQuery = fc.oneof(fc.string({ unit: 'binary', maxLength: 60 }), fc.string(), nameFragment);

test('no species appears twice', () => {
  fc.assert(
    fc.property(anyQuery, (query) => {
      const speciesIds = getIds(searchCatalog(query));
      expect(new Set(speciesIds).size).toBe(speciesIds.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every result has a non-empty highlight', () => {
  fc.assert(
    fc.property(anyQuery, (query) =>
      searchCatalog(query).every((result) => getHighlight(result) !== ''),
    ),
    PROPERTY_OPTIONS,
  );
});

test('the highlight of a literal match normalises to the query or its singular', () => {
  fc.assert(
    fc.property(nameFragment, (query) =>
      searchCatalog(query)
        .filter(({ kind }) => kind !== 'fuzzy')
        .every((result) =>
          ['', 's'].some(
            (suffix) =>
              normaliseText(getHighlight(result)).text + suffix === normaliseText(query).text,
          ),
        ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('letter case does not change the results', () => {
  fc.assert(
    fc.property(nameFragment, (query) => {
      expect(searchCatalog(query.toUpperCase())).toEqual(searchCatalog(query));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a Latin name with one wrong letter finds its species first', () => {
  fc.assert(
    fc.property(fc.constantFrom(...speciesList), fc.nat(), ({ id, latin }, position) => {
      const index = position % latin.length;
      expect(searchCatalog(`${latin.slice(0, index)}q${latin.slice(index + 1)}`)[0].speciesId).toBe(
        id,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
