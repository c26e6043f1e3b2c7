import { useCallback, useEffect, useState } from 'react';
import { useAnimatedScrollHandler, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { createDepthStops, type DepthStop, type FeedItem, getFeedDepths } from '@/domain/feed';

/** Derives the depth from the scroll offset and the measured item heights, on the UI thread. */
export function useFeedDepth(items: readonly FeedItem[]) {
  const [heightsByKey] = useState(() => new Map<string, number>());
  const stops = useSharedValue<DepthStop[]>(createDepthStops(items, heightsByKey));
  const scrollY = useSharedValue(0);

  useEffect(() => stops.set(createDepthStops(items, heightsByKey)), [stops, items, heightsByKey]);

  // The empty state replaces the list, and a new list starts at the top without a scroll event.
  useEffect(() => {
    if (items.length === 0) {
      scrollY.set(0);
    }
  }, [items, scrollY]);

  const recordItemHeight = useCallback(
    (key: string, height: number) => {
      // A hidden list reports a height of 0.
      if (height > 0 && height !== heightsByKey.get(key)) {
        heightsByKey.set(key, height);
        stops.set(createDepthStops(items, heightsByKey));
      }
    },
    [stops, items, heightsByKey],
  );

  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const depthM = useDerivedValue(() => getFeedDepths(stops.get(), scrollY.get()).depthM);
  const waterDepthM = useDerivedValue(() => getFeedDepths(stops.get(), scrollY.get()).waterDepthM);
  return { depthM, waterDepthM, handleScroll, recordItemHeight };
}
