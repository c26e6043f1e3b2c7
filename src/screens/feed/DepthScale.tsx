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
import { formatDepth } from '@/domain/format';
import { useWorkletValue } from '@/hooks/useWorkletValue';
import { applyAlpha, colors, durationsMs, radius, spacing } from '@/theme';

const MARKER_SIZE = 12;
const TRACK_HEIGHT = 4;
const UNKNOWN_LABEL = 'Depth unknown';

// Each zone takes an equal share of the track, so that the crowded sunlit zone is legible.
const BOUNDARY_DEPTHS_M = [0, ...DEPTH_ZONES.map((zone) => zone.maxM)];
const BOUNDARY_FRACTIONS = BOUNDARY_DEPTHS_M.map((_, index) => index / DEPTH_ZONES.length);

interface DepthScaleProps {
  /** Null over a card with no depth, and when there are no cards. */
  depthM: DerivedValue<number | null>;
  initialDepthM: number | null;
  hasCards: boolean;
}

export function DepthScale({ depthM, initialDepthM, hasCards }: DepthScaleProps) {
  const trackWidth = useWindowDimensions().width - 2 * spacing.screen;
  // The depth changes once per card, so it is ordinary text.
  const cardDepthM = useWorkletValue(() => {
    'worklet';
    return depthM.get();
  }, initialDepthM);
  const depthText = cardDepthM === null ? '—' : formatDepth(cardDepthM);
  const zoneLabel = cardDepthM === null ? UNKNOWN_LABEL : getDepthZone(cardDepthM).label;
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
    <View
      accessible
      role="group"
      aria-label={cardDepthM === null ? UNKNOWN_LABEL : `Depth ${depthText}, ${zoneLabel}`}
      style={styles.scale}
    >
      <View style={styles.readout}>
        <AppText testID="feed-depth" variant="display">
          {depthText}
        </AppText>
        {hasCards && (
          <Tag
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
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  readout: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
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
