import {
  getMapX,
  getStarRadius,
  getUnknownDepthMapY,
  UNKNOWN_BAND_MAP_Y,
} from '@/domain/mapPosition';

const LENGTH_RANGE = { minM: 2, maxM: 32 };

test.each([
  [2, 0],
  [8, 0.5],
  [32, 1],
])('a length of %d m is at mapX %d on the log scale', (lengthM, expectedMapX) => {
  expect(getMapX(lengthM, LENGTH_RANGE)).toBeCloseTo(expectedMapX);
});

test.each([
  [2, 4],
  [17, 10],
  [32, 16],
  [null, 6],
])('a length of %s gives a radius of %d', (lengthM, expectedRadius) => {
  expect(getStarRadius(lengthM, LENGTH_RANGE)).toBe(expectedRadius);
});

test('the first row of unknown depth is inside the band', () => {
  expect(getUnknownDepthMapY(0)).toBeGreaterThan(UNKNOWN_BAND_MAP_Y);
});

test('consecutive species of unknown depth are in different rows', () => {
  expect(getUnknownDepthMapY(1)).toBeGreaterThan(getUnknownDepthMapY(0));
});
