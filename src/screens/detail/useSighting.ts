import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useUserDataStore } from '@/hooks/useUserData';
import { selectIsLit } from '@/store/userDataStore';
import type { Species } from '@/types/species';

/** Records a Sighting on mount unless the species is lit. Returns whether this mount lit it. */
export function useSighting(species: Species): boolean {
  const { haptics } = useServices();
  const store = useUserDataStore();
  // Read once instead of subscribed to, so that recording does not render the caller again.
  const [isNewSighting] = useState(() => !selectIsLit(store.getState(), species.id));

  useEffect(() => {
    if (isNewSighting) {
      store.getState().recordSighting(species.id);
      haptics.playImpact();
      AccessibilityInfo.announceForAccessibility(`${species.nameEn}: star lit`);
    }
  }, [isNewSighting, species, store, haptics]);

  return isNewSighting;
}
