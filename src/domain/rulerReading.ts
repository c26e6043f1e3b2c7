import { type Camera, clampNumber, getCenterDepthM, type Viewport } from './camera';
import { getDepthZone, MAX_DEPTH_M } from './depth';
import { UNKNOWN_BAND_MAP_Y } from './mapPosition';

/** The depth at the viewport's centre in whole metres, or null in the "depth unknown" band. */
export function getRulerDepthM(camera: Camera, viewport: Viewport): number | null {
  'worklet';
  const depthM = getCenterDepthM(camera, viewport);
  const isInUnknownBand =
    viewport.maxMapY > UNKNOWN_BAND_MAP_Y && depthM > UNKNOWN_BAND_MAP_Y * MAX_DEPTH_M;
  return isInUnknownBand ? null : Math.round(clampNumber(depthM, 0, MAX_DEPTH_M));
}

export function getRulerZoneLabel(depthM: number | null): string {
  'worklet';
  return depthM === null ? 'Unknown' : getDepthZone(depthM).label;
}
