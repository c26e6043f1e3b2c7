import fc from 'fast-check';

import { STORAGE_KEYS } from '@/store/storedFormat';
import { createUserDataStore } from '@/store/userDataStore';

import { createFakeStorage } from '../../dev/fakes/storage';
import storedFormatV1 from '../fixtures/storedFormatV1.json';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const clock = { getCurrentDate: () => new Date('2027-02-01T00:00:00Z') };
const VALID_SIGHTING = { speciesId: 'orca', litAt: '2027-01-10T08:00:00.000Z' };

async function loadStore(storage) {
  const store = createUserDataStore({ storage, clock });
  await store.getState().loadUserData();
  return store;
}

async function loadState(items) {
  return (await loadStore(createFakeStorage(items))).getState();
}

const encodeSightings = (data, version = 1) => ({
  [STORAGE_KEYS.sightings]: JSON.stringify({ version, data }),
});
const pickUserData = ({ sightings, favourites, settings }) => ({ sightings, favourites, settings });

test('format version 1 opens whole', async () => {
  const state = await loadState(storedFormatV1);
  expect(pickUserData(state)).toEqual({
    sightings: [
      { speciesId: 'sperm-whale', litAt: '2027-01-10T08:05:00.000Z' },
      { speciesId: 'orca', litAt: '2027-01-10T08:07:30.000Z' },
    ],
    favourites: [{ speciesId: 'orca', starredAt: '2027-01-10T08:08:00.000Z' }],
    settings: JSON.parse(storedFormatV1['cetus.settings']).data,
  });
  expect(state.notices).toEqual([]);
});

test('a species is sighted once, and keeps its first timestamp', async () => {
  const store = await loadStore(createFakeStorage(encodeSightings([VALID_SIGHTING])));
  store.getState().recordSighting('orca');
  expect(store.getState().sightings).toEqual([VALID_SIGHTING]);
});

test('an unknown species id stays in storage after a write', async () => {
  const storage = createFakeStorage(
    encodeSightings([{ ...VALID_SIGHTING, speciesId: 'dwarf-sperm-whale' }]),
  );
  const store = await loadStore(storage);
  store.getState().recordSighting('orca');
  await store.getState().retryUnsavedKeys();
  expect(storage.items.get(STORAGE_KEYS.sightings)).toContain('dwarf-sperm-whale');
});

test('a newer format version is left untouched', async () => {
  const items = { ...encodeSightings([], 2), [STORAGE_KEYS.settings]: 'invalid' };
  const storage = createFakeStorage(items);
  const store = await loadStore(storage);
  store.getState().recordSighting('orca');
  await store.getState().retryUnsavedKeys();
  expect(store.getState().status).toBe('newerFormat');
  expect(Object.fromEntries(storage.items)).toEqual(items);
});

describe('invalid values', () => {
  test('truncated settings leave sightings and favourites whole', async () => {
    const state = await loadState({
      ...storedFormatV1,
      [STORAGE_KEYS.settings]: '{"version":1,"data":{"dai',
    });
    expect([state.sightings.length, state.favourites.length]).toEqual([2, 1]);
  });

  test.each([
    null,
    7,
    { speciesId: 7, litAt: VALID_SIGHTING.litAt },
    { speciesId: 'beluga', litAt: 'never' },
    VALID_SIGHTING,
  ])('the extra entry %j is skipped and the valid one loads', async (entry) => {
    expect((await loadState(encodeSightings([VALID_SIGHTING, entry]))).sightings).toEqual([
      VALID_SIGHTING,
    ]);
  });

  test('an invalid setting takes its default and the others load', async () => {
    const { settings } = await loadState({
      [STORAGE_KEYS.settings]: storedFormatV1['cetus.settings'].replace('07:30', '25:99'),
    });
    expect(settings).toMatchObject({ dailyTime: '08:00', dailyEnabled: true, introSeen: true });
  });

  test('the raw text goes to a new backup key', async () => {
    const storage = createFakeStorage({
      'cetus.sightings': '[{"spec',
      'cetus.sightings.backup.1': 'older',
    });
    await loadStore(storage);
    expect(Object.fromEntries(storage.items)).toMatchObject({
      'cetus.sightings.backup.1': 'older',
      'cetus.sightings.backup.2': '[{"spec',
    });
  });

  test('the value is not overwritten when its backup is rejected', async () => {
    const storage = createFakeStorage({ 'cetus.sightings': '[{"spec' });
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('write rejected'));
    await loadStore(storage);
    expect(storage.items.get('cetus.sightings')).toBe('[{"spec');
  });

  test('any text loads without a failure', async () => {
    const property = fc.asyncProperty(
      fc.oneof(
        fc.string(),
        fc.jsonValue().map((data) => JSON.stringify({ version: 1, data })),
      ),
      async (text) => {
        const state = await loadState(
          Object.fromEntries(Object.values(STORAGE_KEYS).map((key) => [key, text])),
        );
        expect(state.status).toBe('loaded');
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('rejected writes', () => {
  test('the next change also writes the unsaved key', async () => {
    const storage = createFakeStorage();
    const store = await loadStore(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('write rejected'));
    store.getState().recordSighting('orca');
    store.getState().toggleFavourite('beluga');
    await new Promise(setImmediate);
    expect(storage.items.get(STORAGE_KEYS.sightings)).toContain('orca');
  });

  test('under random rejections and delays, one successful retry makes storage equal memory', async () => {
    const speciesIds = fc.constantFrom('orca', 'beluga', 'baiji');
    const changes = fc.oneof(
      fc.tuple(fc.constantFrom('recordSighting', 'toggleFavourite'), speciesIds),
      fc.tuple(fc.constantFrom('clearSightings', 'clearFavourites')),
      fc.tuple(fc.constant('updateSettings'), fc.record({ introSeen: fc.boolean() })),
    );
    const property = fc.asyncProperty(
      fc.scheduler(),
      fc.array(changes),
      fc.array(fc.boolean()),
      async (scheduler, changeList, rejections) => {
        const storage = createFakeStorage();
        const pendingRejections = [...rejections];
        const store = await loadStore({
          ...storage,
          async setItem(key, value) {
            await scheduler.schedule(Promise.resolve());
            if (pendingRejections.pop()) {
              throw new Error('write rejected');
            }
            await storage.setItem(key, value);
          },
        });
        for (const [action, argument] of changeList) {
          store.getState()[action](argument);
          await scheduler.waitFor(Promise.resolve());
        }
        await scheduler.waitFor(store.getState().retryUnsavedKeys());
        pendingRejections.length = 0;
        await scheduler.waitFor(store.getState().retryUnsavedKeys());
        expect(pickUserData((await loadStore(storage)).getState())).toEqual(
          pickUserData(store.getState()),
        );
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
