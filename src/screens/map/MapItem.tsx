import type { Ref } from 'react';
import { StyleSheet, type View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { getCulledZoom, type MapPosition, projectToLayer } from '@/domain/camera';

import { COARSE_OFFSET_STEP, type MapCamera } from './useMapCamera';

/** The unscrimmed part of the header, an item's extent and the coarse offset's error. */
const CULLING_MARGIN = 60 + 80 + COARSE_OFFSET_STEP / 2;

interface MapItemProps extends MapPosition, ViewProps {
  camera: MapCamera;
  ref?: Ref<View>;
}

/** Positions its top-left corner in a `MapLayer`. It is translated, never scaled. */
export function MapItem({ camera, mapX, mapY, style, ...props }: MapItemProps) {
  const { viewport, coarseOffsetY } = camera;
  const cameraZoom = camera.values.zoom;
  const zoom = useDerivedValue(() => {
    const coarseCamera = { offsetX: 0, offsetY: coarseOffsetY.get(), zoom: cameraZoom.get() };
    return getCulledZoom(mapY, viewport, coarseCamera, CULLING_MARGIN);
  });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = projectToLayer({ mapX, mapY }, viewport, zoom.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.item, style, animatedStyle]} {...props} />;
}

const styles = StyleSheet.create({
  item: { position: 'absolute', left: 0, top: 0 },
});
