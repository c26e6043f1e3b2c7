import type { Point, Size } from '@/types/geometry';

import { MAX_DEPTH_M } from './depth';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;
export const FOCUS_ZOOM = 4;

/** The depth that the viewport's height spans at 1×. */
export const VIEWPORT_SPAN_M = 300;

/** Points between the viewport's edges and the outermost stars, and the surface, at 1×. */
export const SIDE_MARGIN = 26;
export const SURFACE_MARGIN = 36;

/** Points from the viewport's edges within which a revealed star counts as out of view. */
const REVEAL_MARGIN = 20;

/** A position is drawn at `offset + projectToLayer(position, viewport, zoom)`, in points. */
export interface Camera {
  offsetX: number;
  offsetY: number;
  zoom: number;
}

export interface Viewport extends Size {
  /** The largest mapY on the map. */
  maxMapY: number;
}

export interface MapPosition {
  mapX: number;
  mapY: number;
}

export const INITIAL_CAMERA: Camera = {
  offsetX: SIDE_MARGIN,
  offsetY: SURFACE_MARGIN,
  zoom: MIN_ZOOM,
};

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** For a slowly moving view, which then needs no update in most frames. */
export function roundToHalfPoint(value: number): number {
  'worklet';
  return Math.round(value * 2) / 2;
}

/** Points per unit of mapX and of mapY. */
export function getMapScale(viewport: Viewport, zoom: number): Point {
  'worklet';
  return {
    x: (viewport.width - 2 * SIDE_MARGIN) * zoom,
    y: ((viewport.height * MAX_DEPTH_M) / VIEWPORT_SPAN_M) * zoom,
  };
}

export function projectToLayer(position: MapPosition, viewport: Viewport, zoom: number): Point {
  'worklet';
  const scale = getMapScale(viewport, zoom);
  return { x: position.mapX * scale.x, y: position.mapY * scale.y };
}

export function projectToViewport(
  position: MapPosition,
  viewport: Viewport,
  camera: Camera,
): Point {
  'worklet';
  const point = projectToLayer(position, viewport, camera.zoom);
  return { x: point.x + camera.offsetX, y: point.y + camera.offsetY };
}

/** The [min, max] of each offset. The margins grow until, at `FOCUS_ZOOM`, any star can be centred. */
export function getOffsetBounds(
  viewport: Viewport,
  zoom: number,
): Record<'x' | 'y', [number, number]> {
  'worklet';
  const scale = getMapScale(viewport, zoom);
  const growth = Math.min(1, (zoom - MIN_ZOOM) / (FOCUS_ZOOM - MIN_ZOOM));
  const sideMargin = SIDE_MARGIN + growth * (viewport.width / 2 - SIDE_MARGIN);
  const topMargin = SURFACE_MARGIN + growth * (viewport.height * 0.4 - SURFACE_MARGIN);
  const bottomMargin = viewport.height * (0.5 + growth * 0.35);
  return {
    x: [viewport.width - sideMargin - scale.x, sideMargin],
    y: [viewport.height - bottomMargin - viewport.maxMapY * scale.y, topMargin],
  };
}

export function clampCamera(camera: Camera, viewport: Viewport): Camera {
  'worklet';
  const zoom = clampNumber(camera.zoom, MIN_ZOOM, MAX_ZOOM);
  const bounds = getOffsetBounds(viewport, zoom);
  return {
    offsetX: clampNumber(camera.offsetX, bounds.x[0], bounds.x[1]),
    offsetY: clampNumber(camera.offsetY, bounds.y[0], bounds.y[1]),
    zoom,
  };
}

export function panCamera(camera: Camera, viewport: Viewport, delta: Point): Camera {
  'worklet';
  return clampCamera(
    { offsetX: camera.offsetX + delta.x, offsetY: camera.offsetY + delta.y, zoom: camera.zoom },
    viewport,
  );
}

/** Multiplies the zoom by `factor`, keeping the map under `focalPoint` fixed where the bounds allow. */
export function zoomCamera(
  camera: Camera,
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
): Camera {
  'worklet';
  const zoom = clampNumber(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const ratio = zoom / camera.zoom;
  return clampCamera(
    {
      offsetX: focalPoint.x - (focalPoint.x - camera.offsetX) * ratio,
      offsetY: focalPoint.y - (focalPoint.y - camera.offsetY) * ratio,
      zoom,
    },
    viewport,
  );
}

/** Not limited to the 0–3,000 m axis. */
export function getCenterDepthM(camera: Camera, viewport: Viewport): number {
  'worklet';
  return (
    ((viewport.height / 2 - camera.offsetY) / getMapScale(viewport, camera.zoom).y) * MAX_DEPTH_M
  );
}

export function centerCameraOnDepth(camera: Camera, viewport: Viewport, depthM: number): Camera {
  'worklet';
  const { y } = projectToViewport({ mapX: 0, mapY: depthM / MAX_DEPTH_M }, viewport, camera);
  return panCamera(camera, viewport, { x: 0, y: viewport.height / 2 - y });
}

/** Centres `position` in the top `visibleHeight` points of the viewport. */
export function createFocusCamera(
  position: MapPosition,
  viewport: Viewport,
  zoom: number,
  visibleHeight: number,
): Camera {
  const point = projectToLayer(position, viewport, zoom);
  return clampCamera(
    { offsetX: viewport.width / 2 - point.x, offsetY: visibleHeight / 2 - point.y, zoom },
    viewport,
  );
}

function isPointInside(point: Point, area: Size, margin: number): boolean {
  'worklet';
  return (
    point.x >= margin &&
    point.x <= area.width - margin &&
    point.y >= margin &&
    point.y <= area.height - margin
  );
}

export function isPositionVisible(
  position: MapPosition,
  viewport: Viewport,
  camera: Camera,
): boolean {
  'worklet';
  return isPointInside(projectToViewport(position, viewport, camera), viewport, 0);
}

/** Returns `camera` when `position` is within the top `visibleHeight` points; otherwise centres it. */
export function revealPosition(
  camera: Camera,
  position: MapPosition,
  viewport: Viewport,
  visibleHeight: number,
): Camera {
  const point = projectToViewport(position, viewport, camera);
  return isPointInside(point, { width: viewport.width, height: visibleHeight }, REVEAL_MARGIN)
    ? camera
    : createFocusCamera(position, viewport, camera.zoom, visibleHeight);
}

export function isInitialCamera(camera: Camera): boolean {
  'worklet';
  return camera.zoom - MIN_ZOOM < 0.01 && Math.abs(camera.offsetY - SURFACE_MARGIN) < 8;
}

/**
 * The zoom at which to position an item at `mapY`. An item more than `margin` points outside the
 * viewport gets the zoom limit that keeps it outside, a constant, so a pinch does not update it.
 */
export function getCulledZoom(
  mapY: number,
  viewport: Viewport,
  camera: Camera,
  margin: number,
): number {
  'worklet';
  const { y } = projectToViewport({ mapX: 0, mapY }, viewport, camera);
  if (y < -margin) {
    return MIN_ZOOM;
  }
  return y > viewport.height + margin ? MAX_ZOOM : camera.zoom;
}
