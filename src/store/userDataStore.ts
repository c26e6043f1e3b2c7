import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/types';
import type { Settings, UserData, UserDataKey } from '@/types/userData';

import { type ReadFailure, readUserData } from './readUserData';
import { EMPTY_USER_DATA } from './storedFormat';
import { createUserDataWriter, type UserDataWriter } from './userDataWriter';

/** Each occurrence is a new object, so that a repeated failure is announced again. */
export interface Notice {
  kind: 'writeRejected' | 'invalidData';
}

export interface UserDataState extends UserData {
  status: 'loading' | 'loaded' | ReadFailure;
  /** Oldest first, at most one of each kind. */
  notices: Notice[];
  loadUserData(): Promise<void>;
  recordSighting(speciesId: string): void;
  clearSightings(): void;
  toggleFavourite(speciesId: string): void;
  clearFavourites(): void;
  updateSettings(changes: Partial<Settings>): void;
  retryUnsavedKeys(): Promise<void>;
  dismissNotice(kind: Notice['kind']): void;
}

export type UserDataStore = StoreApi<UserDataState>;

export function selectIsLit({ sightings }: UserData, speciesId: string): boolean {
  return sightings.some((sighting) => sighting.speciesId === speciesId);
}

export function createUserDataStore({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): UserDataStore {
  // Null until a read succeeds, so that an unread key is never overwritten.
  let writer: UserDataWriter | null = null;

  return createStore<UserDataState>((set, get) => {
    function showNotice(kind: Notice['kind']): void {
      set({ notices: [...get().notices.filter((notice) => notice.kind !== kind), { kind }] });
    }

    async function saveKeys(keys: UserDataKey[]): Promise<void> {
      if (!writer) {
        return;
      }
      if (await writer.writeKeys(keys)) {
        get().dismissNotice('writeRejected');
      } else {
        showNotice('writeRejected');
      }
    }

    function setValue<Key extends UserDataKey>(key: Key, value: UserData[Key]): void {
      set({ [key]: value });
      void saveKeys([key]);
    }

    return {
      ...EMPTY_USER_DATA,
      status: 'loading',
      notices: [],

      async loadUserData() {
        const result = await readUserData(storage);
        if (writer) {
          // A concurrent call finished first, and the state may have changed since.
          return;
        }
        if (result.status !== 'loaded') {
          set({ status: result.status });
          return;
        }
        writer = createUserDataWriter(storage, get, result.invalidTextByKey);
        set({ ...result.userData, status: 'loaded' });
        if (result.invalidTextByKey.size > 0) {
          showNotice('invalidData');
          await saveKeys([...result.invalidTextByKey.keys()]);
        }
      },

      recordSighting(speciesId) {
        if (!selectIsLit(get(), speciesId)) {
          setValue('sightings', [
            ...get().sightings,
            { speciesId, litAt: clock.getCurrentDate().toISOString() },
          ]);
        }
      },

      clearSightings: () => setValue('sightings', []),

      toggleFavourite(speciesId) {
        const { favourites } = get();
        const otherFavourites = favourites.filter((favourite) => favourite.speciesId !== speciesId);
        const wasFavourite = otherFavourites.length < favourites.length;
        const starredAt = clock.getCurrentDate().toISOString();
        setValue(
          'favourites',
          wasFavourite ? otherFavourites : [...favourites, { speciesId, starredAt }],
        );
      },

      clearFavourites: () => setValue('favourites', []),

      updateSettings: (changes) => setValue('settings', { ...get().settings, ...changes }),

      retryUnsavedKeys: () => saveKeys([]),

      dismissNotice(kind) {
        const { notices } = get();
        if (notices.some((notice) => notice.kind === kind)) {
          set({ notices: notices.filter((notice) => notice.kind !== kind) });
        }
      },
    };
  });
}
