import dayjs from 'dayjs';
import fc from 'fast-check';

import { speciesList } from '@/data/catalog';
import {
  getMillisecondsUntilMidnight,
  resolveDailyPick,
  selectDailySpecies,
  selectNextDeliveryId,
} from '@/domain/dailySpecies';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const ALL_IDS = speciesList.map(({ id }) => id);

const getDate = (dayIndex) => dayjs('2027-01-01').add(dayIndex, 'day').format('YYYY-MM-DD');
const selectId = (date, litIds = []) => selectDailySpecies(date, speciesList, new Set(litIds)).id;
const anyDate = fc.nat(20_000).map(getDate);

function createContext(localTime, overrides = {}) {
  return {
    now: new Date(localTime),
    speciesList,
    litSpeciesIds: new Set(),
    dailyTime: '08:00',
    scheduledSpeciesId: null,
    ...overrides,
  };
}

describe('selectDailySpecies', () => {
  test('selects an unlit species while one remains', () => {
    fc.assert(
      fc.property(
        anyDate,
        fc.subarray(ALL_IDS, { maxLength: ALL_IDS.length - 1 }),
        (date, litIds) => !litIds.includes(selectId(date, litIds)),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('is unaffected by lighting other species', () => {
    fc.assert(
      fc.property(anyDate, fc.subarray(ALL_IDS), (date, litIds) => {
        const otherIds = litIds.filter((id) => id !== selectId(date));
        expect(selectId(date, otherIds)).toBe(selectId(date));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('moves to the next species, wrapping, when the hashed one is lit', () => {
    fc.assert(
      fc.property(anyDate, (date) => {
        const nextIndex = (ALL_IDS.indexOf(selectId(date)) + 1) % ALL_IDS.length;
        expect(selectId(date, [selectId(date)])).toBe(ALL_IDS[nextIndex]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('selects the hashed species when all are lit', () => {
    fc.assert(
      fc.property(anyDate, (date) => selectId(date, ALL_IDS) === selectId(date)),
      PROPERTY_OPTIONS,
    );
  });

  test('selects each species between 60 and 140 times in 4,800 days', () => {
    const selectedIds = Array.from({ length: 4800 }, (_, dayIndex) => selectId(getDate(dayIndex)));
    const counts = ALL_IDS.map(
      (id) => selectedIds.filter((selectedId) => selectedId === id).length,
    );
    expect(counts.filter((count) => count < 60 || count > 140)).toEqual([]);
  });

  test('does not step through the catalog by a fixed amount', () => {
    const getIndex = (dayIndex) => ALL_IDS.indexOf(selectId(getDate(dayIndex)));
    const steps = Array.from(
      { length: 30 },
      (_, dayIndex) => getIndex(dayIndex + 1) - getIndex(dayIndex),
    );
    expect(new Set(steps).size).toBeGreaterThan(15);
  });

  test('throws for an empty catalog', () => {
    expect(() => selectDailySpecies('2027-01-01', [], new Set())).toThrow('speciesList is empty');
  });
});

describe('resolveDailyPick', () => {
  test("keeps today's held pick after it is lit", () => {
    const heldPick = { date: '2027-03-01', speciesId: 'orca' };
    const context = createContext('2027-03-01T23:59', { litSpeciesIds: new Set(['orca']) });
    expect(resolveDailyPick(heldPick, context)).toEqual(heldPick);
  });

  test("replaces yesterday's pick", () => {
    const pick = resolveDailyPick(
      { date: '2027-02-28', speciesId: 'orca' },
      createContext('2027-03-01T00:00'),
    );
    expect(pick).toEqual({ date: '2027-03-01', speciesId: selectId('2027-03-01') });
  });

  test('adopts the scheduled species from the delivery time', () => {
    const context = createContext('2027-03-01T08:00', { scheduledSpeciesId: 'orca' });
    expect(resolveDailyPick(null, context).speciesId).toBe('orca');
  });

  test('ignores the scheduled species before the delivery time', () => {
    const context = createContext('2027-03-01T07:59', { scheduledSpeciesId: 'orca' });
    expect(resolveDailyPick(null, context).speciesId).toBe(selectId('2027-03-01'));
  });

  test('skips ids that the catalog does not have', () => {
    const context = createContext('2027-03-01T09:00', { scheduledSpeciesId: 'unknown' });
    expect(resolveDailyPick({ date: '2027-03-01', speciesId: 'unknown' }, context).speciesId).toBe(
      selectId('2027-03-01'),
    );
  });
});

describe('selectNextDeliveryId', () => {
  const todaysPick = { date: '2027-12-31', speciesId: 'orca' };

  test("is today's pick before the delivery time", () => {
    expect(selectNextDeliveryId(todaysPick, createContext('2027-12-31T07:59'))).toBe('orca');
  });

  test("is tomorrow's pick from the delivery time", () => {
    expect(selectNextDeliveryId(todaysPick, createContext('2027-12-31T08:00'))).toBe(
      selectId('2028-01-01'),
    );
  });
});

test('getMillisecondsUntilMidnight is a whole day at midnight', () => {
  expect(getMillisecondsUntilMidnight(new Date('2027-01-10T00:00'))).toBe(24 * 60 * 60 * 1000);
});
