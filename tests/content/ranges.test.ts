import { readdirSync, readFileSync, statSync } from 'node:fs';

import { geoContains, geoPath } from 'd3-geo';
import sharp from 'sharp';

import { parseContent } from '../../scripts/content/parseContent';
import { RANGE_INDEX_PATH, renderRangeIndex } from '../../scripts/ranges/buildRangeMaps';
import { smoothGeometry } from '../../scripts/ranges/geometry';
import { loadRanges } from '../../scripts/ranges/loadRanges';
import { createMapFrame } from '../../scripts/ranges/mapFrame';
import { createRangeSchema } from '../../scripts/ranges/rangeSchema';
import { renderLabel } from '../../scripts/ranges/renderLabel';

const MAX_TOTAL_IMAGE_BYTES = 1_500_000;

const ranges = loadRanges();
const speciesIds = ranges.map((range) => range.speciesId);

function getRange(speciesId) {
  return ranges.find((range) => range.speciesId === speciesId);
}

function containsPosition(range, position) {
  return (
    range.features.some((feature) => geoContains(smoothGeometry(feature.geometry), position)) &&
    !range.excludedSeas.some((sea) => geoContains(sea, position))
  );
}

/** Whether the image has the range's cyan, rather than the color of land or sea, at `position`. */
async function isDrawnAsRange(speciesId, position) {
  const [x, y] = createMapFrame(getRange(speciesId).view).projection(position).map(Math.round);
  const [red, , blue] = await sharp(`assets/ranges/${speciesId}.webp`)
    .extract({ left: x, top: y, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return blue - red > 70;
}

describe('range files', () => {
  test('every species has one', () => {
    const recordIds = readdirSync('content/species').map((name) => name.replace('.json', ''));
    expect(speciesIds).toEqual(recordIds.sort());
  });

  test('only the baiji has a former range', () => {
    const formerRanges = ranges.filter((range) => range.isFormerRange);
    expect(formerRanges.map((range) => range.speciesId)).toEqual(['baiji']);
  });

  test.each([
    ['Caspian Sea', [50.5, 42], []],
    ['Baltic Sea', [19, 56], ['harbour-porpoise']],
    ['Black Sea', [34, 43], ['common-bottlenose-dolphin', 'common-dolphin', 'harbour-porpoise']],
    ['Hudson Bay', [-85, 62], ['beluga', 'bowhead-whale', 'narwhal', 'orca']],
  ])('the %s is in the range of its own species only', (_seaName, position, expectedIds) => {
    const matchingRanges = ranges.filter((range) => containsPosition(range, position));
    expect(matchingRanges.map((range) => range.speciesId)).toEqual(expectedIds);
  });

  test.each(
    ranges.filter((range) => range.view.projection !== 'world').map((range) => range.speciesId),
  )('the view of %s contains its whole range', (speciesId) => {
    const range = getRange(speciesId);
    const { projection, width, height } = createMapFrame(range.view);
    const [[left, top], [right, bottom]] = geoPath(projection).bounds({
      type: 'GeometryCollection',
      geometries: range.features.map((feature) => smoothGeometry(feature.geometry)),
    });
    expect(Math.min(left, top, width - right, height - bottom)).toBeGreaterThanOrEqual(0);
  });
});

describe('validation', () => {
  const filePath = 'content/ranges/vaquita.geojson';

  function parseEditedRange(editRange) {
    const range = JSON.parse(readFileSync(filePath, 'utf8'));
    editRange(range);
    return parseContent(createRangeSchema(['red-sea']), range, filePath);
  }

  test('an invalid latitude names the file, the field and the value', () => {
    expect(() => parseEditedRange((range) => (range.view.center[1] = 131))).toThrow(
      `${filePath}: view.center.1 = 131`,
    );
  });

  test('an unknown sea is rejected', () => {
    expect(() => parseEditedRange((range) => range.excludedSeaIds.push('dead-sea'))).toThrow(
      'excludedSeaIds.0 = "dead-sea"',
    );
  });

  test('an open ring is rejected', () => {
    expect(() =>
      parseEditedRange((range) => range.features[0].geometry.coordinates[0].pop()),
    ).toThrow('expected the last position to equal the first');
  });

  test('a clockwise ring is rejected', () => {
    expect(() =>
      parseEditedRange((range) => range.features[0].geometry.coordinates[0].reverse()),
    ).toThrow('expected a counterclockwise ring');
  });

  test('a line in the sea is rejected', () => {
    expect(() =>
      parseEditedRange(({ features: [feature] }) => {
        feature.geometry = { type: 'LineString', coordinates: feature.geometry.coordinates[0] };
      }),
    ).toThrow('features.0.properties.habitat = "sea"');
  });

  test('a label outside the view is rejected', async () => {
    const label = { text: 'Iceland', kind: 'land', position: [-19, 65] };
    await expect(renderLabel(label, createMapFrame(getRange('vaquita').view))).rejects.toThrow(
      '"Iceland" at [-19,65] extends outside the view',
    );
  });
});

describe('generated maps', () => {
  test('the index matches the range files', () => {
    expect(readFileSync(RANGE_INDEX_PATH, 'utf8')).toBe(renderRangeIndex(ranges));
  });

  test.each(speciesIds)('the image of %s has the size of its view', async (speciesId) => {
    const { width, height } = createMapFrame(getRange(speciesId).view);
    expect(await sharp(`assets/ranges/${speciesId}.webp`).metadata()).toMatchObject({
      width,
      height,
    });
  });

  test('the images total at most 1.5 MB', () => {
    const totalBytes = readdirSync('assets/ranges')
      .map((name) => statSync(`assets/ranges/${name}`).size)
      .reduce((sum, size) => sum + size);
    expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_IMAGE_BYTES);
  });

  test.each([
    ['vaquita', 'the water off San Felipe', [-114.6, 31.1]],
    ['baiji', 'Poyang Lake', [116.25, 29.1]],
    ['narwhal', 'Baffin Bay', [-66, 73]],
    ['northern-bottlenose-whale', 'the Gully', [-59, 43.8]],
    ['dalls-porpoise', 'the antimeridian', [180, 46]],
    ['sperm-whale', 'the Mediterranean', [18, 35]],
    ['antarctic-minke-whale', 'the Weddell Sea', [-40, -70]],
  ])('the map of %s includes %s', async (speciesId, _placeName, position) => {
    expect(await isDrawnAsRange(speciesId, position)).toBe(true);
  });

  test.each([
    ['vaquita', 'the middle of the gulf', [-113.5, 30.8]],
    ['short-finned-pilot-whale', 'the Mediterranean', [18, 35]],
    ['longmans-beaked-whale', 'the Atlantic', [-5, -10]],
    ['long-finned-pilot-whale', 'the North Pacific', [-160, 45]],
    ['harbour-porpoise', 'the middle of the Pacific', [-160, 40]],
  ])('the map of %s excludes %s', async (speciesId, _placeName, position) => {
    expect(await isDrawnAsRange(speciesId, position)).toBe(false);
  });
});
