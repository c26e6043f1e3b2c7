import {
  createLengthMeasurement,
  createWeightMeasurement,
  formatDepthBand,
  formatDepthBandInFeet,
  formatMonthRange,
} from '@/domain/format';

test.each([
  [{ minM: 0, maxM: 20 }, '0–20 m'],
  [{ minM: 1000, maxM: 2992 }, '1,000–2,992 m'],
  [{ minM: 0, maxM: 0 }, '0 m'],
  [null, 'Not well documented'],
])('the band %j reads "%s"', (band, expectedText) => {
  expect(formatDepthBand(band)).toBe(expectedText);
});

test('a band in feet has three significant digits', () => {
  expect(formatDepthBandInFeet({ minM: 0, maxM: 1200 })).toBe('0–3,940 ft');
});

test.each([
  [1.5, { value: '1.5', unit: 'm', imperial: '4.9 ft' }],
  [27, { value: '27', unit: 'm', imperial: '89 ft' }],
])('a length of %d m', (lengthM, expected) => {
  expect(createLengthMeasurement(lengthM)).toEqual(expected);
});

test.each([
  [55, { value: '55', unit: 'kg', imperial: '121 lb' }],
  [1000, { value: '1', unit: 'tonne', imperial: '2,200 lb' }],
  [150_000, { value: '150', unit: 'tonnes', imperial: '331,000 lb' }],
])('a weight of %d kg', (weightKg, expected) => {
  expect(createWeightMeasurement(weightKg)).toEqual(expected);
});

test.each([
  [6, 8, 'Jun–Aug'],
  [12, 3, 'Dec–Mar'],
  [7, 7, 'Jul'],
  [1, 12, 'All year'],
])('months %d to %d read "%s"', (from, to, expectedText) => {
  expect(formatMonthRange({ from, to })).toBe(expectedText);
});
