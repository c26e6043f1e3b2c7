import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';

import { layoutLabels } from '@/domain/labelLayout';
import type { MapTarget } from '@/domain/mapTargets';
import { useLitSpeciesIds } from '@/hooks/useUserData';

import { Constellations } from './Constellations';
import { getGuideAreas } from './DepthGuides';
import { mapTargets } from './mapContent';
import { MapLayer } from './MapLayer';
import { TargetView } from './TargetView';
import type { MapCamera } from './useMapCamera';
import type { MapSelection } from './useMapSelection';

interface TargetLayerProps {
  camera: MapCamera;
  /** The zoom for which labels and constellations are laid out. */
  layoutZoom: number;
  enabledTargets: readonly MapTarget[];
  selection: MapSelection | null;
  onActivate: (target: MapTarget) => void;
}

/** Holds its value while the map is covered, so that lighting a star renders no other star. */
function useLitSpeciesIdsWhileFocused(): ReadonlySet<string> {
  const litSpeciesIds = useLitSpeciesIds();
  const isFocused = useIsFocused();
  const [focusedLitSpeciesIds, setFocusedLitSpeciesIds] = useState(litSpeciesIds);
  if (isFocused && focusedLitSpeciesIds !== litSpeciesIds) {
    setFocusedLitSpeciesIds(litSpeciesIds);
  }
  return focusedLitSpeciesIds;
}

export const TargetLayer = memo(function TargetLayer({
  camera,
  layoutZoom,
  enabledTargets,
  selection,
  onActivate,
}: TargetLayerProps) {
  const { viewport } = camera;
  const litSpeciesIds = useLitSpeciesIdsWhileFocused();
  const selectedTargetId = selection?.target.id ?? null;

  const labels = useMemo(
    () =>
      layoutLabels({
        targets: enabledTargets,
        litSpeciesIds,
        selectedTargetId,
        obstacles: getGuideAreas(viewport, layoutZoom),
        viewport,
        zoom: layoutZoom,
      }),
    [enabledTargets, litSpeciesIds, selectedTargetId, viewport, layoutZoom],
  );
  const litStars = useMemo(
    () => enabledTargets.filter((target) => litSpeciesIds.has(target.id)),
    [enabledTargets, litSpeciesIds],
  );

  return (
    <MapLayer camera={camera} axes="xy" testID="target-layer">
      <Constellations camera={camera} litStars={litStars} layoutZoom={layoutZoom} />
      {mapTargets.map((target) => (
        <TargetView
          key={target.id}
          camera={camera}
          target={target}
          label={labels.get(target.id)}
          isEnabled={enabledTargets.includes(target)}
          selectionNumber={selection?.target === target ? selection.sequenceNumber : null}
          onActivate={onActivate}
        />
      ))}
    </MapLayer>
  );
});
