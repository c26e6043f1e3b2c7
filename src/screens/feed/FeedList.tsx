import { useScrollToTop } from '@react-navigation/native';
import { memo, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import Animated, { type ScrollHandlerProcessed, useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { FeedItem } from '@/domain/feed';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme';

/** No card is shorter. The footer fills the rest of the list, so the last card can reach the top. */
const MIN_CARD_HEIGHT = 200;

/**
 * Rows are mounted up to 20 screens either way, which is the whole list on most phones. With fewer,
 * a fling on a slow device overtakes the mounting and shows blank cards.
 */
const WINDOW_SCREEN_COUNT = 41;

interface FeedRowProps {
  item: FeedItem;
  renderContent: (item: FeedItem) => ReactNode;
  onItemHeight: (key: string, height: number) => void;
}

const FeedRow = memo(function FeedRow({ item, renderContent, onItemHeight }: FeedRowProps) {
  return (
    <View
      testID={`feed-${item.key}`}
      onLayout={(event) => onItemHeight(item.key, event.nativeEvent.layout.height)}
      style={styles.row}
    >
      {renderContent(item)}
    </View>
  );
});

interface FeedListProps extends Omit<FeedRowProps, 'item'> {
  items: FeedItem[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  onScroll: ScrollHandlerProcessed;
}

export function FeedList({
  items,
  filterKey,
  onScroll,
  renderContent,
  onItemHeight,
}: FeedListProps) {
  const listRef = useRef<FlatList<FeedItem>>(null);
  const [size, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  useScrollToTop(listRef);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<FeedItem>) => (
      <FeedRow item={item} renderContent={renderContent} onItemHeight={onItemHeight} />
    ),
    [renderContent, onItemHeight],
  );

  const footer = (
    <View
      testID="feed-footer"
      style={[styles.footer, { minHeight: (size?.height ?? 0) - MIN_CARD_HEIGHT }]}
    >
      <AppText color="textSecondary" style={styles.footerText}>
        That’s the bottom of this dive.{'\n'}Time to come up for air.
      </AppText>
      <Button
        variant="outline"
        icon="arrow-up"
        label="Back to the surface"
        onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced })}
      />
    </View>
  );

  return (
    <Animated.FlatList
      ref={listRef}
      testID="feed-list"
      data={items}
      renderItem={renderItem}
      ListFooterComponent={footer}
      initialNumToRender={6}
      windowSize={WINDOW_SCREEN_COUNT}
      onScroll={onScroll}
      onLayout={handleLayout}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    padding: spacing.screen,
  },
  footerText: { textAlign: 'center' },
});
