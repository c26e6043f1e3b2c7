import { subscribeToNotificationTaps } from '@/store/notificationTaps';
import { createUserDataStore } from '@/store/userDataStore';

import { createFakeNotificationScheduler } from '../../dev/fakes/notificationScheduler';
import { createFakeStorage } from '../../dev/fakes/storage';

const MONDAY_TAP = { deliveryId: 'monday', speciesId: 'orca' };
const TUESDAY_TAP = { deliveryId: 'tuesday', speciesId: 'orca' };

/** Starts a process on `storage`, emits `taps` and returns the ids that were opened. */
async function emitTaps(storage, taps) {
  const userDataStore = createUserDataStore({
    storage,
    clock: { getCurrentDate: () => new Date() },
  });
  await userDataStore.getState().loadUserData();
  const scheduler = createFakeNotificationScheduler();
  const openedIds = [];
  subscribeToNotificationTaps(userDataStore, scheduler, (speciesId) => openedIds.push(speciesId));
  taps.forEach(scheduler.emitTap);
  await userDataStore.getState().retryUnsavedKeys();
  return openedIds;
}

test('each delivery of the same species opens it', async () => {
  expect(await emitTaps(createFakeStorage(), [MONDAY_TAP, TUESDAY_TAP])).toEqual(['orca', 'orca']);
});

test('a tap replayed in a later process opens nothing', async () => {
  const storage = createFakeStorage();
  await emitTaps(storage, [MONDAY_TAP]);
  expect(await emitTaps(storage, [MONDAY_TAP])).toEqual([]);
});

test('a launch tap replayed after a newer tap opens nothing', async () => {
  const storage = createFakeStorage();
  await emitTaps(storage, [MONDAY_TAP, TUESDAY_TAP]);
  expect(await emitTaps(storage, [MONDAY_TAP])).toEqual([]);
});

test('a tap for a species that the catalog does not have opens nothing', async () => {
  expect(
    await emitTaps(createFakeStorage(), [{ deliveryId: 'monday', speciesId: 'unknown' }]),
  ).toEqual([]);
});

test('only the latest 31 deliveries are stored', async () => {
  const storage = createFakeStorage();
  const taps = Array.from({ length: 40 }, (_, index) => ({
    deliveryId: String(index),
    speciesId: 'orca',
  }));
  await emitTaps(storage, taps);
  const { handledDeliveryIds } = JSON.parse(storage.items.get('cetus.settings')).data;
  expect(handledDeliveryIds).toEqual(taps.slice(9).map(({ deliveryId }) => deliveryId));
});
