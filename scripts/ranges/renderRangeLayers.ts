import { geoPath } from 'd3-geo';

import { smoothGeometry } from './geometry';
import type { SpeciesRange } from './loadRanges';
import { MAP_COLORS } from './mapColors';
import type { MapFrame } from './mapFrame';
import type { RangeFeature } from './rangeSchema';

/** Maps the opacity of the blurred shape to a rounded outline: a glow, a bright rim, a flat fill. */
const EDGE_OPACITY_TABLE = '0 0.06 0.12 0.2 0.6 1 0.9 0.62 0.54 0.5 0.46';
const SMALLEST_RIVER_WIDTH_PX = 3.5;
const LARGEST_RIVER_WIDTH_PX = 7;
const RIVER_WIDTH_KM = 16;

function getPathData(feature: RangeFeature, frame: MapFrame): string {
  return geoPath(frame.projection).digits(1)(smoothGeometry(feature.geometry)) ?? '';
}

function renderSeaFeature(feature: RangeFeature, maskId: string, frame: MapFrame): string {
  const { maxCoastDistanceKm } = feature.properties;
  if (maxCoastDistanceKm === undefined) {
    return `<path d="${getPathData(feature, frame)}"/>`;
  }
  const strokeWidth = 2 * maxCoastDistanceKm * frame.pixelsPerKm;
  return `
    <mask id="${maskId}"><use href="#land" fill="white" stroke="white" stroke-width="${strokeWidth}"/></mask>
    <path d="${getPathData(feature, frame)}" mask="url(#${maskId})"/>`;
}

/** The marine range, which goes beneath the land. The document must define `#land`. */
export function renderSeaRange(range: SpeciesRange, frame: MapFrame): string {
  const renderPath = geoPath(frame.projection).digits(1);
  const shapes = range.features
    .filter((feature) => feature.properties.habitat === 'sea')
    .map((feature, index) => renderSeaFeature(feature, `coast-${index}`, frame));
  const exclusions = range.excludedSeas.map((sea) => `<path d="${renderPath(sea) ?? ''}"/>`);
  return `
    <filter id="edge" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
      <feGaussianBlur stdDeviation="2.4"/>
      <feComponentTransfer result="outline"><feFuncA type="table" tableValues="${EDGE_OPACITY_TABLE}"/></feComponentTransfer>
      <feFlood flood-color="${MAP_COLORS.range}"/>
      <feComposite operator="in" in2="outline"/>
    </filter>
    <mask id="exclusions"><rect x="-10%" y="-10%" width="120%" height="120%" fill="white"/>${exclusions.join('')}</mask>
    <g filter="url(#edge)"><g mask="url(#exclusions)">${shapes.join('')}</g></g>`;
}

function renderFreshwaterFeature(feature: RangeFeature, clipId: string, frame: MapFrame): string {
  const pathData = getPathData(feature, frame);
  if (feature.properties.habitat === 'lake') {
    return `<path d="${pathData}" fill="${MAP_COLORS.range}" fill-opacity="0.4" stroke-width="2"/>`;
  }
  if (feature.geometry.type === 'LineString') {
    return `<path d="${pathData}"/>`;
  }
  return `
    <clipPath id="${clipId}"><path d="${pathData}"/></clipPath>
    <g clip-path="url(#${clipId})"><use href="#rivers"/></g>`;
}

/** The rivers and lakes of the range, which go above the land. The document must define `#rivers`. */
export function renderFreshwaterRange(range: SpeciesRange, frame: MapFrame): string {
  const shapes = range.features
    .filter((feature) => feature.properties.habitat !== 'sea')
    .map((feature, index) => renderFreshwaterFeature(feature, `reach-${index}`, frame));
  const strokeWidth = Math.min(
    Math.max(RIVER_WIDTH_KM * frame.pixelsPerKm, SMALLEST_RIVER_WIDTH_PX),
    LARGEST_RIVER_WIDTH_PX,
  );
  return `
    <filter id="glow" filterUnits="userSpaceOnUse">
      <feGaussianBlur stdDeviation="7"/>
      <feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge>
    </filter>
    <g filter="url(#glow)" fill="none" stroke="${MAP_COLORS.range}" stroke-width="${strokeWidth}">${shapes.join('')}</g>`;
}
