import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { getSpecies } from '@/data/catalog';
import type { DailySpeciesState, DailySpeciesStore } from '@/store/dailySpeciesStore';
import type { Species } from '@/types/species';

export const DailySpeciesContext = createContext<DailySpeciesStore | null>(null);

export function useDailySpeciesState<Selection>(
  selector: (state: DailySpeciesState) => Selection,
): Selection {
  const store = use(DailySpeciesContext);
  if (!store) {
    throw new Error('useDailySpeciesState was called outside DailySpeciesContext');
  }
  return useStore(store, selector);
}

/** Today's pick. It changes at local midnight, and not when its species is lit. */
export function useDailySpecies(): Species {
  return getSpecies(useDailySpeciesState((state) => state.pick.speciesId));
}
