import { type Camera, clampNumber, getCenterDepthM, type Viewport } from './camera';
import { getDepthZone, MAX_DEPTH_M } from './depth';
import { formatDepth } from './format';
import { UNKNOWN_BAND_MAP_Y } from './mapPosition';

interface RulerReading {
  /** Whole metres within the depth axis. */
  depthM: number;
  depthText: string;
  zoneLabel: string;
  /** For screen readers. */
  description: string;
}

/** What the ruler shows for the viewport's centre. It gives no figure in the "depth unknown" band. */
export function getRulerReading(camera: Camera, viewport: Viewport): RulerReading {
  'worklet';
  const centerDepthM = getCenterDepthM(camera, viewport);
  const depthM = Math.round(clampNumber(centerDepthM, 0, MAX_DEPTH_M));
  if (viewport.maxMapY > UNKNOWN_BAND_MAP_Y && centerDepthM > UNKNOWN_BAND_MAP_Y * MAX_DEPTH_M) {
    return { depthM, depthText: '—', zoneLabel: 'Unknown', description: 'Depth unknown' };
  }
  const depthText = formatDepth(depthM);
  const zoneLabel = getDepthZone(depthM).label;
  return { depthM, depthText, zoneLabel, description: `${depthText}, ${zoneLabel}` };
}
