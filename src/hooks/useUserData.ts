import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { findSpecies } from '@/data/catalog';
import { selectIsLit, type UserDataState, type UserDataStore } from '@/store/userDataStore';
import type { Species } from '@/types/species';
import type { Sighting } from '@/types/userData';

export const UserDataContext = createContext<UserDataStore | null>(null);

export function useUserDataStore(): UserDataStore {
  const store = use(UserDataContext);
  if (!store) {
    throw new Error('useUserDataStore was called outside UserDataContext');
  }
  return store;
}

export function useUserData<Selection>(selector: (state: UserDataState) => Selection): Selection {
  return useStore(useUserDataStore(), selector);
}

export function useIsLit(speciesId: string): boolean {
  return useUserData((state) => selectIsLit(state, speciesId));
}

export function useIsFavourite(speciesId: string): boolean {
  return useUserData((state) => state.favourites.some((entry) => entry.speciesId === speciesId));
}

/** Excludes stored ids that the catalog does not have. */
export function createLitSpeciesIds(sightings: readonly Sighting[]): ReadonlySet<string> {
  return new Set(sightings.flatMap(({ speciesId }) => findSpecies(speciesId)?.id ?? []));
}

export function useLitSpeciesIds(): ReadonlySet<string> {
  const sightings = useUserData((state) => state.sightings);
  return useMemo(() => createLitSpeciesIds(sightings), [sightings]);
}

/** Most recently starred first. Excludes stored ids that the catalog does not have. */
export function useFavouriteSpecies(): Species[] {
  const favourites = useUserData((state) => state.favourites);
  return useMemo(
    () => favourites.flatMap(({ speciesId }) => findSpecies(speciesId) ?? []).reverse(),
    [favourites],
  );
}
