import { geoOrthographic, geoPath } from 'd3-geo';

import type { BaseMap } from './baseMap';
import { MAP_COLORS } from './mapColors';
import type { MapFrame } from './mapFrame';
import type { RangeView } from './rangeSchema';

const RADIUS_PX = 84;
const MARGIN_PX = 28;
const MAX_TILT_DEGREES = 25;

/** A small globe that marks the center of a regional view. Empty when the view has no `locatorCorner`. */
export function renderLocator(view: RangeView, frame: MapFrame, baseMap: BaseMap): string {
  if (view.projection === 'world' || view.locatorCorner === undefined) {
    return '';
  }
  const inset = MARGIN_PX + RADIUS_PX;
  const x = view.locatorCorner.endsWith('left') ? inset : frame.width - inset;
  const y = view.locatorCorner.startsWith('top') ? inset : frame.height - inset;
  const [longitude, latitude] = view.center;
  const tilt = Math.min(Math.max(latitude, -MAX_TILT_DEGREES), MAX_TILT_DEGREES);
  const projection = geoOrthographic()
    .rotate([-longitude, -tilt])
    .scale(RADIUS_PX)
    .translate([x, y]);
  const renderPath = geoPath(projection).digits(1);
  const marker = { type: 'Point' as const, coordinates: view.center };
  return `
    <circle cx="${x}" cy="${y}" r="${RADIUS_PX + 5}" fill="${MAP_COLORS.sea}"/>
    <path d="${renderPath(baseMap.coarseLand)}" fill="${MAP_COLORS.coast}"/>
    <circle cx="${x}" cy="${y}" r="${RADIUS_PX}" fill="none" stroke="${MAP_COLORS.coast}" stroke-width="2"/>
    <path d="${renderPath.pointRadius(16)(marker)}" fill="${MAP_COLORS.range}" opacity="0.3"/>
    <path d="${renderPath.pointRadius(7)(marker)}" fill="${MAP_COLORS.rangeHighlight}"/>`;
}
