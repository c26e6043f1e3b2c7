import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { createLitSpeciesIds, useUserDataStore } from '@/hooks/useUserData';

/**
 * The lit species as of the last time that the map gained focus. Only other screens change them,
 * so lighting a star renders nothing else on the covered map.
 */
export function useMapLitSpeciesIds(): ReadonlySet<string> {
  const store = useUserDataStore();
  const [sightings, setSightings] = useState(store.getState().sightings);
  useFocusEffect(useCallback(() => setSightings(store.getState().sightings), [store]));
  return useMemo(() => createLitSpeciesIds(sightings), [sightings]);
}
