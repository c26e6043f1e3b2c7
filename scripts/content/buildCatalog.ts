import { writeFileSync } from 'node:fs';

import { checkReferences } from './checkReferences';
import { createCatalog, createGuide } from './createCatalog';
import { readContent } from './readContent';

function writeJson(filePath: string, value: unknown): void {
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

export function buildCatalog(): void {
  const content = readContent();
  checkReferences(content);
  writeJson('src/data/catalog.json', createCatalog(content));
  writeJson('src/data/generated/guide.json', createGuide(content));
}
