import { getSpecies } from '@/data/catalog';
import { createDepthStops, createFeedItems, getFeedDepths } from '@/domain/feed';

import { NULL_FIELDS } from '../support/records';

const createSpecies = (id, fields) => ({ ...getSpecies('orca'), ...NULL_FIELDS, id, ...fields });

const SPECIES_LIST = [
  createSpecies('diver', { habitatDepthMinM: 800, habitatDepthMaxM: 1600, maxDiveDepthM: 2500 }),
  createSpecies('unknown', {}),
  createSpecies('shallow', { habitatDepthMinM: 0, habitatDepthMaxM: 40, maxDiveDepthM: 2000 }),
];

describe('createFeedItems', () => {
  test('orders species by depth under their zone headers, then the record dives over 2,000 m', () => {
    expect(createFeedItems(SPECIES_LIST, false).map(({ key }) => key)).toEqual([
      'summary',
      'unknown-depth',
      'sunlit',
      'shallow',
      'deep',
      'diver',
      'abyss',
      'diver-max-dive',
    ]);
  });

  test('expanding puts the species with no depth first', () => {
    expect(createFeedItems(SPECIES_LIST, true)[2].key).toBe('unknown');
  });

  test('omits the toggle when every species has a depth', () => {
    expect(createFeedItems([SPECIES_LIST[0]], false).map(({ kind }) => kind)).not.toContain(
      'unknownDepthToggle',
    );
  });
});

describe('getFeedDepths', () => {
  const items = [10, 30, 2500].map((depthM, index) => ({ key: String(index), depthM }));
  const stops = createDepthStops(items, new Map(items.map(({ key }) => [key, 200])));

  test.each([
    [-80, 10],
    [100, 10],
    [200, 30],
    [5000, 2500],
  ])('at offset %d the depth is %d m', (scrollY, expectedDepthM) => {
    expect(getFeedDepths(stops, scrollY).depthM).toBe(expectedDepthM);
  });

  test('the water depth has no jump where the first visible card changes', () => {
    expect(getFeedDepths(stops, 151.99).waterDepthM).toBeCloseTo(
      getFeedDepths(stops, 152).waterDepthM,
    );
  });

  test('before any item is measured, the depth is that of the first', () => {
    expect(getFeedDepths(createDepthStops(items, new Map()), 0).depthM).toBe(10);
  });
});
