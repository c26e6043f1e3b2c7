import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  type DerivedValue,
  interpolate,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Tag } from '@/components/Tag';
import { DEPTH_ZONES, getDepthZone } from '@/domain/depth';
import type { FeedItem } from '@/domain/feed';
import { formatDepth } from '@/domain/format';
import { useDebouncedWorkletValue, useWorkletValue } from '@/hooks/useWorkletValue';
import { applyAlpha, colors, durationsMs, radius, spacing } from '@/theme';

import { DepthReadout, READOUT_HEIGHT } from './DepthReadout';

const MARKER_SIZE = 12;
const TRACK_HEIGHT = 4;
const UNKNOWN_LABEL = 'Depth unknown';

// Each zone takes an equal share of the track, so that the crowded sunlit zone is legible.
const BOUNDARY_DEPTHS_M = [0, ...DEPTH_ZONES.map((zone) => zone.maxM)];
const BOUNDARY_FRACTIONS = BOUNDARY_DEPTHS_M.map((_, index) => index / DEPTH_ZONES.length);

/** The label is for screen readers, so it is not rendered for each card that a fling passes. */
const LABEL_DELAY_MS = 200;

interface DepthScaleProps {
  items: readonly FeedItem[];
  /** Null over a card with no depth, and when there are no cards. */
  depthM: DerivedValue<number | null>;
}

function getZoneLabel(depthM: number | null): string {
  'worklet';
  return depthM === null ? UNKNOWN_LABEL : getDepthZone(depthM).label;
}

/** Gives the scale its spoken label. A separate component, so that a new label renders no child. */
function ScaleGroup({ items, depthM, children }: PropsWithChildren<DepthScaleProps>) {
  const idleDepthM = useDebouncedWorkletValue(
    () => {
      'worklet';
      return depthM.get();
    },
    items[0]?.depthM ?? null,
    LABEL_DELAY_MS,
  );
  const label =
    idleDepthM === null
      ? UNKNOWN_LABEL
      : `Depth ${formatDepth(idleDepthM)}, ${getZoneLabel(idleDepthM)}`;
  return (
    <View accessible role="group" aria-label={label} style={styles.scale}>
      {children}
    </View>
  );
}

export function DepthScale({ items, depthM }: DepthScaleProps) {
  const trackWidth = useWindowDimensions().width - 2 * spacing.screen;
  const zoneLabel = useWorkletValue(
    () => {
      'worklet';
      return getZoneLabel(depthM.get());
    },
    getZoneLabel(items[0]?.depthM ?? null),
  );
  const markerStyle = useAnimatedStyle(() => {
    const fraction = interpolate(depthM.get() ?? 0, BOUNDARY_DEPTHS_M, BOUNDARY_FRACTIONS);
    return {
      opacity: depthM.get() === null ? 0 : 1,
      transform: [
        { translateX: withTiming(fraction * trackWidth, { duration: durationsMs.fade }) },
      ],
    };
  });

  return (
    <ScaleGroup items={items} depthM={depthM}>
      <View style={styles.readout}>
        <View style={styles.figure}>
          <DepthReadout items={items} depthM={depthM} />
        </View>
        {items.length > 0 && (
          <Tag
            variant="compactCapitals"
            label={zoneLabel}
            colorHex={zoneLabel === UNKNOWN_LABEL ? colors.textSecondary : colors.accent}
          />
        )}
      </View>
      <View style={styles.zones}>
        {DEPTH_ZONES.map(({ id, label }, index) => (
          <View key={id} style={styles.zone}>
            <View
              style={[styles.track, { backgroundColor: applyAlpha(colors.accent, 0.6 ** index) }]}
            />
            <AppText
              variant="diagramCapitals"
              color={label === zoneLabel ? 'textPrimary' : 'textSecondary'}
            >
              {label}
            </AppText>
          </View>
        ))}
        <Animated.View style={[styles.marker, markerStyle]} />
      </View>
    </ScaleGroup>
  );
}

const styles = StyleSheet.create({
  scale: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  readout: {
    height: READOUT_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: 10,
  },
  // Out of the flow, because it is as wide as its longest row whichever row it shows.
  figure: { position: 'absolute', top: 0, left: 0 },
  zones: { flexDirection: 'row', gap: 2 },
  zone: { flex: 1, gap: 7 },
  track: { height: TRACK_HEIGHT, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.textPrimary,
  },
});
