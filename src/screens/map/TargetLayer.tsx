import { memo, useMemo } from 'react';

import { layoutLabels } from '@/domain/labelLayout';
import type { MapTarget } from '@/domain/mapTargets';

import { Constellations } from './Constellations';
import { getGuideAreas } from './DepthGuides';
import { mapTargets } from './mapContent';
import { MapLayer } from './MapLayer';
import { LabelsContext } from './TargetLabel';
import { TargetView } from './TargetView';
import type { MapCamera } from './useMapCamera';
import { useMapLitSpeciesIds } from './useMapLitSpeciesIds';
import type { MapSelection } from './useMapSelection';

interface TargetLayerProps {
  camera: MapCamera;
  /** The zoom for which labels and constellations are laid out. */
  layoutZoom: number;
  enabledTargets: readonly MapTarget[];
  selection: MapSelection | null;
  onActivate: (target: MapTarget) => void;
}

export const TargetLayer = memo(function TargetLayer({
  camera,
  layoutZoom,
  enabledTargets,
  selection,
  onActivate,
}: TargetLayerProps) {
  const { viewport } = camera;
  const litSpeciesIds = useMapLitSpeciesIds();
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
      <LabelsContext value={labels}>
        {mapTargets.map((target) => (
          <TargetView
            key={target.id}
            camera={camera}
            target={target}

            isEnabled={enabledTargets.includes(target)}
            selectionNumber={selection?.target === target ? selection.sequenceNumber : null}
            onActivate={onActivate}
          />
        ))}
      </LabelsContext>
    </MapLayer>
  );
});
