import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { applyAlpha, durationsMs, radius } from '@/theme';

/** The part of the pulse during which each ring spreads. */
const RING_INTERVALS = [
  [0, 0.7],
  [0.15, 0.85],
  [0.3, 1],
] as const;

/** Runs from 0 to 1 once, starting on mount. It also runs under reduced motion, to drive a fade. */
export function usePulseProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationsMs.pulse,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);
  return progress;
}

interface PulseProps {
  progress: SharedValue<number>;
  colorHex: string;
  diameter: number;
}

function PulseRing({
  progress,
  colorHex,
  diameter,
  start,
  end,
}: PulseProps & { start: number; end: number }) {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const ringProgress = interpolate(progress.get(), [start, end], [0, 1], 'clamp');
    return {
      opacity: interpolate(ringProgress, [0, 0.15, 1], [0, 1, 0]),
      transform: [{ scale: isMotionReduced ? 0.7 - start : 1 - 0.9 * (1 - ringProgress) ** 2 }],
    };
  });
  const ringStyle = {
    width: diameter,
    height: diameter,
    borderColor: colorHex,
    backgroundColor: applyAlpha(colorHex, 0.12),
  };
  return <Animated.View testID="pulse-ring" style={[styles.ring, ringStyle, animatedStyle]} />;
}

/** Rings of light that spread from the centre of the parent. */
export function Pulse(props: PulseProps) {
  return (
    <View testID="pulse" style={styles.pulse}>
      {RING_INTERVALS.map(([start, end]) => (
        <PulseRing key={start} start={start} end={end} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pulse: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: { position: 'absolute', borderRadius: radius.pill, borderWidth: 1.5 },
});
