import { getSpecies } from '@/data/catalog';
import { INITIAL_CAMERA, projectToViewport } from '@/domain/camera';
import { connectPoints } from '@/domain/constellation';
import { createMapTargets, findTargetsNear } from '@/domain/mapTargets';

const VIEWPORT = { width: 352, height: 600, maxMapY: 1 };

const createSpecies = (id, fields) => ({
  ...getSpecies('orca'),
  id,
  maxDiveDepthM: null,
  mapY: 0.02,
  ...fields,
});

test.each([
  [1000, ['star']],
  [1001, ['star', 'maxDive']],
])('a record dive of %d m gives the targets %j', (maxDiveDepthM, expectedKinds) => {
  expect(createMapTargets([createSpecies('a', { maxDiveDepthM })]).map(({ kind }) => kind)).toEqual(
    expectedKinds,
  );
});

describe('findTargetsNear', () => {
  // The targets are 30 pt apart.
  const targets = createMapTargets([
    createSpecies('left', { mapX: 0.4 }),
    createSpecies('right', { mapX: 0.5 }),
  ]);
  const { x, y } = projectToViewport(targets[0], VIEWPORT, INITIAL_CAMERA);
  const findIds = (offsetX) =>
    findTargetsNear({ x: x + offsetX, y }, targets, VIEWPORT, INITIAL_CAMERA).map(({ id }) => id);

  test('lists the nearest target first', () => {
    expect(findIds(20)).toEqual(['right', 'left']);
  });

  test('reaches 22 pt and no further', () => {
    expect([findIds(-21.9), findIds(-22.1)]).toEqual([['left'], []]);
  });
});

test('connectPoints joins each point to its nearest neighbours', () => {
  const segments = connectPoints([0, 100, 10, 95].map((x) => ({ x, y: 0 })));
  expect(segments.map(({ length }) => length)).toEqual([10, 85, 5]);
});
