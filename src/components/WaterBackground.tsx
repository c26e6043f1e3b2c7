import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  type DerivedValue,
  interpolate,
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { roundToHalfPoint } from '@/domain/camera';
import { waterColumns } from '@/theme';

import { Deferred } from './Deferred';
import { LightRays } from './LightRays';
import { MarineSnow } from './MarineSnow';

/** Points that the marine snow moves per metre of descent: slower than the stars, for parallax. */
const SNOW_POINTS_PER_METRE = 0.9;

/** The depths between which the sunlight fades out. */
const LIGHT_FADE_DEPTHS_M = [130, 380];

/** One step changes the sunlight by less than the eye can see. */
const LIGHT_STEP_M = 10;

interface WaterBackgroundProps {
  depthM: DerivedValue<number>;
  column: keyof typeof waterColumns;
}

/** Fills its parent with the water at `depthM`: its colour, the sunlight and drifting specks. */
export const WaterBackground = memo(function WaterBackground({
  depthM,
  column,
}: WaterBackgroundProps) {
  const { width, height } = useWindowDimensions();
  const stops = waterColumns[column];
  // Derived, so that each style is updated only when its value changes.
  const waterColor = useDerivedValue(() =>
    interpolateColor(depthM.get(), stops.depthsM, stops.colors),
  );
  const lightOpacity = useDerivedValue(() =>
    interpolate(
      Math.round(depthM.get() / LIGHT_STEP_M) * LIGHT_STEP_M,
      LIGHT_FADE_DEPTHS_M,
      [stops.lightOpacity, 0],
      'clamp',
    ),
  );
  const snowY = useDerivedValue(
    () => -roundToHalfPoint((depthM.get() * SNOW_POINTS_PER_METRE) % height),
  );

  const waterStyle = useAnimatedStyle(() => ({ backgroundColor: waterColor.get() }));
  const lightStyle = useAnimatedStyle(() => ({ opacity: lightOpacity.get() }));
  const snowStyle = useAnimatedStyle(() => ({ transform: [{ translateY: snowY.get() }] }));

  return (
    <View aria-hidden style={styles.background}>
      <Animated.View testID={`${column}-water`} style={[StyleSheet.absoluteFill, waterStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, lightStyle]}>
        <LightRays width={width} height={height * 0.85} />
      </Animated.View>
      <Animated.View style={snowStyle}>
        <Deferred>
          <MarineSnow width={width} height={height} />
          <MarineSnow width={width} height={height} />
        </Deferred>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
