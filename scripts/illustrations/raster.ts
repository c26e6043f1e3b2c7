import sharp from 'sharp';

import { createField, type Field } from './field';
import { type Box, CANVAS_WIDTH, flattenShapes } from './geometry';
import { formatPolygons } from './layers';
import type { Paths } from './types';

export const IMAGE_SIZE = { width: 1320, height: 660 };
export const PIXELS_PER_UNIT = IMAGE_SIZE.width / CANVAS_WIDTH;

/** Rasterises `markup` (canvas units) over `background` into the RGBA pixels of `tile` (pixels). */
export function rasterizeMarkup(markup: string, background: string, tile: Box): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${tile.width}" height="${tile.height}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(${-tile.left} ${-tile.top}) scale(${PIXELS_PER_UNIT})">${markup}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
}

/** Rasterises greyscale `markup` into values from 0 (black) to 1 (white). */
export async function rasterizeField(
  markup: string,
  background: string,
  tile: Box,
): Promise<Field> {
  const pixels = await rasterizeMarkup(markup, background, tile);
  return createField(tile, (index) => (pixels[index * 4] ?? 0) / 255);
}

export function rasterizeCoverage(shapes: Paths, tile: Box): Promise<Field> {
  return rasterizeField(
    `<g fill="#fff">${formatPolygons(flattenShapes(shapes))}</g>`,
    '#000',
    tile,
  );
}
