import { speciesList } from '@/data/catalog';
import type { Services } from '@/services/types';
import { STORAGE_KEYS } from '@/store/storedFormat';

import { createFakeServices } from './fakes/services';
import { createFakeStorage } from './fakes/storage';
import { createStoredItems } from './fakes/storedItems';

const LOCAL_STORAGE_KEY = 'cetus-preview';

/** Coprime with the species count, so that stepping by it visits every species across all families. */
const SAMPLE_STEP = 11;

function sampleSpeciesIds(count: number): string[] {
  return Array.from({ length: count }).flatMap(
    (_, index) => speciesList[(index * SAMPLE_STEP) % speciesList.length]?.id ?? [],
  );
}

function createInitialItems(parameters: URLSearchParams): Record<string, string> {
  if (!parameters.has('lit')) {
    return JSON.parse(localStorage.getItem(LOCAL_STORAGE_KEY) ?? '{}') as Record<string, string>;
  }
  const items = createStoredItems({
    litSpeciesIds: sampleSpeciesIds(Number(parameters.get('lit'))),
    favouriteSpeciesIds: sampleSpeciesIds(Number(parameters.get('starred'))),
  });
  return parameters.has('invalidData')
    ? { ...items, [STORAGE_KEYS.favourites]: '{"version":1,"da' }
    : items;
}

/** Fake services in the state that the URL `parameters` select. docs/architecture.md lists them. */
export function createPreviewServices(parameters: URLSearchParams): Services {
  const storage = createFakeStorage(createInitialItems(parameters), (items) =>
    localStorage.setItem(LOCAL_STORAGE_KEY, JSON.stringify(Object.fromEntries(items))),
  );
  storage.rejectsReads = parameters.has('rejectReads');
  storage.rejectsWrites = parameters.has('rejectWrites');
  const services = createFakeServices(storage);
  const { notificationScheduler } = services;
  notificationScheduler.permission = parameters.has('denyNotifications') ? 'denied' : 'granted';
  notificationScheduler.rejectsScheduling = parameters.has('rejectScheduling');
  notificationScheduler.rejectsCancellation = parameters.has('rejectCancellation');
  const tappedSpeciesId = parameters.get('notificationTap');
  if (tappedSpeciesId !== null) {
    notificationScheduler.emitTap({ deliveryId: String(Date.now()), speciesId: tappedSpeciesId });
  }
  return services;
}
