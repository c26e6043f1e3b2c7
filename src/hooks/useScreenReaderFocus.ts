import { type RefObject, useCallback, useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from './useServices';

/** Returns a ref for an accessible view, and a function that moves the screen reader to it. */
export function useScreenReaderFocus(): [RefObject<View | null>, () => void] {
  const { screenReader } = useServices();
  const ref = useRef<View>(null);
  const setFocus = useCallback(() => {
    if (ref.current) {
      screenReader.setFocus(ref.current);
    }
  }, [screenReader]);
  return [ref, setFocus];
}
