import { smoothStep } from './field';
import type { SurfaceSample } from './surface';
import type { Point } from './types';

type Channel = 0 | 1 | 2;

/** Light colours in linear RGB. */
const SUN = [0.82, 0.8, 0.75] as const;
const AMBIENT = [0.37, 0.405, 0.45] as const;
const SHEEN = [0.56, 0.8, 1] as const;
const BOUNCE = [0.1, 0.46, 0.9] as const;
/** Fraction of the light that reaches a part in the body's shadow. */
const FAR_SIDE_LIGHT = [0.52, 0.55, 0.58] as const;

const GAMMA = 2.2;

/** Intensities of the lights that reach one pixel. */
interface Illumination {
  diffuse: number;
  sheen: number;
  bounce: number;
}

function hashCell(x: number, y: number): number {
  let bits = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  bits = Math.imul(bits ^ (bits >>> 13), 1274126177);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** Value noise from 0 to 1, with a wavelength of about 1. */
function sampleNoise(x: number, y: number): number {
  const cellX = Math.floor(x);
  const cellY = Math.floor(y);
  const weightX = smoothStep(0, 1, x - cellX);
  const weightY = smoothStep(0, 1, y - cellY);
  const upper = hashCell(cellX, cellY) * (1 - weightX) + hashCell(cellX + 1, cellY) * weightX;
  const lower =
    hashCell(cellX, cellY + 1) * (1 - weightX) + hashCell(cellX + 1, cellY + 1) * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/** A network of bright lines from 0 to 1: the borders of noise-warped Voronoi cells. */
function sampleCaustics(x: number, y: number): number {
  const warpedX = x + 0.9 * sampleNoise(x * 1.3, y * 1.3);
  const warpedY = y + 0.9 * sampleNoise(x * 1.3 + 40, y * 1.3);
  let nearest = Infinity;
  let secondNearest = Infinity;
  for (let neighbor = 0; neighbor < 9; neighbor++) {
    const cellX = Math.floor(warpedX) + (neighbor % 3) - 1;
    const cellY = Math.floor(warpedY) + Math.floor(neighbor / 3) - 1;
    const deltaX = cellX + hashCell(cellX, cellY) - warpedX;
    const deltaY = cellY + hashCell(cellY + 91, cellX) - warpedY;
    const distance = Math.sqrt(deltaX ** 2 + deltaY ** 2);
    secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
    nearest = Math.min(nearest, distance);
  }
  return Math.exp(-6 * (secondNearest - nearest)) * sampleNoise(x * 0.7, y * 0.7 + 17);
}

/**
 * Lights the surface at image pixel (`x`, `y`), with the sun above and in front of the animal.
 * `rimStrength` (0 to 1) scales the light along the silhouette's edge.
 */
export function computeIllumination(
  sample: SurfaceSample,
  [x, y]: Point,
  rimStrength: number,
): Illumination {
  const { normalX, normalY, normalZ, depth, edgeDistance, occlusion } = sample;
  const upward = Math.max(0, -normalY);
  const downward = Math.max(0, normalY);

  const sunCosine = -0.2 * normalX - 0.66 * normalY + 0.72 * normalZ;
  const highlightCosine = Math.max(0, -0.12 * normalX - 0.66 * normalY + 0.74 * normalZ);
  const skin = 0.6 * sampleNoise(x / 34, y / 13) + 0.4 * sampleNoise(x / 9, y / 4.5) - 0.5;
  const causticStrength = smoothStep(0.1, 0.7, upward) * smoothStep(8, 40, depth);
  const caustics =
    causticStrength > 0
      ? causticStrength * sampleCaustics((x - depth * 0.4) / 52, depth / 44 + y / 60)
      : 0;
  const rim = rimStrength * Math.exp(-edgeDistance / 2);

  const sunlight = Math.max(0, (sunCosine + 0.3) / 1.3) ** 1.5;
  const gloss = 0.05 * highlightCosine ** 3 + 0.11 * highlightCosine ** 48;
  const fresnel = 0.3 * (1 - normalZ) ** 3 * upward;
  const reflection = gloss * (1 + 0.5 * skin) + fresnel + 0.045 * caustics;
  return {
    diffuse: sunlight * (1 + 0.1 * skin + 0.25 * caustics),
    sheen: reflection * (1 - occlusion) + rim * (0.2 + 0.6 * upward),
    bounce: downward ** 4 * 0.42 + rim * 0.8 * (1 - upward),
  };
}

/** Returns one sRGB `channel` (0 to 1) of the lit `pigment` (sRGB, 0 to 1). */
export function shadeChannel(
  pigment: number,
  channel: Channel,
  { diffuse, sheen, bounce }: Illumination,
  isFar: boolean,
): number {
  const albedo = pigment ** GAMMA;
  const radiance =
    albedo * (AMBIENT[channel] + SUN[channel] * diffuse) +
    SHEEN[channel] * sheen * (1 - 0.7 * albedo) +
    BOUNCE[channel] * bounce * (0.26 + 0.2 * albedo);
  const exposed = isFar ? radiance * FAR_SIDE_LIGHT[channel] : radiance;
  // A soft shoulder keeps the form of white skin instead of clipping it.
  const compressed = exposed < 0.7 ? exposed : 0.7 + 0.3 * Math.tanh((exposed - 0.7) / 0.3);
  return compressed ** (1 / GAMMA);
}
