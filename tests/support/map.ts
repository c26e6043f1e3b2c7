import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getSpecies, speciesList } from '@/data/catalog';
import { centerCameraOnDepth, projectToLayer, projectToViewport } from '@/domain/camera';
import { MAX_DEPTH_M } from '@/domain/depth';
import { getLengthRange, getMapX } from '@/domain/mapPosition';
import { RULER_WIDTH } from '@/screens/map/DepthRuler';
import { LENGTH_AXIS_HEIGHT } from '@/screens/map/LengthAxis';
import { mapTargets, maxMapY } from '@/screens/map/mapContent';
import { HEADER_HEIGHT } from '@/screens/map/MapHeader';

import { advanceTime, INCLUDE_HIDDEN, MAP_SIZE, pressControl } from './renderApp';

export const VIEWPORT = {
  width: MAP_SIZE.width - RULER_WIDTH,
  height: MAP_SIZE.height - HEADER_HEIGHT - LENGTH_AXIS_HEIGHT,
  maxMapY,
};

export function getStar(speciesId) {
  return screen.getByTestId(`star-${speciesId}`, INCLUDE_HIDDEN);
}

export function getAllStars() {
  return screen.getAllByTestId(/^star-/, INCLUDE_HIDDEN);
}

export function isStarLit(speciesId) {
  return getStar(speciesId).props['aria-label'].includes(', lit,');
}

export function getTranslation(element) {
  const { translateX, translateY } = Object.assign({}, ...getAnimatedStyle(element).transform);
  return { x: translateX, y: translateY };
}

/** Reads the camera back from the transforms on screen. */
export function readCamera() {
  const offset = getTranslation(screen.getByTestId('target-layer', INCLUDE_HIDDEN));
  const tick = getTranslation(screen.getByTestId('length-tick-10', INCLUDE_HIDDEN));
  const unitTick = projectToLayer(
    { mapX: getMapX(10, getLengthRange(speciesList)), mapY: 0 },
    VIEWPORT,
    1,
  );
  return { offsetX: offset.x, offsetY: offset.y, zoom: tick.x / unitTick.x };
}

/** Where the star is drawn, relative to the viewport. */
export function getStarPoint(speciesId) {
  const { offsetX, offsetY } = readCamera();
  const { x, y } = getTranslation(getStar(speciesId));
  return { x: x + offsetX, y: y + offsetY };
}

/** The row of a `SlidingText` that is behind its window. */
export function readSlidingText(column) {
  const rows = column.findAllByType('Text');
  const rowHeight = StyleSheet.flatten(rows[0].props.style).height;
  return rows[Math.round(-getTranslation(column).y / rowHeight)].props.children;
}

export function readRuler() {
  return {
    depth: `${screen.getAllByTestId('depth-digit', INCLUDE_HIDDEN).map(readSlidingText).join('')} m`,
    zone: screen.getByTestId('ruler-zone', INCLUDE_HIDDEN).props.children,
  };
}

export async function emitGesture(testId, events, durationMs = 50) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(durationMs);
}

export async function panMap(translationX, translationY, velocityY = 0) {
  const start = { translationX: 0, translationY: 0, velocityX: 0, velocityY };
  await emitGesture('map-pan', [start, start, { ...start, translationX, translationY }]);
}

export function createPinchEvent(scale, focalPoint, numberOfPointers = 2) {
  return { scale, focalX: focalPoint.x, focalY: focalPoint.y + HEADER_HEIGHT, numberOfPointers };
}

export async function pinchMap(scale, focalPoint = { x: 160, y: 200 }) {
  await emitGesture(
    'map-pinch',
    [1, 1, scale].map((value) => createPinchEvent(value, focalPoint)),
  );
}

export async function tapMap({ x, y }) {
  await emitGesture('map-tap', [{ x, y: y + HEADER_HEIGHT }]);
}

export async function panToDepth(depthM) {
  const camera = readCamera();
  await panMap(0, centerCameraOnDepth(camera, VIEWPORT, depthM).offsetY - camera.offsetY);
}

/** Drags the star, or the marker with `targetId`, into view and taps its centre. */
export async function tapTarget(targetId) {
  const target = mapTargets.find(({ id }) => id === targetId);
  await panToDepth(target.mapY * MAX_DEPTH_M);
  await tapMap(projectToViewport(target, VIEWPORT, readCamera()));
}

export function queryPreview(speciesId) {
  return screen.queryByLabelText(`${getSpecies(speciesId).nameEn} preview`);
}

export async function emitAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(500);
}

/** Opens Detail from the map as a screen reader would: activate the star, then "Open". */
export async function openDetail(speciesId) {
  await emitAccessibilityAction(getStar(speciesId), 'activate');
  await pressControl('Open');
}
