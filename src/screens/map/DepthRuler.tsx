import { memo, useMemo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Deferred } from '@/components/Deferred';
import {
  type Camera,
  centerCameraOnDepth,
  getCenterDepthM,
  getMapScale,
  panCamera,
  roundToHalfPoint,
  zoomCamera,
} from '@/domain/camera';
import { MAX_DEPTH_M } from '@/domain/depth';
import { formatDepth } from '@/domain/format';
import { getRulerDepthM, getRulerZoneLabel } from '@/domain/rulerReading';
import { useWorkletValue } from '@/hooks/useWorkletValue';
import { applyAlpha, colors, durationsMs } from '@/theme';

import { DepthCounter } from './DepthCounter';
import { OVERVIEW_PADDING, OVERVIEW_WIDTH, RulerOverview } from './RulerOverview';
import { type MapCamera, readCamera } from './useMapCamera';

export const RULER_WIDTH = 68;

const READOUT_HEIGHT = 42;
const BOTTOM_PADDING = 12;
const MIN_THUMB_HEIGHT = 10;
const DRAG_THRESHOLD = 4;

/** The fraction of the viewport that one accessibility step scrolls; the overlap skips no star. */
const STEP_FRACTION = 0.7;

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Dive deeper' },
  { name: 'decrement', label: 'Rise' },
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

interface DepthRulerProps {
  camera: MapCamera;
  idleCamera: Camera;
  familyIds: readonly string[];
}

function ZoneLabel({ depthM }: { depthM: DerivedValue<number | null> }) {
  const zoneLabel = useWorkletValue(() => {
    'worklet';
    return getRulerZoneLabel(depthM.get());
  }, 'Sunlit');
  return (
    <AppText testID="ruler-zone" variant="diagramCapitals" color="accent">
      {zoneLabel}
    </AppText>
  );
}

const Readout = memo(function Readout({ camera }: { camera: MapCamera }) {
  const { viewport, values } = camera;
  const depthM = useDerivedValue(() => getRulerDepthM(readCamera(values), viewport));
  return (
    <View aria-hidden style={styles.readout}>
      <Deferred>
        <DepthCounter depthM={depthM} />
        <ZoneLabel depthM={depthM} />
      </Deferred>
    </View>
  );
});

export const DepthRuler = memo(function DepthRuler({
  camera,
  idleCamera,
  familyIds,
}: DepthRulerProps) {
  const { viewport, values, setCamera, notifyIdle, animateCameraTo } = camera;
  const overviewHeight = viewport.height - READOUT_HEIGHT;
  const scaleY = (overviewHeight - OVERVIEW_PADDING - BOTTOM_PADDING) / viewport.maxMapY;

  const gesture = useMemo(() => {
    function scrubTo(y: number) {
      'worklet';
      const depthM = ((y - OVERVIEW_PADDING) / scaleY) * MAX_DEPTH_M;
      setCamera(centerCameraOnDepth(readCamera(values), viewport, depthM));
    }
    // A touch alone moves nothing, because Android's back swipe starts on the ruler.
    const pan = Gesture.Pan()
      .withTestId('ruler-pan')
      .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate((event) => scrubTo(event.y))
      .onEnd(() => notifyIdle());
    const tap = Gesture.Tap()
      .maxDistance(DRAG_THRESHOLD * 2)
      .onEnd((event, isSuccess) => {
        if (isSuccess) {
          scrubTo(event.y);
          notifyIdle();
        }
      });
    return Gesture.Race(pan, tap);
  }, [scaleY, values, viewport, setCamera, notifyIdle]);

  // The height follows the idle zoom, so that a gesture changes the transform alone.
  const thumbHeight = Math.max(
    MIN_THUMB_HEIGHT,
    (viewport.height / getMapScale(viewport, idleCamera.zoom).y) * scaleY,
  );
  const thumbY = useDerivedValue(() =>
    roundToHalfPoint((getCenterDepthM(readCamera(values), viewport) / MAX_DEPTH_M) * scaleY),
  );
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateY: thumbY.get() }] }));

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const current = readCamera(values);
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    const step = viewport.height * STEP_FRACTION;
    const camerasByAction: Record<string, Camera> = {
      increment: panCamera(current, viewport, { x: 0, y: -step }),
      decrement: panCamera(current, viewport, { x: 0, y: step }),
      zoomIn: zoomCamera(current, viewport, 2, center),
      zoomOut: zoomCamera(current, viewport, 0.5, center),
    };
    animateCameraTo(camerasByAction[actionName] ?? current, durationsMs.fade);
  }

  const idleDepthM = getRulerDepthM(idleCamera, viewport);
  return (
    <View style={styles.ruler}>
      <View
        accessible
        // role="slider" has no iOS trait, and would override this.
        accessibilityRole="adjustable"
        aria-label="Depth"
        aria-valuemin={0}
        aria-valuemax={MAX_DEPTH_M}
        aria-valuenow={idleDepthM ?? MAX_DEPTH_M}
        aria-valuetext={
          idleDepthM === null
            ? 'Depth unknown'
            : `${formatDepth(idleDepthM)}, ${getRulerZoneLabel(idleDepthM)}`
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={StyleSheet.absoluteFill}
      />
      <Readout camera={camera} />
      <GestureDetector gesture={gesture}>
        <View aria-hidden testID="ruler-overview" collapsable={false} style={styles.overview}>
          <Deferred>
            <RulerOverview scaleY={scaleY} height={overviewHeight} familyIds={familyIds} />
          </Deferred>
          <Animated.View
            style={[
              styles.thumb,
              { top: OVERVIEW_PADDING - thumbHeight / 2, height: thumbHeight },
              thumbStyle,
            ]}
          />
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  ruler: { flex: 1, width: RULER_WIDTH },
  readout: { height: READOUT_HEIGHT, alignItems: 'flex-end', paddingRight: 4 },
  overview: { flex: 1, alignItems: 'center' },
  thumb: {
    position: 'absolute',
    width: OVERVIEW_WIDTH + 2,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: applyAlpha(colors.accent, 0.8),
    backgroundColor: applyAlpha(colors.accent, 0.1),
  },
});
