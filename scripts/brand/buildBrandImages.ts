import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MARK_COLOURS, MARK_SIZE } from '../../content/brand/mark';
import { renderColourMark, renderMonochromeMark } from './renderMark';

const OUTPUT_DIRECTORY = 'assets/brand';

/** Fits the mark in the safe zone of an Android adaptive icon: a circle of 66 dp in 108 dp. */
const SAFE_ZONE_SCALE = 0.58;

type BrandImage = {
  fileName: string;
  pixelSize: number;
  renderMark: () => string;
  markScale: number;
  isOpaque?: boolean;
};

const BRAND_IMAGES: BrandImage[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    renderMark: renderColourMark,
    markScale: 0.95,
    isOpaque: true,
  },
  {
    fileName: 'adaptive-icon.png',
    pixelSize: 512,
    renderMark: renderColourMark,
    markScale: SAFE_ZONE_SCALE,
  },
  {
    fileName: 'monochrome-icon.png',
    pixelSize: 512,
    renderMark: renderMonochromeMark,
    markScale: SAFE_ZONE_SCALE,
  },
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    renderMark: renderMonochromeMark,
    markScale: 1.1,
  },
  { fileName: 'splash-icon.png', pixelSize: 768, renderMark: renderColourMark, markScale: 1 },
];

async function writeBrandImage({
  fileName,
  pixelSize,
  renderMark,
  markScale,
  isOpaque,
}: BrandImage): Promise<void> {
  const offset = (MARK_SIZE * (1 - markScale)) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
      <g transform="translate(${offset} ${offset}) scale(${markScale})">${renderMark()}</g>
    </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque ? { background: MARK_COLOURS.canvas } : false)
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

/** Renders the app icons and the splash image into `assets/brand`, relative to the project root. */
export async function buildBrandImages(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(BRAND_IMAGES.map(writeBrandImage));
}
