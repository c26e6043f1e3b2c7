import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * The state of a modal panel, or null while it is closed. The panel closes when its screen loses
 * focus, because it would cover the Detail that a notification tap opens.
 */
export function usePanelState<State>(): [State | null, (state: State | null) => void] {
  const [state, setState] = useState<State | null>(null);
  useFocusEffect(useCallback(() => () => setState(null), []));
  return [state, setState];
}
