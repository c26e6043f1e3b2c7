import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { families } from '@/data/catalog';
import { projectToLayer } from '@/domain/camera';
import { connectPoints, type Segment } from '@/domain/constellation';
import type { MapTarget } from '@/domain/mapTargets';
import { applyAlpha, durationsMs } from '@/theme';

import type { MapCamera } from './useMapCamera';

const FADE_OUT_MS = 60;

interface ConstellationsProps {
  camera: MapCamera;
  litStars: readonly MapTarget[];
  /** The zoom for which the lines are laid out. They are hidden at any other. */
  layoutZoom: number;
}

// Rotated views instead of an Svg, which would be larger than the viewport.
function Line({ segment: { from, to, length }, colorHex }: { segment: Segment; colorHex: string }) {
  const lineStyle = {
    left: (from.x + to.x - length) / 2,
    top: (from.y + to.y - 1) / 2,
    width: length,
    backgroundColor: applyAlpha(colorHex, 0.26),
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
  return <View testID="constellation-line" style={[styles.line, lineStyle]} />;
}

export const Constellations = memo(function Constellations({
  camera,
  litStars,
  layoutZoom,
}: ConstellationsProps) {
  const { zoom } = camera.values;
  const isAligned = useDerivedValue(() => zoom.get() === layoutZoom);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isAligned.get() ? 1 : 0, {
      duration: isAligned.get() ? durationsMs.fade : FADE_OUT_MS,
      reduceMotion: ReduceMotion.Never,
    }),
  }));
  return (
    <Animated.View testID="constellations" style={[styles.lines, animatedStyle]}>
      {families.flatMap((family) => {
        // A star in the "depth unknown" band has no true position to connect.
        const points = litStars
          .filter((star) => star.species.familyId === family.id && star.mapY <= 1)
          .map((star) => projectToLayer(star, camera.viewport, layoutZoom));
        return connectPoints(points).map((segment, index) => (
          <Line key={`${family.id}-${index}`} segment={segment} colorHex={family.colorHex} />
        ));
      })}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  lines: { position: 'absolute', pointerEvents: 'none' },
  line: { position: 'absolute', height: 1 },
});
