import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { OptionalText } from '@/components/OptionalText';
import { Section } from '@/components/Section';
import { useCardContentWidth } from '@/components/WaterCard';
import { regions } from '@/data/guide';
import { getRangeMap } from '@/data/images';
import { findOccurrence } from '@/domain/filter';
import { formatMonthRange } from '@/domain/format';
import { radius, spacing } from '@/theme';
import type { Species } from '@/types/species';

/** The regions where the species is common and a source gives its best months. */
function Seasons({ species }: { species: Species }) {
  const seasons = regions.flatMap((region) => {
    const occurrence = findOccurrence(species, region.id);
    return occurrence?.occurrence === 'common' && occurrence.bestMonths
      ? { region, months: occurrence.bestMonths }
      : [];
  });
  if (seasons.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <AppText variant="capitals" color="textSecondary">
        Best months
      </AppText>
      <View style={styles.seasons}>
        {seasons.map(({ region, months }) => (
          <View key={region.id} accessible style={styles.season}>
            <AppText variant="small" color="textBody" style={styles.regionName}>
              {region.name}
            </AppText>
            <AppText variant="smallStrong">{formatMonthRange(months)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

export function RangeSection({ species }: { species: Species }) {
  const width = useCardContentWidth();
  const { image, aspectRatio, isFormerRange } = getRangeMap(species.id);
  const caption = isFormerRange ? 'Former range, approximate' : 'Approximate range';
  return (
    <Section title="Range">
      <Card style={styles.card}>
        <Image
          accessible
          aria-label={`Range map: ${species.nameEn}`}
          source={image}
          style={[styles.map, { width, height: width / aspectRatio }]}
        />
        <AppText variant="smallItalic" color="textMuted" style={styles.caption}>
          {caption}
        </AppText>
        <OptionalText text={species.range} />
        <Seasons species={species} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  map: { borderRadius: radius.small },
  caption: { marginTop: -spacing.xs, textAlign: 'center' },
  seasons: { gap: spacing.sm },
  season: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  regionName: { flexShrink: 1 },
});
