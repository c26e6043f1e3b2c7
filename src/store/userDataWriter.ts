import type { KeyValueStorage } from '@/services/types';
import type { UserData, UserDataKey } from '@/types/userData';

import { encodeValue, STORAGE_KEYS } from './storedFormat';

export interface UserDataWriter {
  /**
   * Writes `changedKeys` and each key whose last write was rejected.
   * Resolves to true when no key remains unsaved. Never rejects.
   */
  writeKeys(changedKeys: UserDataKey[]): Promise<boolean>;
}

async function writeBackup(
  storage: KeyValueStorage,
  storageKey: string,
  text: string,
): Promise<void> {
  let backupIndex = 1;
  while ((await storage.getItem(`${storageKey}.backup.${backupIndex}`)) !== null) {
    backupIndex += 1;
  }
  await storage.setItem(`${storageKey}.backup.${backupIndex}`, text);
}

/** A key in `invalidTextByKey` is overwritten only after its text is saved under a backup key. */
export function createUserDataWriter(
  storage: KeyValueStorage,
  getUserData: () => UserData,
  invalidTextByKey: ReadonlyMap<UserDataKey, string>,
): UserDataWriter {
  const pendingBackups = new Map(invalidTextByKey);
  const unsavedKeys = new Set<UserDataKey>();
  let lastWrite = Promise.resolve(true);

  async function writeKey(key: UserDataKey): Promise<void> {
    const invalidText = pendingBackups.get(key);
    if (invalidText !== undefined) {
      await writeBackup(storage, STORAGE_KEYS[key], invalidText);
      pendingBackups.delete(key);
    }
    await storage.setItem(STORAGE_KEYS[key], encodeValue(getUserData()[key]));
  }

  async function flushKeys(changedKeys: UserDataKey[]): Promise<boolean> {
    for (const key of new Set([...changedKeys, ...unsavedKeys])) {
      try {
        await writeKey(key);
        unsavedKeys.delete(key);
      } catch {
        unsavedKeys.add(key);
      }
    }
    return unsavedKeys.size === 0;
  }

  return {
    writeKeys(changedKeys) {
      lastWrite = lastWrite.then(() => flushKeys(changedKeys));
      return lastWrite;
    },
  };
}
