import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getMapScale, MAX_ZOOM } from '@/domain/camera';

import type { MapCamera } from './useMapCamera';

interface MapLayerProps {
  camera: MapCamera;
  /** The directions in which the layer follows the camera. */
  axes: 'x' | 'y' | 'xy';
  testID?: string;
  children: ReactNode;
}

/** Applies the camera's offset once for all its children, so a pan updates none of them. */
export function MapLayer({ camera, axes, ...props }: MapLayerProps) {
  const { viewport } = camera;
  const { offsetX, offsetY } = camera.values;
  // The style captures only the offsets that it follows, and is updated only for those.
  const x = axes === 'y' ? null : offsetX;
  const y = axes === 'x' ? null : offsetY;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x?.get() ?? 0 }, { translateY: y?.get() ?? 0 }],
  }));
  // The layer draws nothing itself. It spans its children so that a screen reader can find them.
  const maxScale = getMapScale(viewport, MAX_ZOOM);
  const size = {
    width: axes === 'y' ? viewport.width : maxScale.x,
    height: axes === 'x' ? 0 : maxScale.y * viewport.maxMapY,
  };
  return <Animated.View style={[styles.layer, size, animatedStyle]} {...props} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
});
