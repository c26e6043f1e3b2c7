import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './useServices';

/** Handles Android's back button while the calling component is mounted on the focused screen. */
export function useBackButton(listener: () => void): void {
  const { backButton } = useServices();
  useFocusEffect(useCallback(() => backButton.addListener(listener), [backButton, listener]));
}
