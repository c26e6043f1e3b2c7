import { memo, useDeferredValue, useMemo } from 'react';

import { Deferred } from '@/components/Deferred';
import { VIEWPORT_SPAN_M } from '@/domain/camera';
import { layoutLabels } from '@/domain/labelLayout';
import { getMapY } from '@/domain/mapPosition';
import type { MapTarget } from '@/domain/mapTargets';

import { Constellations } from './Constellations';
import { getGuideAreas } from './DepthGuides';
import { mapTargets } from './mapContent';
import { MapLayer } from './MapLayer';
import { LabelsContext, NO_LABELS } from './TargetLabel';
import { TargetView } from './TargetView';
import type { MapCamera } from './useMapCamera';
import { useMapLitSpeciesIds } from './useMapLitSpeciesIds';
import type { MapSelection } from './useMapSelection';

// The first frame has only the targets that the initial camera shows.
const initialTargets = mapTargets.filter(({ mapY }) => mapY <= getMapY(VIEWPORT_SPAN_M));
const deeperTargets = mapTargets.slice(initialTargets.length);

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

  const deferredLabels = useDeferredValue(labels, NO_LABELS);

  const renderTarget = (target: MapTarget) => (
    <TargetView
      key={target.id}
      camera={camera}
      target={target}
      isEnabled={enabledTargets.includes(target)}
      selectionNumber={selection?.target === target ? selection.sequenceNumber : null}
      onActivate={onActivate}
    />
  );

  return (
    <MapLayer camera={camera} axes="xy" testID="target-layer">
      <Deferred>
        <Constellations camera={camera} litStars={litStars} layoutZoom={layoutZoom} />
      </Deferred>
      <LabelsContext value={deferredLabels}>
        {initialTargets.map(renderTarget)}
        <Deferred>{deeperTargets.map(renderTarget)}</Deferred>
      </LabelsContext>
    </MapLayer>
  );
});
