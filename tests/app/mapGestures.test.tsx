import { screen } from '@testing-library/react-native';

import { getSpecies, speciesList } from '@/data/catalog';
import { INITIAL_CAMERA } from '@/domain/camera';

import {
  createPinchEvent,
  emitGesture,
  getStarPoint,
  panMap,
  panToDepth,
  pinchMap,
  queryPreview,
  readCamera,
  readRuler,
  tapMap,
  tapTarget,
} from '../support/map';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

beforeEach(() => renderApp());

describe('pan', () => {
  test('the map follows the finger', async () => {
    await panMap(0, -200);
    expect(readCamera().offsetY).toBe(INITIAL_CAMERA.offsetY - 200);
  });

  test('the map keeps moving after a fling', async () => {
    // Reanimated's decay applies friction per frame, so the frames must have a display's interval.
    const frameSpy = jest
      .spyOn(globalThis, 'requestAnimationFrame')
      .mockImplementation((callback) => setTimeout(() => callback(performance.now()), 16));
    await panMap(0, -200, -1500);
    const { offsetY } = readCamera();
    await advanceTime(300);
    frameSpy.mockRestore();
    expect(readCamera().offsetY).toBeLessThan(offsetY - 100);
  });

  test('a fling stops at the surface', async () => {
    await panToDepth(300);
    await panMap(0, 10, 8000);
    await advanceTime(2000);
    expect(readCamera()).toEqual(INITIAL_CAMERA);
  });

  test('the jump of the centre when a finger lifts is ignored', async () => {
    const createEvent = (translationY, numberOfPointers) => ({
      translationX: 0,
      translationY,
      velocityX: 0,
      velocityY: 0,
      numberOfPointers,
    });
    await emitGesture('map-pan', [
      createEvent(0, 2),
      createEvent(0, 2),
      createEvent(-100, 2),
      createEvent(-400, 1),
      createEvent(-410, 1),
    ]);
    expect(readCamera().offsetY).toBe(INITIAL_CAMERA.offsetY - 110);
  });
});

describe('pinch', () => {
  test('the star under the focal point stays in position', async () => {
    const point = getStarPoint('orca');
    await pinchMap(3, point);
    expect(getStarPoint('orca')).toEqual({
      x: expect.closeTo(point.x),
      y: expect.closeTo(point.y),
    });
  });

  test.each([
    [20, 8],
    [0.2, 1],
  ])('a scale of %d is limited to %d×', async (scale, expectedZoom) => {
    await pinchMap(scale);
    expect(readCamera().zoom).toBeCloseTo(expectedZoom);
  });

  test('an update with a single pointer elsewhere leaves the camera unchanged', async () => {
    await panMap(0, -50);
    const point = getStarPoint('orca');
    const pinchEvents = [1, 1, 4].map((scale) => createPinchEvent(scale, point));
    await emitGesture('map-pinch', [...pinchEvents, createPinchEvent(6, { x: 5, y: 500 }, 1)]);
    expect(readCamera().zoom).toBeCloseTo(4);
    expect(getStarPoint('orca')).toEqual({
      x: expect.closeTo(point.x),
      y: expect.closeTo(point.y),
    });
  });
});

describe('return to the surface', () => {
  test('the return is still in progress before 400 ms', async () => {
    await panToDepth(1500);
    const { offsetY } = readCamera();
    await emitGesture('map-double-tap', [{}], 300);
    expect(readCamera().offsetY).toBeGreaterThan(offsetY);
    expect(readCamera().offsetY).toBeLessThan(INITIAL_CAMERA.offsetY);
  });

  test('the Surface button is absent at the initial camera', () => {
    expect(screen.queryByLabelText('Surface')).toBeNull();
  });

  test('the Surface button resets the camera', async () => {
    await panToDepth(900);
    await pressControl('Surface');
    await advanceTime(450);
    expect(readCamera()).toEqual(INITIAL_CAMERA);
  });
});

describe('ruler', () => {
  test.each([
    [200, '200 m', 'Sunlit'],
    [201, '201 m', 'Twilight'],
    [2000, '2,000 m', 'Deep'],
    [2500, '2,500 m', 'Abyss'],
    [3100, '– m', 'Unknown'],
  ])('at %d m it reads %s, %s', async (depthM, depth, zone) => {
    await panToDepth(depthM);
    expect(readRuler()).toEqual({ depth, zone });
  });

  test('dragging the thumb moves the camera', async () => {
    await emitGesture('ruler-pan', [{ y: 20 }, { y: 20 }, { y: 300 }]);
    expect(readRuler().zone).toBe('Deep');
  });
});

describe('tap', () => {
  test('each of the 48 stars is selected or listed when its centre is tapped at 1×', async () => {
    const unreachableIds = [];
    for (const { id, nameEn } of speciesList) {
      await tapTarget(id);
      if (!queryPreview(id) && !screen.queryByLabelText(`Nearby: ${nameEn}`)) {
        unreachableIds.push(id);
      }
    }
    expect(unreachableIds).toEqual([]);
  });

  test('a listed neighbour can be selected', async () => {
    await tapTarget('blue-whale');
    await pressControl(`Nearby: ${getSpecies('fin-whale').nameEn}`);
    expect(queryPreview('fin-whale')).toBeOnTheScreen();
  });

  test('a record marker opens the preview of its species with the record', async () => {
    await tapTarget('cuviers-beaked-whale-max-dive');
    expect(queryPreview('cuviers-beaked-whale')).toHaveTextContent(/Record dive 2,992 m/);
  });

  test('a tap on empty water closes the preview', async () => {
    await tapTarget('sperm-whale');
    await tapMap({ x: 1, y: 1 });
    expect(queryPreview('sperm-whale')).toBeNull();
  });
});
