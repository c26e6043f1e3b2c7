import fc from 'fast-check';

import { getSpecies, speciesList } from '@/data/catalog';
import { projectToLayer } from '@/domain/camera';
import { hasOverlap, layoutLabels } from '@/domain/labelLayout';
import { createMapTargets } from '@/domain/mapTargets';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const VIEWPORT = { width: 326, height: 560, maxMapY: 1.06 };
const targets = createMapTargets(speciesList);

function runLayout(overrides) {
  return layoutLabels({
    targets,
    litSpeciesIds: new Set(),
    selectedTargetId: null,
    obstacles: [],
    viewport: VIEWPORT,
    zoom: 1,
    ...overrides,
  });
}

test('no label overlaps another', () => {
  const property = fc.property(
    fc.double({ min: 1, max: 8, noNaN: true }),
    fc.subarray(speciesList.map(({ id }) => id)),
    (zoom, litIds) => {
      const labels = runLayout({ zoom, litSpeciesIds: new Set(litIds) });
      const areas = targets
        .filter(({ id }) => labels.has(id))
        .map((target) => {
          const label = labels.get(target.id);
          const center = projectToLayer(target, VIEWPORT, zoom);
          return { ...label, x: label.x + center.x, y: label.y + center.y };
        });
      expect(
        areas.filter((area) => areas.some((other) => other !== area && hasOverlap(area, other))),
      ).toEqual([]);
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
});

test('a lit star gets the only free area before a dim one', () => {
  const pair = ['dim', 'lit'].map((id) => ({
    ...targets[0],
    id,
    species: getSpecies('orca'),
    mapX: 0.5,
    mapY: 0.5,
    radius: 1,
    labelText: 'Orca',
  }));
  const { x, y } = projectToLayer(pair[0], VIEWPORT, 1);
  const obstacles = [
    { x: 0, y: y - 100, width: x, height: 200 },
    { x, y: y - 100, width: 200, height: 92 },
    { x, y: y + 8, width: 200, height: 92 },
  ];
  expect([
    ...runLayout({ targets: pair, obstacles, litSpeciesIds: new Set(['lit']) }).keys(),
  ]).toEqual(['lit']);
});

test('every record marker has a label at 1×', () => {
  const labels = runLayout({});
  expect(targets.filter(({ id, kind }) => kind === 'maxDive' && !labels.has(id))).toEqual([]);
});
