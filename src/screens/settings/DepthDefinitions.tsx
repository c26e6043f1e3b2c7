import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { DEPTH_ZONES, type DepthZone, MAX_DEPTH_M } from '@/domain/depth';
import { formatDepth, formatDepthBand } from '@/domain/format';
import { radius, spacing, zoneColors } from '@/theme';

import { Definition } from './Definition';

const DEFINITIONS = {
  Habitat:
    'The depths of its typical dives, feeding included. It starts at the surface, except for the deep-diving specialists. A star sits at the middle of this band. Where no dives have been measured, a river or coastal species takes the depth of the water it keeps to.',
  'Feeds at': 'The published range of its typical feeding dives.',
  'Record dive':
    'The deepest dive recorded by an instrument in this guide’s sources. It does not move the star.',
};

function formatZoneDepths(zone: DepthZone): string {
  return zone.maxM === MAX_DEPTH_M ? `Below ${formatDepth(zone.minM)}` : formatDepthBand(zone);
}

export function DepthDefinitions() {
  return (
    <>
      <AppText color="textBody">
        Depths are ones the animal itself reaches. Every species comes back to the surface to
        breathe.
      </AppText>
      <View style={styles.zones}>
        {DEPTH_ZONES.map((zone) => (
          <View
            key={zone.id}
            accessible
            style={[styles.zone, { backgroundColor: zoneColors[zone.id] }]}
          >
            <AppText variant="capitals">{zone.label}</AppText>
            <AppText variant="smallStrong">{formatZoneDepths(zone)}</AppText>
          </View>
        ))}
      </View>
      <ListCard>
        {Object.entries(DEFINITIONS).map(([term, text]) => (
          <Definition key={term} term={term} text={text} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  zones: { overflow: 'hidden', borderRadius: radius.card },
  zone: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
