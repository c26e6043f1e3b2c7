import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/types/geometry';

/** The last non-empty size of a view, or null before its first layout. A hidden view reports 0. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize((previous) =>
        previous?.width === width && previous.height === height ? previous : { width, height },
      );
    }
  }, []);
  return [size, handleLayout];
}
