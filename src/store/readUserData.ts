import type { KeyValueStorage } from '@/services/types';
import type { UserData, UserDataKey } from '@/types/userData';

import { decodeValue, EMPTY_USER_DATA, NewerFormatError, STORAGE_KEYS } from './storedFormat';

export type ReadFailure = 'readRejected' | 'newerFormat';

type ReadResult =
  | { status: 'loaded'; userData: UserData; invalidTextByKey: Map<UserDataKey, string> }
  | { status: ReadFailure };

export async function readUserData(storage: KeyValueStorage): Promise<ReadResult> {
  const invalidTextByKey = new Map<UserDataKey, string>();

  async function readValue<Key extends UserDataKey>(key: Key): Promise<UserData[Key]> {
    const text = await storage.getItem(STORAGE_KEYS[key]);
    if (text === null) {
      return EMPTY_USER_DATA[key];
    }
    const { value, isIntact } = decodeValue(key, text);
    if (!isIntact) {
      invalidTextByKey.set(key, text);
    }
    return value;
  }

  try {
    const [sightings, favourites, settings] = await Promise.all([
      readValue('sightings'),
      readValue('favourites'),
      readValue('settings'),
    ]);
    return { status: 'loaded', userData: { sightings, favourites, settings }, invalidTextByKey };
  } catch (error) {
    return { status: error instanceof NewerFormatError ? 'newerFormat' : 'readRejected' };
  }
}
