import { speciesList } from '@/data/catalog';
import { selectDailySpecies } from '@/domain/dailySpecies';
import { createDailySpeciesStore } from '@/store/dailySpeciesStore';
import { createUserDataStore } from '@/store/userDataStore';

import { createFakeNotificationScheduler } from '../../dev/fakes/notificationScheduler';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createStoredItems } from '../../dev/fakes/storedItems';

/** The storage and the scheduler, which outlive a launch, and the stores of the latest launch. */
export const device = {};

export const selectId = (date, litIds = []) =>
  selectDailySpecies(date, speciesList, new Set(litIds)).id;
export const getPickId = () => device.dailyStore.getState().pick.speciesId;
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export function resetDevice() {
  device.storage = createFakeStorage(createStoredItems());
  device.scheduler = createFakeNotificationScheduler();
}

export async function launchApp(localTime) {
  device.stopUpdates?.();
  jest.setSystemTime(new Date(localTime));
  const services = {
    storage: device.storage,
    notificationScheduler: device.scheduler,
    clock: { getCurrentDate: () => new Date() },
    appLifecycle: {
      addListener(_event, listener) {
        device.foregroundListener = listener;
        return () => (device.foregroundListener = null);
      },
    },
  };
  device.userDataStore = createUserDataStore(services);
  await device.userDataStore.getState().loadUserData();
  device.dailyStore = createDailySpeciesStore(device.userDataStore, services);
  device.stopUpdates = device.dailyStore.getState().startUpdates();
  await flushPromises();
}

export async function foregroundApp(localTime) {
  jest.setSystemTime(new Date(localTime));
  await device.foregroundListener();
}

export async function setEnabled(isEnabled) {
  await device.dailyStore.getState().setNotificationEnabled(isEnabled);
  await flushPromises();
}

export async function launchAndEnable(localTime) {
  await launchApp(localTime);
  await setEnabled(true);
}

export async function recordSighting(speciesId) {
  device.userDataStore.getState().recordSighting(speciesId);
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
});

afterEach(() => jest.clearAllTimers());
