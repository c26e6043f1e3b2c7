import { blurField, createField, type Field, readValue, smoothStep, solvePoisson } from './field';
import { type Box, listPaths } from './geometry';
import { RELIEF } from './layers';
import { PIXELS_PER_UNIT, rasterizeCoverage, rasterizeField } from './raster';
import type { Part, Path } from './types';

const FIN_FILLET_PIXELS = 6;
/** Height difference between black and white on the relief map. */
const RELIEF_RANGE_PIXELS = 7;
const DEFAULT_ROUNDNESS = 0.9;

export interface Surface {
  coverage: Field;
  /** Half the squared height of the inflated silhouette. */
  potential: Field;
  /** Height of the contours and skin details above the inflated silhouette, in pixels. */
  relief: Field;
  /** 0 on open skin, and 1 at the bottom of a groove. */
  occlusion: Field;
  roundness: number;
  tilt: number;
}

export interface SurfaceSample {
  /** Unit normal: x points right, y down and z at the viewer. */
  normalX: number;
  normalY: number;
  normalZ: number;
  /** Height above the picture plane, in pixels. */
  depth: number;
  /** Approximate distance to the silhouette's edge, in pixels. */
  edgeDistance: number;
  occlusion: number;
}

export function listSilhouettePaths(part: Part): Path[] {
  return [part.outline, ...Object.values(part.fins ?? {})].flatMap(listPaths);
}

/** Fills the concave corners where the fins leave the trunk. */
function addFillets(coverage: Field, trunkCoverage: Field): Field {
  const blurred = blurField(coverage, FIN_FILLET_PIXELS);
  const blurredTrunk = blurField(trunkCoverage, FIN_FILLET_PIXELS);
  return createField(coverage, (index) => {
    const concavity = smoothStep(0.48, 0.56, readValue(blurred, index));
    const finProximity = smoothStep(
      0,
      0.01,
      readValue(blurred, index) - readValue(blurredTrunk, index),
    );
    const trunkProximity = smoothStep(0.05, 0.1, readValue(blurredTrunk, index));
    return Math.max(readValue(coverage, index), concavity * finProximity * trunkProximity);
  });
}

async function buildRelief(part: Part, details: Field, tile: Box): Promise<Field> {
  let relief = createField(tile, (index) => readValue(details, index) * RELIEF_RANGE_PIXELS);
  // Contours are blurred as floats, because the 8-bit steps of an SVG blur show as bands when lit.
  for (const { shape, height, blur } of part.contours ?? []) {
    const mound = blurField(await rasterizeCoverage(shape, tile), blur * PIXELS_PER_UNIT);
    const base = relief;
    relief = createField(
      tile,
      (index) => readValue(base, index) + height * readValue(mound, index),
    );
  }
  return relief;
}

export async function buildSurface(part: Part, reliefMarkup: string, tile: Box): Promise<Surface> {
  const [silhouette, trunkCoverage, details] = await Promise.all([
    rasterizeCoverage(listSilhouettePaths(part), tile),
    rasterizeCoverage(part.outline, tile),
    rasterizeField(reliefMarkup, RELIEF.level, tile),
  ]);
  const coverage = part.fins ? addFillets(silhouette, trunkCoverage) : silhouette;
  const potential = blurField(solvePoisson(coverage), 1);
  const relief = await buildRelief(part, details, tile);
  const occlusion = createField(tile, (index) => smoothStep(0.45, 0.2, readValue(details, index)));
  return {
    coverage,
    potential,
    relief,
    occlusion,
    roundness: part.roundness ?? DEFAULT_ROUNDNESS,
    tilt: part.tilt ?? 0,
  };
}

function measureSlope(field: Field, index: number, stride: number): number {
  return (readValue(field, index + stride) - readValue(field, index - stride)) / 2;
}

export function sampleSurface(surface: Surface, index: number): SurfaceSample {
  const { potential, relief, roundness, tilt } = surface;
  const value = Math.max(readValue(potential, index), 1e-3);
  const height = Math.sqrt(2 * value);
  const gradientX = measureSlope(potential, index, 1);
  const gradientY = measureSlope(potential, index, potential.width);
  const slopeX = (roundness * gradientX) / height + measureSlope(relief, index, 1);
  const slopeY =
    (roundness * gradientY) / height + measureSlope(relief, index, relief.width) + tilt;
  const length = Math.sqrt(slopeX ** 2 + slopeY ** 2 + 1);
  return {
    normalX: -slopeX / length,
    normalY: -slopeY / length,
    normalZ: 1 / length,
    depth: height * roundness,
    occlusion: readValue(surface.occlusion, index),
    edgeDistance: value / (Math.sqrt(gradientX ** 2 + gradientY ** 2) + 1e-3),
  };
}
