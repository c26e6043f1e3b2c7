import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from './geometry';
import { openPixels } from './renderParts';

const WATER_COLOR = '#0a2a45';
const GRID_SPACING = 50;

export interface SheetCell {
  label: string;
  pixels: Buffer;
}

interface SheetLayout {
  columnCount: number;
  cellWidth: number;
  background?: string;
  hasGrid?: boolean;
}

function formatGrid(): string {
  const lines = Array.from({ length: CANVAS_WIDTH / GRID_SPACING }, (_, index) => {
    const offset = index * GRID_SPACING;
    return `<path d="M${offset} 0V${CANVAS_HEIGHT}M0 ${offset}H${CANVAS_WIDTH}" stroke="#ffd166" stroke-opacity="${index % 2 === 0 ? 0.35 : 0.15}"/>
      <text x="${offset + 2}" y="12">${offset}</text><text x="2" y="${offset - 2}">${offset}</text>`;
  });
  return `<g font-size="12" fill="#ffd166">${lines.join('')}</g>`;
}

function formatAnnotations(label: string, { cellWidth, hasGrid }: SheetLayout): string {
  const fontSize = (15 * CANVAS_WIDTH) / cellWidth;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${cellWidth}" height="${cellWidth / 2}" viewBox="0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}" font-family="sans-serif">
    ${hasGrid ? formatGrid() : ''}
    <text x="${CANVAS_WIDTH / 2}" y="${CANVAS_HEIGHT - 14}" text-anchor="middle" font-size="${fontSize}" fill="#b9d3e6">${label}</text>
  </svg>`;
}

/** Lays out `cells` in rows. `layout.cellWidth` must be even. */
export async function createContactSheet(
  cells: readonly SheetCell[],
  layout: SheetLayout,
): Promise<Sharp> {
  const { columnCount, cellWidth, background = WATER_COLOR } = layout;
  const cellHeight = cellWidth / 2;
  const overlays = await Promise.all(
    cells.map(async ({ label, pixels }, index): Promise<OverlayOptions[]> => {
      const left = (index % columnCount) * cellWidth;
      const top = Math.floor(index / columnCount) * cellHeight;
      return [
        { input: await openPixels(pixels).resize(cellWidth).png().toBuffer(), left, top },
        { input: Buffer.from(formatAnnotations(label, layout)), left, top },
      ];
    }),
  );
  const width = columnCount * cellWidth;
  const height = Math.ceil(cells.length / columnCount) * cellHeight;
  return sharp({ create: { width, height, channels: 3, background } }).composite(overlays.flat());
}
