import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Deferred } from '@/components/Deferred';
import { WaterBackground } from '@/components/WaterBackground';
import { type Camera, getCenterDepthM } from '@/domain/camera';
import { findTargetsNear } from '@/domain/mapTargets';
import { colors } from '@/theme';
import type { Point, Size } from '@/types/geometry';

import { DepthGuides } from './DepthGuides';
import { DepthRuler, RULER_WIDTH } from './DepthRuler';
import { LENGTH_AXIS_HEIGHT, LengthAxis } from './LengthAxis';
import { mapTargets, maxMapY } from './mapContent';
import { MapControls } from './MapControls';
import { HEADER_HEIGHT, MapHeader } from './MapHeader';
import { PreviewSheet } from './PreviewSheet';
import { TargetLayer } from './TargetLayer';
import { readCamera, useMapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';
import { useMapSelection, useSelectionCamera } from './useMapSelection';

/** Used until the preview reports its height. */
const ESTIMATED_PREVIEW_HEIGHT = 254;

/** Points of the map that stay visible above the tallest preview. */
const MIN_VISIBLE_HEIGHT = 72;

const MIN_FINE_TICK_ZOOM = 2;

interface StarMapProps extends Size {
  focusSpeciesId: string | undefined;
  onFocusHandled: () => void;
}

export function StarMap({ width, height, focusSpeciesId, onFocusHandled }: StarMapProps) {
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const viewport = useMemo(
    () => ({ width: width - RULER_WIDTH, height: height - top - LENGTH_AXIS_HEIGHT, maxMapY }),
    [width, height, top],
  );
  const { camera, idleCamera } = useMapCamera(viewport);
  const { familyIds, enabledTargets, selection, selectTarget, clearSelection, changeFamilyIds } =
    useMapSelection();
  const [previewHeight, setPreviewHeight] = useState(ESTIMATED_PREVIEW_HEIGHT);
  useSelectionCamera(camera, selection, height - top - previewHeight);

  useEffect(() => {
    const target = mapTargets.find(({ id }) => id === focusSpeciesId);
    if (target) {
      selectTarget(target, [target], 'focus');
      onFocusHandled();
    }
  }, [focusSpeciesId, selectTarget, onFocusHandled]);

  const handleTap = useCallback(
    (point: Point, cameraAtTap: Camera) => {
      const nearbyTargets = findTargetsNear(point, enabledTargets, viewport, cameraAtTap);
      if (nearbyTargets[0]) {
        selectTarget(nearbyTargets[0], nearbyTargets);
      } else {
        clearSelection();
      }
    },
    [enabledTargets, viewport, selectTarget, clearSelection],
  );
  const gesture = useMapGestures(camera, top, handleTap, clearSelection);

  const { contentOpacity, values } = camera;
  const centerDepthM = useDerivedValue(() => getCenterDepthM(readCamera(values), viewport));
  const contentStyle = useAnimatedStyle(() => ({ opacity: contentOpacity.get() }));

  return (
    <>
      <View aria-hidden={selection !== null} collapsable={false} style={StyleSheet.absoluteFill}>
        <WaterBackground depthM={centerDepthM} column="map" />
        <MapHeader familyIds={familyIds} onChangeFamilyIds={changeFamilyIds} />
        <View style={[styles.gutter, { paddingTop: top }]}>
          <DepthRuler camera={camera} idleCamera={idleCamera} familyIds={familyIds} />
        </View>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.clip, { paddingTop: top }, contentStyle]}>
            <View style={styles.viewport}>
              <Deferred>
                <DepthGuides camera={camera} />
              </Deferred>
              <TargetLayer
                camera={camera}
                layoutZoom={idleCamera.zoom}
                enabledTargets={enabledTargets}
                selection={selection}
                onActivate={selectTarget}
              />
            </View>
          </Animated.View>
        </GestureDetector>
        <MapControls
          camera={camera}
          enabledTargets={enabledTargets}
          isFiltered={familyIds.length > 0}
        />
        <LengthAxis camera={camera} hasFineTicks={idleCamera.zoom >= MIN_FINE_TICK_ZOOM} />
      </View>
      {selection && (
        <PreviewSheet
          target={selection.target}
          nearbyTargets={selection.nearbyTargets}
          maxHeight={height - top - MIN_VISIBLE_HEIGHT}
          onSelect={selectTarget}
          onClose={clearSelection}
          onHeightChange={setPreviewHeight}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gutter: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: LENGTH_AXIS_HEIGHT,
    backgroundColor: colors.card,
  },
  // Extends under the header, so that stars fade behind its scrim instead of being cut off.
  clip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: RULER_WIDTH,
    bottom: LENGTH_AXIS_HEIGHT,
    overflow: 'hidden',
  },
  viewport: { flex: 1 },
});
