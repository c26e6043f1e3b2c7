import type { ImageBounds } from '../../src/types/images';

const OPAQUE_THRESHOLD = 128;

/** Returns the smallest rectangle that holds every opaque pixel of the RGBA image `pixels`. */
export function measureOpaqueBounds(
  pixels: Uint8Array,
  { width, height }: { width: number; height: number },
): ImageBounds {
  const bounds = { left: 1, top: 1, right: 0, bottom: 0 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if ((pixels[(y * width + x) * 4 + 3] ?? 0) < OPAQUE_THRESHOLD) continue;
      bounds.left = Math.min(bounds.left, x / width);
      bounds.top = Math.min(bounds.top, y / height);
      bounds.right = Math.max(bounds.right, (x + 1) / width);
      bounds.bottom = Math.max(bounds.bottom, (y + 1) / height);
    }
  }
  return bounds;
}
