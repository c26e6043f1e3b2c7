import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Drawing } from './types';

const DRAWING_DIRECTORY = path.resolve('content/illustrations');

export function listDrawingIds(): string[] {
  return readdirSync(DRAWING_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'))
    .sort();
}

export function loadDrawing(id: string): Drawing {
  const filePath = path.join(DRAWING_DIRECTORY, `${id}.ts`);
  const { drawing }: { drawing?: Drawing } = createRequire(filePath)(filePath);
  if (!drawing) throw new Error(`${filePath} has no export named "drawing"`);
  return drawing;
}
