import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Polygon } from 'geojson';

import { readContentFile } from '../content/parseContent';
import { createRangeSchema, type RangeRecord, reverseRings, seasSchema } from './rangeSchema';

const RANGES_DIRECTORY = 'content/ranges';
const SEAS_PATH = 'content/seas.geojson';
const EXTENSION = '.geojson';

export interface SpeciesRange extends RangeRecord {
  speciesId: string;
  excludedSeas: Polygon[];
}

/** Reads and validates every range file, in species id order. */
export function loadRanges(): SpeciesRange[] {
  const seas = readContentFile(seasSchema, SEAS_PATH).features;
  const rangeSchema = createRangeSchema(seas.map((sea) => sea.id));
  const fileNames = readdirSync(RANGES_DIRECTORY).filter((name) => name.endsWith(EXTENSION));

  return fileNames.sort().map((fileName) => {
    const record = readContentFile(rangeSchema, path.join(RANGES_DIRECTORY, fileName));
    const excludedSeas = seas
      .filter((sea) => record.excludedSeaIds.includes(sea.id))
      .map(({ geometry }) => ({ ...geometry, coordinates: reverseRings(geometry.coordinates) }));
    return { ...record, speciesId: path.basename(fileName, EXTENSION), excludedSeas };
  });
}
