import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useIsLit, useUserData } from '@/hooks/useUserData';
import type { Species } from '@/types/species';

/** Records a Sighting on mount unless the species is lit. Returns whether this mount lit it. */
export function useSighting(species: Species): boolean {
  const { haptics } = useServices();
  const recordSighting = useUserData((state) => state.recordSighting);
  const isLit = useIsLit(species.id);
  const [isNewSighting] = useState(!isLit);

  useEffect(() => {
    if (isNewSighting) {
      recordSighting(species.id);
      haptics.playImpact();
      AccessibilityInfo.announceForAccessibility(`${species.nameEn}: star lit`);
    }
  }, [isNewSighting, species, recordSighting, haptics]);

  return isNewSighting;
}
