import { memo, useMemo } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { SlidingText } from '@/components/SlidingText';
import type { FeedItem } from '@/domain/feed';
import { formatDepth } from '@/domain/format';
import { spacing, typography } from '@/theme';

const { style, maxScale } = typography.display;

/** Holds a line at the largest text scale, and the descender of a comma. */
export const READOUT_HEIGHT = Math.ceil(style.lineHeight * maxScale) + spacing.xs;

interface DepthReadoutProps {
  items: readonly FeedItem[];
  depthM: DerivedValue<number | null>;
}

/** The depth of the first visible card. It follows the scroll while React is busy with new rows. */
export const DepthReadout = memo(function DepthReadout({ items, depthM }: DepthReadoutProps) {
  const rowDepthsM = useMemo(
    () => [...new Set([null, ...items.map((item) => item.depthM)])],
    [items],
  );
  // After a filter change, `depthM` is briefly that of a card which is no longer in `items`.
  const rowIndex = useDerivedValue(() => Math.max(0, rowDepthsM.indexOf(depthM.get())));
  return (
    <SlidingText
      testID="feed-depth"
      variant="display"
      rows={rowDepthsM.map((rowDepthM) => (rowDepthM === null ? '—' : formatDepth(rowDepthM)))}
      rowIndex={rowIndex}
      rowHeight={READOUT_HEIGHT}
    />
  );
});
