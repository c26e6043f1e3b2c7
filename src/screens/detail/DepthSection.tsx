import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { OptionalText } from '@/components/OptionalText';
import { Section } from '@/components/Section';
import { useCardContentWidth } from '@/components/WaterCard';
import { getFamily } from '@/data/catalog';
import { type DepthBand, getForageBand, getHabitatBand } from '@/domain/depth';
import { formatDepthBand, formatDepthBandInFeet } from '@/domain/format';
import { applyAlpha, colors, radius, spacing } from '@/theme';
import type { Species } from '@/types/species';

import { DepthDiagram } from './DepthDiagram';

interface KeyEntry {
  label: string;
  band: DepthBand | null;
  symbolStyle: ViewStyle;
}

function KeyRow({ label, band, symbolStyle }: KeyEntry) {
  return (
    <View accessible testID={`depth-${label}`} style={styles.keyRow}>
      <View style={styles.keyLabel}>
        <View style={[styles.symbol, symbolStyle]} />
        <AppText color="textSecondary">{label}</AppText>
      </View>
      <View style={styles.keyValue}>
        <OptionalText variant="bodyStrong" text={band && formatDepthBand(band)} />
        {band && (
          <AppText variant="small" color="textSecondary">
            {formatDepthBandInFeet(band)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function DepthSection({ species }: { species: Species }) {
  const width = useCardContentWidth();
  const { colorHex } = getFamily(species.familyId);
  const { maxDiveDepthM } = species;
  const habitatBand = getHabitatBand(species);
  const forageBand = getForageBand(species);
  const keyEntries: KeyEntry[] = [
    { label: 'Habitat', band: habitatBand, symbolStyle: { backgroundColor: colorHex } },
    {
      label: 'Feeds at',
      band: forageBand,
      symbolStyle: {
        borderWidth: 1,
        borderColor: colorHex,
        backgroundColor: applyAlpha(colorHex, 0.25),
      },
    },
    {
      label: 'Record dive',
      band: maxDiveDepthM === null ? null : { minM: maxDiveDepthM, maxM: maxDiveDepthM },
      symbolStyle: styles.maxDiveSymbol,
    },
  ];
  const description = keyEntries
    .map(({ label, band }) => `${label}: ${formatDepthBand(band)}`)
    .join('. ');
  return (
    <Section title="Depth">
      <Card style={styles.card}>
        <View accessible role="img" aria-label={`Depth bar from 0 to 3,000 m. ${description}`}>
          <DepthDiagram
            speciesId={species.id}
            width={width}
            habitatBand={habitatBand}
            forageBand={forageBand}
            maxDiveDepthM={maxDiveDepthM}
            colorHex={colorHex}
          />
        </View>
        {keyEntries.map((entry) => (
          <KeyRow key={entry.label} {...entry} />
        ))}
        <Divider />
        <AppText variant="small" color="textSecondary">
          {species.depthNote && `${species.depthNote} `}
          Every species returns to the surface to breathe.
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  keyRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
  },
  keyLabel: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  keyValue: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  symbol: { width: 12, height: 12, borderRadius: radius.pill },
  maxDiveSymbol: { height: 2, backgroundColor: colors.textPrimary },
});
