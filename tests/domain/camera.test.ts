import fc from 'fast-check';

import {
  centerCameraOnDepth,
  clampCamera,
  createFocusCamera,
  FOCUS_ZOOM,
  getCenterDepthM,
  getCulledZoom,
  INITIAL_CAMERA,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  projectToViewport,
  revealPosition,
  zoomCamera,
} from '@/domain/camera';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const VIEWPORT = { width: 326, height: 560, maxMapY: 1.06 };

const createNumbers = (min, max) => fc.double({ min, max, noNaN: true });
const viewports = fc.record({
  width: createNumbers(250, 370),
  height: createNumbers(320, 720),
  maxMapY: fc.constant(1.06),
});
const positions = fc.record({ mapX: createNumbers(0, 1), mapY: createNumbers(0, 1.06) });
const points = fc.record({ x: createNumbers(0, 250), y: createNumbers(0, 320) });
const cameras = fc
  .record({
    offsetX: createNumbers(-3000, 300),
    offsetY: createNumbers(-50_000, 300),
    zoom: createNumbers(MIN_ZOOM, MAX_ZOOM),
  })
  .map((camera) => clampCamera(camera, VIEWPORT));

const checkProperty = (...args) => fc.assert(fc.property(...args), PROPERTY_OPTIONS);

test('at 1× every viewport spans 300 m', () => {
  checkProperty(viewports, (viewport) => {
    const { y } = projectToViewport({ mapX: 0, mapY: 300 / 3000 }, viewport, INITIAL_CAMERA);
    expect(y - INITIAL_CAMERA.offsetY).toBeCloseTo(viewport.height);
  });
});

test('the initial camera is centred in the sunlit zone on every viewport', () => {
  checkProperty(viewports, (viewport) => {
    expect(getCenterDepthM(INITIAL_CAMERA, viewport)).toBeLessThanOrEqual(200);
  });
});

test('any sequence of pans and pinches keeps part of the map in the viewport', () => {
  const steps = fc.array(
    fc.record({
      x: createNumbers(-9000, 9000),
      y: createNumbers(-90_000, 90_000),
      factor: createNumbers(0.01, 50),
      focalPoint: points,
    }),
  );
  checkProperty(viewports, steps, (viewport, stepList) => {
    const camera = stepList.reduce(
      (current, step) =>
        zoomCamera(panCamera(current, viewport, step), viewport, step.factor, step.focalPoint),
      INITIAL_CAMERA,
    );
    const topLeft = projectToViewport({ mapX: 0, mapY: 0 }, viewport, camera);
    const bottomRight = projectToViewport({ mapX: 1, mapY: viewport.maxMapY }, viewport, camera);
    expect(
      Math.min(
        viewport.width - topLeft.x,
        viewport.height - topLeft.y,
        bottomRight.x,
        bottomRight.y,
      ),
    ).toBeGreaterThan(0);
  });
});

test('the zoom stays between 1× and 8×', () => {
  checkProperty(cameras, createNumbers(0.001, 1000), points, (camera, factor, focalPoint) => {
    const { zoom } = zoomCamera(camera, VIEWPORT, factor, focalPoint);
    expect(zoom >= 1 && zoom <= 8).toBe(true);
  });
});

test('zooming in on the middle of the map keeps the focal position fixed', () => {
  const middlePositions = fc.record({
    mapX: createNumbers(0.4, 0.6),
    mapY: createNumbers(0.2, 0.8),
  });
  checkProperty(middlePositions, createNumbers(1, 8), (position, factor) => {
    const camera = createFocusCamera(position, VIEWPORT, MIN_ZOOM, 300);
    const focalPoint = projectToViewport(position, VIEWPORT, camera);
    expect(
      projectToViewport(position, VIEWPORT, zoomCamera(camera, VIEWPORT, factor, focalPoint)),
    ).toEqual({ x: expect.closeTo(focalPoint.x), y: expect.closeTo(focalPoint.y) });
  });
});

test('at the focus zoom any position is centred in the visible area', () => {
  checkProperty(positions, createNumbers(200, 400), (position, visibleHeight) => {
    const camera = createFocusCamera(position, VIEWPORT, FOCUS_ZOOM, visibleHeight);
    expect(projectToViewport(position, VIEWPORT, camera)).toEqual({
      x: expect.closeTo(VIEWPORT.width / 2),
      y: expect.closeTo(visibleHeight / 2),
    });
  });
});

test('revealing a position that is in view leaves the camera unchanged', () => {
  expect(revealPosition(INITIAL_CAMERA, { mapX: 0.5, mapY: 0.02 }, VIEWPORT, 300)).toBe(
    INITIAL_CAMERA,
  );
});

test('centring on a depth makes it the centre depth', () => {
  checkProperty(cameras, createNumbers(150, 3000), (camera, depthM) => {
    expect(getCenterDepthM(centerCameraOnDepth(camera, VIEWPORT, depthM), VIEWPORT)).toBeCloseTo(
      depthM,
    );
  });
});

test('a culled item is drawn outside the viewport and its margin', () => {
  checkProperty(cameras, positions, (camera, position) => {
    const zoom = getCulledZoom(position.mapY, VIEWPORT, camera, 100);
    const { y } = projectToViewport(position, VIEWPORT, { ...camera, zoom });
    expect(zoom === camera.zoom || y < -100 || y > VIEWPORT.height + 100).toBe(true);
  });
});
