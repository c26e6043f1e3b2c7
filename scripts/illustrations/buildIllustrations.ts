import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ImageBounds } from '../../src/types/images';
import { measureOpaqueBounds } from './bounds';
import { createContactSheet, type SheetCell } from './contactSheet';
import { CANVAS_WIDTH, flattenShapes, measureBox } from './geometry';
import { listDrawingIds, loadDrawing } from './loadDrawings';
import { IMAGE_SIZE } from './raster';
import { openPixels, renderParts } from './renderParts';
import { listSilhouettePaths } from './surface';
import type { Drawing } from './types';

const MODULE_PATH = 'src/data/generated/illustrations.ts';
const CONTACT_SHEET_PATH = 'docs/images/contact-sheet.webp';

const IMAGE_FORMATS = {
  image: { directory: 'assets/species', width: IMAGE_SIZE.width, quality: 88 },
  thumbnail: { directory: 'assets/species/thumbnails', width: 330, quality: 85 },
  secondView: { directory: 'assets/species/second-views', width: 990, quality: 85 },
};

async function writeOutput(filePath: string, content: Buffer | string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

/** Writes `pixels` as a WebP asset, and returns the expression that requires the asset. */
async function writeAsset(
  id: string,
  pixels: Buffer,
  format: keyof typeof IMAGE_FORMATS,
): Promise<string> {
  const { directory, width, quality } = IMAGE_FORMATS[format];
  const filePath = `${directory}/${id}.webp`;
  const image = openPixels(pixels).resize(width).webp({ quality, smartSubsample: true, effort: 5 });
  await writeOutput(filePath, await image.toBuffer());
  return `require('../../../${filePath}')`;
}

/** A tusk is not body length, so the left edge comes from the outline of the `body` part. */
function measureBodyBounds(id: string, drawing: Drawing, pixels: Buffer): ImageBounds {
  const body = drawing.parts.find((part) => part.name === 'body');
  if (!body) throw new Error(`Drawing "${id}" has no part named "body"`);
  const bodyBox = measureBox(flattenShapes(listSilhouettePaths(body)).flat());
  return { ...measureOpaqueBounds(pixels, IMAGE_SIZE), left: bodyBox.left / CANVAS_WIDTH };
}

function formatBounds(bounds: ImageBounds): string {
  const edges = Object.entries(bounds).map(([edge, value]) => `${edge}: ${value.toFixed(4)}`);
  return `{ ${edges.join(', ')} }`;
}

async function buildSecondView(id: string, { secondView }: Drawing): Promise<string> {
  if (!secondView) return 'null';
  const image = await writeAsset(id, await renderParts(secondView.parts), 'secondView');
  return `{ image: ${image}, caption: ${JSON.stringify(secondView.caption)} }`;
}

/** Writes the assets of one species, and returns its entry in the generated module. */
async function buildEntry(id: string, drawing: Drawing, pixels: Buffer): Promise<string> {
  return `  '${id}': {
    image: ${await writeAsset(id, pixels, 'image')},
    thumbnail: ${await writeAsset(id, pixels, 'thumbnail')},
    description: ${JSON.stringify(drawing.description)},
    bodyBounds: ${formatBounds(measureBodyBounds(id, drawing, pixels))},
    secondView: ${await buildSecondView(id, drawing)},
  },`;
}

function formatModule(entries: readonly string[]): string {
  return `// Generated from content/illustrations by \`npm run build:content\`. Do not edit.
import type { SpeciesIllustration } from '@/types/images';

export const illustrationsById: Record<string, SpeciesIllustration> = {
${entries.join('\n')}
};
`;
}

/** Renders every drawing into the app's assets, their index module and the contact sheet. */
export async function buildIllustrations(): Promise<void> {
  const entries: string[] = [];
  const cells: SheetCell[] = [];
  for (const id of listDrawingIds()) {
    const drawing = loadDrawing(id);
    const pixels = await renderParts(drawing.parts);
    entries.push(await buildEntry(id, drawing, pixels));
    cells.push({ label: id, pixels });
  }
  await writeOutput(MODULE_PATH, formatModule(entries));

  const sheet = await createContactSheet(cells, { columnCount: 4, cellWidth: 500 });
  await writeOutput(CONTACT_SHEET_PATH, await sheet.webp({ quality: 85 }).toBuffer());
}
