import { useCallback, useEffect, useMemo, useState } from 'react';

import { createFocusCamera, FOCUS_ZOOM, revealPosition } from '@/domain/camera';
import { matchesFamilies } from '@/domain/filter';
import type { MapTarget } from '@/domain/mapTargets';
import { durationsMs } from '@/theme';

import { mapTargets } from './mapContent';
import { type MapCamera, readCamera } from './useMapCamera';

export interface MapSelection {
  target: MapTarget;
  /** Every target that was within reach of the tap, including `target`. */
  nearbyTargets: readonly MapTarget[];
  /** "focus" centres the target at 4×; "reveal" moves only if the preview would hide it. */
  cameraMode: 'focus' | 'reveal';
  /** Differs for each selection, also of the same target. */
  sequenceNumber: number;
}

/** The family filter and the selected target, which the filter never hides. */
export function useMapSelection() {
  const [familyIds, setFamilyIds] = useState<readonly string[]>([]);
  const [selection, setSelection] = useState<MapSelection | null>(null);

  const enabledTargets = useMemo(
    () => mapTargets.filter((target) => matchesFamilies(target.species, familyIds)),
    [familyIds],
  );

  const clearSelection = useCallback(() => setSelection(null), []);

  const selectTarget = useCallback(
    (
      target: MapTarget,
      nearbyTargets: readonly MapTarget[] = [target],
      cameraMode: MapSelection['cameraMode'] = 'reveal',
    ) => {
      setFamilyIds((current) => (matchesFamilies(target.species, current) ? current : []));
      setSelection((current) => ({
        target,
        nearbyTargets,
        cameraMode,
        sequenceNumber: (current?.sequenceNumber ?? 0) + 1,
      }));
    },
    [],
  );

  const changeFamilyIds = useCallback((nextFamilyIds: string[]) => {
    setFamilyIds(nextFamilyIds);
    setSelection(null);
  }, []);

  return { familyIds, enabledTargets, selection, selectTarget, clearSelection, changeFamilyIds };
}

/** Moves the camera to each new selection, within the top `visibleHeight` points of the viewport. */
export function useSelectionCamera(
  camera: MapCamera,
  selection: MapSelection | null,
  visibleHeight: number,
): void {
  useEffect(() => {
    if (!selection) {
      return;
    }
    const { viewport, values, animateCameraTo } = camera;
    const { target, cameraMode } = selection;
    if (cameraMode === 'reveal') {
      animateCameraTo(
        revealPosition(readCamera(values), target, viewport, visibleHeight),
        durationsMs.cameraReset,
      );
      return;
    }
    // The previous screen fades out, and the preview reports its height, before the flight starts.
    const focusCamera = createFocusCamera(target, viewport, FOCUS_ZOOM, visibleHeight);
    const timeoutId = setTimeout(
      () => animateCameraTo(focusCamera, durationsMs.cameraFlight),
      durationsMs.fade,
    );
    return () => clearTimeout(timeoutId);
  }, [camera, selection, visibleHeight]);
}
