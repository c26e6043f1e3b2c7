import type { KeyValueStorage } from '@/services/types';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  rejectsReads: boolean;
  rejectsWrites: boolean;
}

/** An in-memory storage. `onWrite` receives the items after each successful write. */
export function createFakeStorage(
  initialItems: Record<string, string> = {},
  onWrite?: (items: Map<string, string>) => void,
): FakeStorage {
  async function writeItems(key: string, applyChange: () => void): Promise<void> {
    if (storage.rejectsWrites) {
      throw new Error(`Write of "${key}" rejected: rejectsWrites is true`);
    }
    applyChange();
    onWrite?.(storage.items);
  }

  const storage: FakeStorage = {
    items: new Map(Object.entries(initialItems)),
    rejectsReads: false,
    rejectsWrites: false,
    async getItem(key) {
      if (storage.rejectsReads) {
        throw new Error(`Read of "${key}" rejected: rejectsReads is true`);
      }
      return storage.items.get(key) ?? null;
    },
    setItem: (key, value) => writeItems(key, () => storage.items.set(key, value)),
    removeItem: (key) => writeItems(key, () => storage.items.delete(key)),
  };
  return storage;
}
