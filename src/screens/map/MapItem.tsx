import type { Ref } from 'react';
import { StyleSheet, type View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { getCulledZoom, type MapPosition, projectToLayer } from '@/domain/camera';

import { type MapCamera, readCamera } from './useMapCamera';

/** Exceeds the header's height plus the extent of an item, so that no culled item is visible. */
const CULLING_MARGIN = 240;

interface MapItemProps extends MapPosition, ViewProps {
  camera: MapCamera;
  ref?: Ref<View>;
}

/** Positions its top-left corner in a `MapLayer`. It is translated, never scaled. */
export function MapItem({ camera, mapX, mapY, style, ...props }: MapItemProps) {
  const { viewport, values } = camera;
  const zoom = useDerivedValue(() =>
    getCulledZoom(mapY, viewport, readCamera(values), CULLING_MARGIN),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = projectToLayer({ mapX, mapY }, viewport, zoom.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.item, style, animatedStyle]} {...props} />;
}

const styles = StyleSheet.create({
  item: { position: 'absolute', left: 0, top: 0 },
});
