import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radius } from '@/theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** Draws the state of a switch. The enclosing row has the role, so the whole row is the target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.fade }) },
    ],
  }));
  return (
    <View aria-hidden style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.textPrimary,
  },
});
