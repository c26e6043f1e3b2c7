import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  ReduceMotion,
  type SharedValue,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type Camera,
  clampCamera,
  getOffsetBounds,
  INITIAL_CAMERA,
  type Viewport,
} from '@/domain/camera';
import { durationsMs } from '@/theme';
import type { Point } from '@/types/geometry';

/** The camera's fields, separate so that a view that reads only `zoom` is not updated by a pan. */
export type CameraValues = { [Field in keyof Camera]: SharedValue<number> };

/** Stable for as long as the viewport is. Each function is a worklet, callable on either thread. */
export interface MapCamera {
  viewport: Viewport;
  values: CameraValues;
  /** `offsetY` rounded to `COARSE_OFFSET_STEP`, for work that a pan need not repeat in every frame. */
  coarseOffsetY: DerivedValue<number>;
  /** Opacity of the map's content; under reduced motion it fades in instead of a flight. */
  contentOpacity: SharedValue<number>;
  setCamera: (camera: Camera) => void;
  stopCamera: () => void;
  flingCamera: (velocity: Point) => void;
  animateCameraTo: (camera: Camera, durationMs: number) => void;
  resetCamera: () => void;
  /** Publishes the current camera as `idleCamera`. */
  notifyIdle: () => void;
}

export function readCamera(values: CameraValues): Camera {
  'worklet';
  return { offsetX: values.offsetX.get(), offsetY: values.offsetY.get(), zoom: values.zoom.get() };
}

export const COARSE_OFFSET_STEP = 160;

const FLIGHT_EASING = Easing.bezier(0.4, 0, 0.1, 1);

/** `idleCamera` is the camera at the end of the last gesture or animation. */
export function useMapCamera(viewport: Viewport): { camera: MapCamera; idleCamera: Camera } {
  const offsetX = useSharedValue(INITIAL_CAMERA.offsetX);
  const offsetY = useSharedValue(INITIAL_CAMERA.offsetY);
  const zoom = useSharedValue(INITIAL_CAMERA.zoom);
  const coarseOffsetY = useDerivedValue(
    () => Math.round(offsetY.get() / COARSE_OFFSET_STEP) * COARSE_OFFSET_STEP,
  );
  const contentOpacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  const [idleCamera, setIdleCamera] = useState(INITIAL_CAMERA);

  const camera = useMemo((): MapCamera => {
    const values = { offsetX, offsetY, zoom };

    function notifyIdle() {
      'worklet';
      scheduleOnRN(setIdleCamera, readCamera(values));
    }

    function setCamera(nextCamera: Camera) {
      'worklet';
      offsetX.set(nextCamera.offsetX);
      offsetY.set(nextCamera.offsetY);
      zoom.set(nextCamera.zoom);
    }

    function stopCamera() {
      'worklet';
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
      cancelAnimation(zoom);
    }

    function flingCamera(velocity: Point) {
      'worklet';
      const bounds = getOffsetBounds(viewport, zoom.get());
      offsetX.set(withDecay({ velocity: velocity.x, clamp: bounds.x }));
      offsetY.set(
        withDecay({ velocity: velocity.y, clamp: bounds.y }, (isFinished) => {
          if (isFinished) {
            notifyIdle();
          }
        }),
      );
    }

    function animateCameraTo(target: Camera, durationMs: number) {
      'worklet';
      if (isMotionReduced) {
        setCamera(target);
        contentOpacity.set(0);
        contentOpacity.set(
          withTiming(1, { duration: durationsMs.fade, reduceMotion: ReduceMotion.Never }),
        );
        scheduleOnRN(setIdleCamera, target);
        return;
      }
      // With one easing for the three fields, each star travels in a straight line on screen.
      const timing = { duration: durationMs, easing: FLIGHT_EASING };
      // A field that is already at its target finishes at once, so each callback checks the others.
      const notifyOnArrival = () => {
        'worklet';
        if (
          offsetX.get() === target.offsetX &&
          offsetY.get() === target.offsetY &&
          zoom.get() === target.zoom
        ) {
          notifyIdle();
        }
      };
      offsetX.set(withTiming(target.offsetX, timing, notifyOnArrival));
      offsetY.set(withTiming(target.offsetY, timing, notifyOnArrival));
      zoom.set(withTiming(target.zoom, timing, notifyOnArrival));
    }

    function resetCamera() {
      'worklet';
      animateCameraTo(INITIAL_CAMERA, durationsMs.cameraReset);
    }

    return {
      viewport,
      values,
      coarseOffsetY,
      contentOpacity,
      setCamera,
      stopCamera,
      flingCamera,
      animateCameraTo,
      resetCamera,
      notifyIdle,
    };
  }, [viewport, offsetX, offsetY, zoom, coarseOffsetY, contentOpacity, isMotionReduced]);

  // The bounds depend on the viewport, which changes when the window is resized.
  useEffect(
    () => camera.setCamera(clampCamera(readCamera(camera.values), camera.viewport)),
    [camera],
  );

  // Deferred, so that laying out the labels yields to the next gesture.
  return { camera, idleCamera: useDeferredValue(idleCamera) };
}
