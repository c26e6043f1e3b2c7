import sharp from 'sharp';

import { colors } from '@/theme/colors';

const WIDTH = 600;
const HEIGHT = 760;

/** Each ray is [x at the surface, width at the surface, opacity]. They diverge from `SUN`. */
const RAYS = [
  [20, 30, 0.5],
  [120, 14, 0.45],
  [205, 58, 0.8],
  [300, 12, 0.5],
  [362, 34, 0.7],
  [455, 18, 0.4],
  [520, 46, 0.6],
] as const;
const SUN = { x: 250, y: -900 };

function createRay([x, width, opacity]: (typeof RAYS)[number]): string {
  const spread = (HEIGHT - SUN.y) / -SUN.y;
  const bottomX = SUN.x + (x - SUN.x) * spread;
  return `<path d="M${x} -30h${width}L${bottomX + width * spread} ${HEIGHT}H${bottomX}Z" opacity="${opacity}"/>`;
}

/** Writes the translucent sunlight that the intro, the map and Detail draw over the water. */
export async function buildLightRays(): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="fade" gradientUnits="userSpaceOnUse" x2="0" y2="${HEIGHT}">
      <stop stop-color="${colors.waterHighlight}" stop-opacity=".26"/>
      <stop offset=".4" stop-color="${colors.waterHighlight}" stop-opacity=".1"/>
      <stop offset=".95" stop-color="${colors.waterHighlight}" stop-opacity="0"/>
    </linearGradient>
    <filter id="blur"><feGaussianBlur stdDeviation="11"/></filter>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#fade)" opacity=".22"/>
    <g fill="url(#fade)" filter="url(#blur)">${RAYS.map(createRay).join('')}</g>
  </svg>`;
  await sharp(Buffer.from(svg))
    .webp({ quality: 60, alphaQuality: 100 })
    .toFile('assets/brand/light-rays.webp');
}
