import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { TextVariant } from '@/theme';

import { AppText } from './AppText';

interface SlidingTextProps {
  rows: readonly string[];
  rowIndex: DerivedValue<number>;
  rowHeight: number;
  variant: TextVariant;
  testID: string;
}

/**
 * Shows the row at `rowIndex` by sliding all the rows behind a one-row window on the UI thread, so
 * a new value needs neither a React render nor a text layout. Hidden from screen readers.
 */
export const SlidingText = memo(function SlidingText({
  rows,
  rowIndex,
  rowHeight,
  variant,
  testID,
}: SlidingTextProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -rowIndex.get() * rowHeight }],
  }));
  return (
    <View aria-hidden style={[styles.window, { height: rowHeight }]}>
      <Animated.View testID={testID} style={[{ height: rows.length * rowHeight }, animatedStyle]}>
        {/* One element per row: Android rounds the lines of a multi-line text to whole pixels. */}
        {rows.map((row, index) => (
          <AppText key={index} variant={variant} style={{ height: rowHeight }}>
            {row}
          </AppText>
        ))}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
});
