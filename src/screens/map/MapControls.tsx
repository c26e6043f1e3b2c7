import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { createFocusCamera, isInitialCamera, isPositionVisible, MIN_ZOOM } from '@/domain/camera';
import { getCombinedBand } from '@/domain/depth';
import { formatDepthBand } from '@/domain/format';
import type { MapTarget } from '@/domain/mapTargets';
import { useWorkletValue } from '@/hooks/useWorkletValue';
import { durationsMs, spacing } from '@/theme';

import { LENGTH_AXIS_HEIGHT } from './LengthAxis';
import { MapHint } from './MapHint';
import { type MapCamera, readCamera } from './useMapCamera';

interface FilterPillProps {
  camera: MapCamera;
  /** In depth order. */
  enabledTargets: readonly MapTarget[];
}

/** Shown while no star of the selected families is in the viewport; moves to the shallowest. */
function FilterPill({ camera, enabledTargets }: FilterPillProps) {
  const { viewport, values, animateCameraTo } = camera;
  const stars = useMemo(
    () => enabledTargets.filter((target) => target.kind === 'star'),
    [enabledTargets],
  );
  // A worklet copies what it captures, so it gets the positions without the species records.
  const positions = useMemo(() => stars.map(({ mapX, mapY }) => ({ mapX, mapY })), [stars]);
  const hasVisibleStar = useWorkletValue(() => {
    'worklet';
    const current = readCamera(values);
    return positions.some((position) => isPositionVisible(position, viewport, current));
  }, true);

  const [firstStar] = stars;
  if (hasVisibleStar || !firstStar) {
    return null;
  }
  const band = getCombinedBand(stars.map((star) => star.species));
  return (
    <Chip
      isSelected
      icon="locate"
      label={`${stars.length} species · ${band ? formatDepthBand(band) : 'depth unknown'}`}
      onPress={() =>
        animateCameraTo(
          createFocusCamera(firstStar, viewport, MIN_ZOOM, viewport.height / 2),
          durationsMs.cameraFlight,
        )
      }
    />
  );
}

function SurfaceButton({ camera }: { camera: MapCamera }) {
  const { values, resetCamera } = camera;
  const isAtSurface = useWorkletValue(() => {
    'worklet';
    return isInitialCamera(readCamera(values));
  }, true);
  return isAtSurface ? null : (
    <Chip icon="arrow-up" label="Surface" onPress={() => resetCamera()} />
  );
}

export const MapControls = memo(function MapControls({
  isFiltered,
  ...props
}: FilterPillProps & { isFiltered: boolean }) {
  return (
    <View style={[styles.controls, { width: props.camera.viewport.width }]}>
      {isFiltered && <FilterPill {...props} />}
      <SurfaceButton camera={props.camera} />
      <MapHint />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    bottom: LENGTH_AXIS_HEIGHT + spacing.sm,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
