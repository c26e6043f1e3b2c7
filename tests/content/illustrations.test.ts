import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { illustrationsById } from '@/data/generated/illustrations';

import { listDrawingIds, loadDrawing } from '../../scripts/illustrations/loadDrawings';

const ASSET_DIRECTORY = 'assets/species';
const SIZE_BUDGET_BYTES = 2_000_000;

const speciesIds = readdirSync('content/species')
  .map((fileName) => path.basename(fileName, '.json'))
  .sort();

describe('species illustrations', () => {
  test('every species has exactly one drawing', () => {
    expect(listDrawingIds()).toEqual(speciesIds);
  });

  test('every species has an image and a thumbnail', () => {
    const missingPaths = speciesIds
      .flatMap((id) => [
        `${ASSET_DIRECTORY}/${id}.webp`,
        `${ASSET_DIRECTORY}/thumbnails/${id}.webp`,
      ])
      .filter((filePath) => !existsSync(filePath));

    expect(missingPaths).toEqual([]);
  });

  test('every description is a sentence', () => {
    for (const id of speciesIds) expect(loadDrawing(id).description).toMatch(/^[A-Z].{30,}\.$/);
  });

  test('the generated index has the current descriptions', () => {
    for (const id of speciesIds) {
      expect(illustrationsById[id].description).toBe(loadDrawing(id).description);
    }
  });

  test('no two species share a body outline', () => {
    const outlines = speciesIds.map((id) =>
      String(loadDrawing(id).parts.find((part) => part.name === 'body').outline),
    );

    expect(new Set(outlines).size).toBe(speciesIds.length);
  });

  test('no animal touches the edge of its image', () => {
    const edges = Object.values(illustrationsById).flatMap(({ bodyBounds }) =>
      Object.values(bodyBounds),
    );

    expect(edges.filter((edge) => edge <= 0 || edge >= 1)).toEqual([]);
  });

  test("the narwhal's body bounds exclude its tusk", () => {
    expect(illustrationsById.narwhal.bodyBounds.left).toBeGreaterThan(0.15);
  });

  test.each(['fin-whale', 'humpback-whale', 'orca'])('%s has a captioned second view', (id) => {
    expect(illustrationsById[id].secondView.caption).toMatch(/\w/);
  });

  test('all images together are within the size budget', () => {
    const totalBytes = readdirSync(ASSET_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith('.webp'))
      .reduce((sum, filePath) => sum + statSync(path.join(ASSET_DIRECTORY, filePath)).size, 0);

    expect(totalBytes).toBeLessThan(SIZE_BUDGET_BYTES);
  });
});
