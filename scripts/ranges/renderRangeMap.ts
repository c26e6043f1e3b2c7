import { geoGraticule, geoPath } from 'd3-geo';

import type { BaseMap } from './baseMap';
import type { SpeciesRange } from './loadRanges';
import { MAP_COLORS } from './mapColors';
import type { MapFrame } from './mapFrame';
import { renderLabel } from './renderLabel';
import { renderLocator } from './renderLocator';
import { renderFreshwaterRange, renderSeaRange } from './renderRangeLayers';

const MAX_DETAILED_WIDTH_KM = 3500;
const GRATICULE_STEPS_DEGREES = [1, 2, 5, 10, 15];
const WIDEST_GRATICULE_STEP_DEGREES = 30;
const MIN_GRATICULE_SPACING_PX = 110;
const KM_PER_DEGREE = 111;

/** Crops the edge of the world, where the range would otherwise show a rim. */
const WORLD_CROP_SCALE = 0.985;

function selectGraticuleStep({ pixelsPerKm }: MapFrame): number {
  return (
    GRATICULE_STEPS_DEGREES.find(
      (step) => step * KM_PER_DEGREE * pixelsPerKm >= MIN_GRATICULE_SPACING_PX,
    ) ?? WIDEST_GRATICULE_STEP_DEGREES
  );
}

function renderClipShape(range: SpeciesRange, { projection, width, height }: MapFrame): string {
  if (range.view.projection !== 'world') {
    return `<rect width="${width}" height="${height}"/>`;
  }
  const transform = `translate(${width / 2} ${height / 2}) scale(${WORLD_CROP_SCALE}) translate(${-width / 2} ${-height / 2})`;
  return `<path d="${geoPath(projection)({ type: 'Sphere' })}" transform="${transform}"/>`;
}

/** Returns the map as an SVG document. */
export async function renderRangeMap(
  range: SpeciesRange,
  frame: MapFrame,
  baseMap: BaseMap,
): Promise<string> {
  const { width, height } = frame;
  const renderPath = geoPath(frame.projection).digits(1);
  const isDetailed = width / frame.pixelsPerKm <= MAX_DETAILED_WIDTH_KM;
  const hasRivers = range.features.some((feature) => feature.properties.habitat === 'river');
  const graticuleStep = selectGraticuleStep(frame);
  const graticule = geoGraticule().step([graticuleStep, graticuleStep]).precision(1);
  const labels = await Promise.all(range.labels.map((label) => renderLabel(label, frame)));

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linejoin="round" stroke-linecap="round">
    <defs>
      <path id="land" d="${renderPath(isDetailed ? baseMap.detailedLand : baseMap.land)}"/>
      <path id="rivers" d="${hasRivers ? renderPath(baseMap.rivers) : ''}" fill="none"/>
      <filter id="halo" filterUnits="userSpaceOnUse"><feDropShadow dx="0" dy="0" stdDeviation="3" flood-color="${MAP_COLORS.sea}"/></filter>
      <clipPath id="frame">${renderClipShape(range, frame)}</clipPath>
    </defs>
    <g clip-path="url(#frame)">
      <rect width="${width}" height="${height}" fill="${MAP_COLORS.sea}"/>
      <path d="${renderPath(graticule())}" fill="none" stroke="${MAP_COLORS.graticule}" stroke-width="1.2"/>
      ${renderSeaRange(range, frame)}
      <use href="#land" fill="${MAP_COLORS.land}" stroke="${MAP_COLORS.coast}" stroke-width="${isDetailed ? 1.2 : 0.6}"/>
      <path d="${renderPath(baseMap.lakes) ?? ''}" fill="${MAP_COLORS.sea}" opacity="0.7"/>
      <use href="#rivers" stroke="${MAP_COLORS.river}" stroke-width="1.6"/>
      ${renderFreshwaterRange(range, frame)}
      ${renderLocator(range.view, frame, baseMap)}
      <g filter="url(#halo)">${labels.join('')}</g>
    </g>
  </svg>`;
}
