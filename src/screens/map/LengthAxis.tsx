import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { speciesList } from '@/data/catalog';
import { projectToLayer } from '@/domain/camera';
import { formatLength } from '@/domain/format';
import { getLengthRange, getMapX } from '@/domain/mapPosition';
import { colors } from '@/theme';

import { MapLayer } from './MapLayer';
import type { MapCamera } from './useMapCamera';

export const LENGTH_AXIS_HEIGHT = 28;

const COARSE_TICKS_M = [2, 5, 10, 20];
const FINE_TICKS_M = [1.5, 2, 3, 5, 7, 10, 15, 20, 30];
const TICK_WIDTH = 48;
const lengthRange = getLengthRange(speciesList);

function Tick({ camera, lengthM }: { camera: MapCamera; lengthM: number }) {
  const { viewport } = camera;
  const { zoom } = camera.values;
  const mapX = getMapX(lengthM, lengthRange);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: projectToLayer({ mapX, mapY: 0 }, viewport, zoom.get()).x }],
  }));
  return (
    <Animated.View testID={`length-tick-${lengthM}`} style={[styles.tick, animatedStyle]}>
      <View style={styles.tickMark} />
      <AppText variant="diagram" color="textSecondary">
        {formatLength(lengthM)}
      </AppText>
    </Animated.View>
  );
}

export const LengthAxis = memo(function LengthAxis({
  camera,
  hasFineTicks,
}: {
  camera: MapCamera;
  hasFineTicks: boolean;
}) {
  return (
    <View aria-hidden style={styles.axis}>
      <View style={[styles.ticks, { width: camera.viewport.width }]}>
        <MapLayer camera={camera} axes="x">
          {(hasFineTicks ? FINE_TICKS_M : COARSE_TICKS_M).map((lengthM) => (
            <Tick key={lengthM} camera={camera} lengthM={lengthM} />
          ))}
        </MapLayer>
      </View>
      <AppText variant="diagramCapitals" color="textSecondary" style={styles.title}>
        Length
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  axis: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: LENGTH_AXIS_HEIGHT,
    flexDirection: 'row',
    backgroundColor: colors.floatingControl,
  },
  ticks: { overflow: 'hidden' },
  tick: {
    position: 'absolute',
    left: -TICK_WIDTH / 2,
    width: TICK_WIDTH,
    alignItems: 'center',
    gap: 3,
  },
  tickMark: { width: 1, height: 4, backgroundColor: colors.textMuted },
  title: { flex: 1, alignSelf: 'center', textAlign: 'center' },
});
