import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { DepthZone, DepthZoneId } from '@/domain/depth';
import { formatDepth, formatDepthBand } from '@/domain/format';
import { spacing } from '@/theme';

const ZONE_TEXTS: Record<DepthZoneId, { title: string; description: string }> = {
  sunlit: {
    title: 'The sunlit zone',
    description:
      'Bright enough for plankton to grow. Most whales and dolphins find all their food here.',
  },
  twilight: {
    title: 'The twilight zone',
    description:
      'A last blue glow, too faint for plants. Fish and squid shelter here by day, and hunters follow them down.',
  },
  deep: {
    title: 'The deep',
    description:
      'No sunlight at all, and only a few degrees above freezing. Whales find their prey by sound.',
  },
  abyss: {
    title: 'The abyss',
    description:
      'Black, cold and crushing. No species typically dives this far: these are the deepest dives on record.',
  },
};

export function ZoneHeader({ zone }: { zone: DepthZone }) {
  const { title, description } = ZONE_TEXTS[zone.id];
  return (
    <View style={[styles.header, zone.id !== 'sunlit' && styles.deeperHeader]}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        <AppText variant="smallStrong" color="accent">
          {zone.id === 'abyss' ? `Below ${formatDepth(zone.minM)}` : formatDepthBand(zone)}
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.sm },
  deeperHeader: { paddingTop: spacing.section },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
