import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Comparison, Family, Landmark, Region } from '@/types/species';

import { readContentFile } from './parseContent';
import {
  comparisonsSchema,
  familiesSchema,
  landmarksSchema,
  regionsSchema,
  type SpeciesRecord,
  speciesRecordSchema,
} from './schemas';

export interface ContentFile<Value> {
  filePath: string;
  value: Value;
}

export interface Content {
  families: Family[];
  regions: Region[];
  landmarks: Landmark[];
  speciesFiles: ContentFile<SpeciesRecord>[];
  comparisonFiles: ContentFile<Comparison[]>[];
}

function listFiles(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => path.posix.join(directory, fileName));
}

/** Reads content/ and validates each file on its own. */
export function readContent(): Content {
  return {
    families: readContentFile(familiesSchema, 'content/families.json'),
    regions: readContentFile(regionsSchema, 'content/regions.json'),
    landmarks: readContentFile(landmarksSchema, 'content/landmarks.json'),
    speciesFiles: listFiles('content/species').map((filePath) => ({
      filePath,
      value: readContentFile(speciesRecordSchema, filePath),
    })),
    comparisonFiles: listFiles('content/comparisons').map((filePath) => ({
      filePath,
      value: readContentFile(comparisonsSchema, filePath),
    })),
  };
}
