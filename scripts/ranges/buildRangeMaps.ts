import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { type BaseMap, loadBaseMap } from './baseMap';
import { loadRanges, type SpeciesRange } from './loadRanges';
import { createMapFrame } from './mapFrame';
import { renderRangeMap } from './renderRangeMap';

const IMAGE_DIRECTORY = 'assets/ranges';
export const RANGE_INDEX_PATH = 'src/data/generated/rangeMaps.ts';

const WEBP_OPTIONS = { quality: 62, alphaQuality: 40, effort: 6, smartSubsample: true };

function getImageName(range: SpeciesRange): string {
  return `${range.speciesId}.webp`;
}

export function renderRangeIndex(ranges: SpeciesRange[]): string {
  const entries = ranges.map((range) => {
    const { width, height } = createMapFrame(range.view);
    return `  '${range.speciesId}': {
    image: require('../../../${IMAGE_DIRECTORY}/${getImageName(range)}'),
    aspectRatio: ${width} / ${height},
    isFormerRange: ${range.isFormerRange},
  },\n`;
  });
  return `// Generated from content/ranges by \`npm run build:content\`. Do not edit.
import type { RangeMap } from '@/types/images';

export const rangeMapsById: Record<string, RangeMap> = {
${entries.join('')}};
`;
}

async function writeRangeImage(range: SpeciesRange, baseMap: BaseMap): Promise<void> {
  try {
    const svg = await renderRangeMap(range, createMapFrame(range.view), baseMap);
    await sharp(Buffer.from(svg))
      .webp(WEBP_OPTIONS)
      .toFile(path.join(IMAGE_DIRECTORY, getImageName(range)));
  } catch (error) {
    throw new Error(`content/ranges/${range.speciesId}.geojson: ${String(error)}`, {
      cause: error,
    });
  }
}

async function removeOrphanedImages(ranges: SpeciesRange[]): Promise<void> {
  const expectedNames = new Set(ranges.map(getImageName));
  for (const name of await readdir(IMAGE_DIRECTORY)) {
    if (!expectedNames.has(name)) {
      await rm(path.join(IMAGE_DIRECTORY, name));
    }
  }
}

/** Renders content/ranges to assets/ranges and writes the index that the app imports. */
export async function buildRangeMaps(): Promise<void> {
  const ranges = loadRanges();
  const baseMap = loadBaseMap();
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  for (const range of ranges) {
    await writeRangeImage(range, baseMap);
  }
  await removeOrphanedImages(ranges);
  await mkdir(path.dirname(RANGE_INDEX_PATH), { recursive: true });
  await writeFile(RANGE_INDEX_PATH, renderRangeIndex(ranges));
}
