import { getCombinedBand, getDepthZone, getMapDepthM, selectMagnifiedDepthM } from '@/domain/depth';

import { NULL_FIELDS } from '../support/records';

const createHabitat = (habitatDepthMinM, habitatDepthMaxM) => ({
  ...NULL_FIELDS,
  habitatDepthMinM,
  habitatDepthMaxM,
});

test.each([
  [0, 'sunlit'],
  [200, 'sunlit'],
  [200.5, 'twilight'],
  [1000, 'twilight'],
  [2000, 'deep'],
  [2001, 'abyss'],
])('%d m is in the %s zone', (depthM, expectedZoneId) => {
  expect(getDepthZone(depthM).id).toBe(expectedZoneId);
});

describe('getMapDepthM', () => {
  const forageBand = { forageDepthMinM: 100, forageDepthMaxM: 300 };

  test('is the midpoint of the habitat band', () => {
    expect(getMapDepthM({ ...createHabitat(0, 300), ...forageBand })).toBe(150);
  });

  test('falls back to the foraging band', () => {
    expect(getMapDepthM({ ...NULL_FIELDS, ...forageBand })).toBe(200);
  });

  test('is null without either band', () => {
    expect(getMapDepthM(NULL_FIELDS)).toBeNull();
  });
});

describe('getCombinedBand', () => {
  test('spans the known bands', () => {
    expect(
      getCombinedBand([createHabitat(300, 900), NULL_FIELDS, createHabitat(500, 1500)]),
    ).toEqual({ minM: 300, maxM: 1500 });
  });

  test('is null when no band is known', () => {
    expect(getCombinedBand([NULL_FIELDS])).toBeNull();
  });
});

test.each([
  [20, 50],
  [300, 400],
  [1200, null],
])('a band down to %d m is magnified to %s', (maxM, expectedDepthM) => {
  expect(selectMagnifiedDepthM({ minM: 0, maxM })).toBe(expectedDepthM);
});
