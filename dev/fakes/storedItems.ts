import { EMPTY_USER_DATA, encodeValue, STORAGE_KEYS } from '@/store/storedFormat';
import type { Settings } from '@/types/userData';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

interface StoredItemsOptions {
  litSpeciesIds?: string[];
  favouriteSpeciesIds?: string[];
  settings?: Partial<Settings>;
}

/** The storage items of a user who has seen the intro. */
export function createStoredItems({
  litSpeciesIds = [],
  favouriteSpeciesIds = [],
  settings,
}: StoredItemsOptions = {}): Record<string, string> {
  return {
    [STORAGE_KEYS.sightings]: encodeValue(
      litSpeciesIds.map((speciesId) => ({ speciesId, litAt: TIMESTAMP })),
    ),
    [STORAGE_KEYS.favourites]: encodeValue(
      favouriteSpeciesIds.map((speciesId) => ({ speciesId, starredAt: TIMESTAMP })),
    ),
    [STORAGE_KEYS.settings]: encodeValue({
      ...EMPTY_USER_DATA.settings,
      introSeen: true,
      ...settings,
    }),
  };
}
