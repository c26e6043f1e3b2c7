import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, panCamera, zoomCamera } from '@/domain/camera';
import type { Point } from '@/types/geometry';

import { type MapCamera, readCamera } from './useMapCamera';

const MAX_TAP_DISTANCE = 10;

/** The two taps of a double tap rarely land on the same point. */
const MAX_DOUBLE_TAP_DISTANCE = 32;

/** `viewportTop` is the distance from the top of the gesture view to the top of the viewport. */
export function useMapGestures(
  camera: MapCamera,
  viewportTop: number,
  onTap: (point: Point, camera: Camera) => void,
  onDoubleTap: () => void,
): ComposedGesture {
  const panPointerCount = useSharedValue(1);
  const pinchPointerCount = useSharedValue(2);
  const hasPinched = useSharedValue(false);

  return useMemo(() => {
    const { viewport, values, setCamera, stopCamera, flingCamera, resetCamera, notifyIdle } =
      camera;

    // The update that follows a change of pointer count reports the jump of the pointers' centre,
    // so pan and pinch both skip it.
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onBegin(() => {
        stopCamera();
        hasPinched.set(false);
      })
      .onStart((event) => panPointerCount.set(event.numberOfPointers))
      .onChange((event) => {
        if (event.numberOfPointers === panPointerCount.get()) {
          setCamera(
            panCamera(readCamera(values), viewport, { x: event.changeX, y: event.changeY }),
          );
        }
        panPointerCount.set(event.numberOfPointers);
      })
      .onFinalize((event, isSuccess) => {
        if (isSuccess && !hasPinched.get()) {
          flingCamera({ x: event.velocityX, y: event.velocityY });
        } else {
          notifyIdle();
        }
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart((event) => {
        pinchPointerCount.set(event.numberOfPointers);
        hasPinched.set(true);
      })
      .onChange((event) => {
        if (event.numberOfPointers >= 2 && event.numberOfPointers === pinchPointerCount.get()) {
          setCamera(
            zoomCamera(readCamera(values), viewport, event.scaleChange, {
              x: event.focalX,
              y: event.focalY - viewportTop,
            }),
          );
        }
        pinchPointerCount.set(event.numberOfPointers);
      })
      .onEnd(() => notifyIdle());

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
      .onEnd((_event, isSuccess) => {
        if (isSuccess) {
          resetCamera();
          scheduleOnRN(onDoubleTap);
        }
      });

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd((event, isSuccess) => {
        if (isSuccess && event.y >= viewportTop) {
          scheduleOnRN(onTap, { x: event.x, y: event.y - viewportTop }, readCamera(values));
        }
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [camera, viewportTop, onTap, onDoubleTap, panPointerCount, pinchPointerCount, hasPinched]);
}
