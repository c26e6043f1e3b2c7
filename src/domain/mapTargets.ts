import type { Point } from '@/types/geometry';
import type { Species } from '@/types/species';

import { type Camera, type MapPosition, projectToViewport, type Viewport } from './camera';
import { formatDepth } from './format';
import { getLengthRange, getMapY, getStarRadius } from './mapPosition';

const HIT_RADIUS = 22;
const MIN_MARKED_DIVE_DEPTH_M = 1000;
const DIVE_MARKER_RADIUS = 7;

/** Something on the map that opens a species' preview: its star, or the marker of its record dive. */
export interface MapTarget extends MapPosition {
  id: string;
  kind: 'star' | 'maxDive';
  species: Species;
  radius: number;
  labelText: string;
}

/** In depth order, which is the order in which a screen reader visits them. */
export function createMapTargets(speciesList: readonly Species[]): MapTarget[] {
  const lengthRange = getLengthRange(speciesList);
  return speciesList
    .flatMap((species): MapTarget[] => {
      const { id, mapX, mapY, maxDiveDepthM, shortName } = species;
      const radius = getStarRadius(species.maxLengthM, lengthRange);
      const star: MapTarget = {
        id,
        kind: 'star',
        species,
        mapX,
        mapY,
        radius,
        labelText: shortName,
      };
      if (maxDiveDepthM === null || maxDiveDepthM <= MIN_MARKED_DIVE_DEPTH_M) {
        return [star];
      }
      const marker: MapTarget = {
        id: `${id}-max-dive`,
        kind: 'maxDive',
        species,
        mapX,
        mapY: getMapY(maxDiveDepthM),
        radius: DIVE_MARKER_RADIUS,
        labelText: `${shortName}\nRecord ${formatDepth(maxDiveDepthM)}`,
      };
      return [star, marker];
    })
    .sort((a, b) => a.mapY - b.mapY || a.mapX - b.mapX);
}

/** The targets within `HIT_RADIUS` of `point`, nearest first, one per species. */
export function findTargetsNear(
  point: Point,
  targets: readonly MapTarget[],
  viewport: Viewport,
  camera: Camera,
): MapTarget[] {
  const hits = targets
    .map((target) => {
      const { x, y } = projectToViewport(target, viewport, camera);
      return { target, distance: Math.hypot(x - point.x, y - point.y) };
    })
    .filter((hit) => hit.distance <= HIT_RADIUS)
    .sort((a, b) => a.distance - b.distance)
    .map((hit) => hit.target);
  return hits.filter(
    (target, index) => hits.findIndex((other) => other.species === target.species) === index,
  );
}
