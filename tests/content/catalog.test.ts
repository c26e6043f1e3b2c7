import { families, getSpecies, speciesList } from '@/data/catalog';
import catalog from '@/data/catalog.json';
import guide from '@/data/generated/guide.json';
import { regions } from '@/data/guide';
import { filterSpecies } from '@/domain/filter';

import { createCatalog, createGuide } from '../../scripts/content/createCatalog';
import { readContent } from '../../scripts/content/readContent';

const getFamilyMemberIds = (familyId) =>
  filterSpecies(speciesList, [familyId], null).map(({ id }) => id);

test('catalog.json is current; otherwise run "npm run build:content -- catalog"', () => {
  expect(catalog).toEqual(createCatalog(readContent()));
});

test('guide.json is current; otherwise run "npm run build:content -- catalog"', () => {
  expect(guide).toEqual(createGuide(readContent()));
});

test('the ten families have the expected 48 members', () => {
  expect(families.map(({ id }) => getFamilyMemberIds(id).length)).toEqual([
    8, 4, 1, 1, 1, 2, 6, 17, 4, 4,
  ]);
});

test('every region has a species', () => {
  expect(regions.filter(({ id }) => filterSpecies(speciesList, [], id).length === 0)).toEqual([]);
});

test('every species has a region', () => {
  expect(speciesList.filter((species) => species.regions.length === 0)).toEqual([]);
});

test.each([
  [['blue-whale', 'fin-whale', 'sei-whale', 'brydes-whale', 'omuras-whale']],
  [['common-minke-whale', 'antarctic-minke-whale']],
  [getFamilyMemberIds('right-whales')],
  [getFamilyMemberIds('beaked-whales')],
  [
    [
      'long-finned-pilot-whale',
      'short-finned-pilot-whale',
      'false-killer-whale',
      'melon-headed-whale',
    ],
  ],
  [['common-dolphin', 'striped-dolphin', 'spinner-dolphin']],
  [['dusky-dolphin', 'pacific-white-sided-dolphin', 'white-beaked-dolphin']],
  [getFamilyMemberIds('porpoises')],
  [getFamilyMemberIds('river-dolphins')],
])('each of %j lists the others as similar', (groupIds) => {
  for (const speciesId of groupIds) {
    expect(getSpecies(speciesId).similarSpeciesIds).toEqual(
      expect.arrayContaining(groupIds.filter((id) => id !== speciesId)),
    );
  }
});
