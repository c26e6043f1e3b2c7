import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxDiveSymbol } from '@/components/MaxDiveSymbol';
import { Pulse, usePulseProgress } from '@/components/Pulse';
import { Star } from '@/components/Star';
import { getFamily } from '@/data/catalog';
import { getMapBand } from '@/domain/depth';
import { formatDepth, formatDepthBand, formatLength, formatLitState } from '@/domain/format';
import type { MapTarget } from '@/domain/mapTargets';
import { useScreenReaderFocus } from '@/hooks/useScreenReaderFocus';
import { useIsLit } from '@/hooks/useUserData';
import { MIN_TOUCH_SIZE, radius } from '@/theme';

import { MapItem } from './MapItem';
import { TargetLabel } from './TargetLabel';
import type { MapCamera } from './useMapCamera';

const FILTERED_OPACITY = 0.1;
const SELECTION_RING_GAP = 7;
const PULSE_DIAMETER = 150;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface TargetViewProps {
  camera: MapCamera;
  target: MapTarget;
  isEnabled: boolean;
  /** Null unless selected. A new number replays the pulse. */
  selectionNumber: number | null;
  onActivate: (target: MapTarget) => void;
}

function describeTarget({ kind, species }: MapTarget, isLit: boolean): string {
  if (kind === 'maxDive' && species.maxDiveDepthM !== null) {
    return `Record dive, ${species.nameEn}, ${formatDepth(species.maxDiveDepthM)}`;
  }
  return [
    species.nameEn,
    getFamily(species.familyId).nameEn,
    formatLitState(isLit),
    `length ${formatLength(species.maxLengthM)}`,
    `depth ${formatDepthBand(getMapBand(species))}`,
  ].join(', ');
}

function SelectionRing({ colorHex, diameter }: { colorHex: string; diameter: number }) {
  const progress = usePulseProgress();
  return (
    <>
      <Pulse progress={progress} colorHex={colorHex} diameter={PULSE_DIAMETER} />
      <View style={[styles.ring, { width: diameter, height: diameter, borderColor: colorHex }]} />
    </>
  );
}

/** A star or a record-dive marker. Touches are handled by the map's own tap gesture. */
export const TargetView = memo(function TargetView(props: TargetViewProps) {
  const { camera, target, isEnabled, selectionNumber, onActivate } = props;
  const isSelected = selectionNumber !== null;
  const { species } = target;
  const { colorHex } = getFamily(species.familyId);
  const isLit = useIsLit(target.id);
  const [ref, setFocus] = useScreenReaderFocus();
  // Returns the screen reader to this target when its preview closes.
  useEffect(() => (isSelected ? setFocus : undefined), [isSelected, setFocus]);
  return (
    <MapItem
      ref={ref}
      camera={camera}
      mapX={target.mapX}
      mapY={target.mapY}
      testID={`${target.kind}-${species.id}`}
      accessible={isEnabled}
      aria-hidden={!isEnabled}
      role="button"
      aria-label={describeTarget(target, isLit)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(target)}
      onAccessibilityTap={() => onActivate(target)}
      style={[styles.target, !isEnabled && styles.filtered]}
    >
      {isSelected && (
        <SelectionRing
          key={selectionNumber}
          colorHex={colorHex}
          diameter={2 * (target.radius + SELECTION_RING_GAP)}
        />
      )}
      {target.kind === 'star' ? (
        <Star
          colorHex={colorHex}
          radius={target.radius}
          isLit={isLit}
          // The filtered opacity replaces the dim opacity instead of multiplying it.
          dimOpacity={isEnabled ? undefined : 1}
          isDashed={species.maxLengthM === null}
        />
      ) : (
        <MaxDiveSymbol colorHex={colorHex} />
      )}
      <TargetLabel target={target} isEmphasized={isLit || isSelected} />
    </MapItem>
  );
});

const styles = StyleSheet.create({
  target: {
    left: -MIN_TOUCH_SIZE / 2,
    top: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filtered: { opacity: FILTERED_OPACITY },
  ring: { position: 'absolute', borderRadius: radius.pill, borderWidth: 1.5 },
});
