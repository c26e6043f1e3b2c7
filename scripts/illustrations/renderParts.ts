import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { blurField, createField, type Field, readValue, smoothStep } from './field';
import { expandFlukes } from './flukes';
import { type Box, flattenShapes, measureBox } from './geometry';
import { computeIllumination, shadeChannel } from './lighting';
import { formatMarkings } from './markings';
import { IMAGE_SIZE, PIXELS_PER_UNIT, rasterizeMarkup } from './raster';
import { buildSurface, listSilhouettePaths, sampleSurface } from './surface';
import type { Fade, Part } from './types';

const TILE_MARGIN = 24;
/** A part's rim light and shadow fade in over this many lengths of its `rootFade`. */
const ROOT_SEPARATION_SCALE = 2.2;
const SHADOW = { offsetX: 3, offsetY: 7, blur: 5, opacity: 0.42, color: [3, 12, 24] };

/** Returns the image pixels that hold `part` and its shadow. */
function measureTile(part: Part): Box {
  const box = measureBox(flattenShapes(listSilhouettePaths(part)).flat(), TILE_MARGIN);
  const left = Math.max(0, Math.floor(box.left * PIXELS_PER_UNIT));
  const top = Math.max(0, Math.floor(box.top * PIXELS_PER_UNIT));
  const right = Math.min(IMAGE_SIZE.width, Math.ceil((box.left + box.width) * PIXELS_PER_UNIT));
  const bottom = Math.min(IMAGE_SIZE.height, Math.ceil((box.top + box.height) * PIXELS_PER_UNIT));
  return { left, top, width: right - left, height: bottom - top };
}

/** Rises from 0 to 1 along `fade`, over `lengthScale` times its length. Without `fade`, it is 1. */
function createFadeField(fade: Fade | undefined, lengthScale: number, tile: Box): Field {
  if (!fade) return createField(tile, () => 1);
  const { opaque, transparent } = fade;
  const [axisX, axisY] = [opaque[0] - transparent[0], opaque[1] - transparent[1]];
  return createField(tile, (index) => {
    const x = (tile.left + (index % tile.width)) / PIXELS_PER_UNIT - transparent[0];
    const y = (tile.top + Math.floor(index / tile.width)) / PIXELS_PER_UNIT - transparent[1];
    return smoothStep(0, lengthScale, (x * axisX + y * axisY) / (axisX ** 2 + axisY ** 2));
  });
}

function multiplyFields(first: Field, second: Field): Field {
  return createField(first, (index) => readValue(first, index) * readValue(second, index));
}

function createOverlay(pixels: Buffer, { left, top, width, height }: Box): OverlayOptions {
  return { input: pixels, raw: { width, height, channels: 4 }, left, top };
}

/** The `atop` blend mode confines the shadow to the parts that are already painted. */
function renderShadow(alpha: Field, tile: Box): OverlayOptions {
  const blurred = blurField(alpha, SHADOW.blur);
  const offset = SHADOW.offsetY * tile.width + SHADOW.offsetX;
  const pixels = Buffer.alloc(alpha.values.length * 4, Uint8Array.of(...SHADOW.color, 0));
  for (let index = 0; index < alpha.values.length; index++) {
    pixels[index * 4 + 3] = Math.round(255 * SHADOW.opacity * readValue(blurred, index - offset));
  }
  return { ...createOverlay(pixels, tile), blend: 'atop' };
}

async function renderPart(part: Part): Promise<OverlayOptions[]> {
  const tile = measureTile(part);
  const markup = formatMarkings(part.markings ?? []);
  const [pixels, surface] = await Promise.all([
    rasterizeMarkup(markup.pigment, part.color, tile),
    buildSurface(part, markup.relief, tile),
  ]);
  const alpha = multiplyFields(surface.coverage, createFadeField(part.rootFade, 1, tile));
  const separation = createFadeField(part.rootFade, ROOT_SEPARATION_SCALE, tile);

  for (let index = 0; index < alpha.values.length; index++) {
    pixels[index * 4 + 3] = Math.round(255 * readValue(alpha, index));
    if (pixels[index * 4 + 3] === 0) continue;
    const x = tile.left + (index % tile.width);
    const y = tile.top + Math.floor(index / tile.width);
    const illumination = computeIllumination(
      sampleSurface(surface, index),
      [x, y],
      readValue(separation, index),
    );
    for (const channel of [0, 1, 2] as const) {
      const pigment = (pixels[index * 4 + channel] ?? 0) / 255;
      const shaded = shadeChannel(pigment, channel, illumination, part.isFar ?? false);
      pixels[index * 4 + channel] = Math.round(255 * shaded);
    }
  }
  return [renderShadow(multiplyFields(alpha, separation), tile), createOverlay(pixels, tile)];
}

export function openPixels(pixels: Buffer): Sharp {
  return sharp(pixels, { raw: { ...IMAGE_SIZE, channels: 4 } });
}

/** Renders `parts`, from back to front, into the RGBA pixels of an `IMAGE_SIZE` image. */
export async function renderParts(parts: readonly Part[]): Promise<Buffer> {
  const overlays = await Promise.all(parts.flatMap(expandFlukes).map(renderPart));
  return openPixels(Buffer.alloc(IMAGE_SIZE.width * IMAGE_SIZE.height * 4))
    .composite(overlays.flat())
    .raw()
    .toBuffer();
}
