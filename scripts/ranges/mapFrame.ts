import { geoAzimuthalEquidistant, geoNaturalEarth1, type GeoProjection } from 'd3-geo';

import type { RangeView } from './rangeSchema';

const IMAGE_WIDTH = 960;
const WORLD_IMAGE_HEIGHT = 500;
const EARTH_RADIUS_KM = 6371;

/** Shapes extend this far beyond the image, so that no edge effect shows at its border. */
const OVERDRAW_PX = 60;

export interface MapFrame {
  projection: GeoProjection;
  width: number;
  height: number;
  pixelsPerKm: number;
}

export function createMapFrame(view: RangeView): MapFrame {
  const width = IMAGE_WIDTH;
  if (view.projection === 'world') {
    const height = WORLD_IMAGE_HEIGHT;
    const projection = geoNaturalEarth1()
      .rotate([-view.centerLongitude, 0])
      .fitSize([width, height], { type: 'Sphere' });
    return { projection, width, height, pixelsPerKm: projection.scale() / EARTH_RADIUS_KM };
  }

  const height = Math.round(width / view.aspectRatio);
  const pixelsPerKm = width / view.widthKm;
  const projection = geoAzimuthalEquidistant()
    .rotate([-view.center[0], -view.center[1]])
    .scale(pixelsPerKm * EARTH_RADIUS_KM)
    .translate([width / 2, height / 2])
    .clipAngle(150)
    .clipExtent([
      [-OVERDRAW_PX, -OVERDRAW_PX],
      [width + OVERDRAW_PX, height + OVERDRAW_PX],
    ]);
  return { projection, width, height, pixelsPerKm };
}
