import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScaleBar } from '@/components/ScaleBar';
import { ScaledSpeciesImage } from '@/components/ScaledSpeciesImage';
import { SpeciesImage } from '@/components/SpeciesImage';
import { ChineseName } from '@/components/SpeciesNames';
import { useCardContentWidth, WaterCard } from '@/components/WaterCard';
import { getIllustration } from '@/data/images';
import { getImageSpanM } from '@/domain/sizeScale';
import { spacing } from '@/theme';
import type { Species } from '@/types/species';

/** Both illustrations at one scale. When either length is unknown, neither is scaled. */
export function ComparisonStage({ pair }: { pair: Species[] }) {
  const width = useCardContentWidth();
  const spansM = pair.flatMap(({ id, maxLengthM }) =>
    maxLengthM === null ? [] : getImageSpanM(maxLengthM, getIllustration(id).bodyBounds),
  );
  const isToScale = spansM.length === pair.length;
  const spanM = Math.max(...spansM);
  return (
    <WaterCard style={styles.card}>
      {pair.map((species) => (
        <View key={species.id} style={styles.species}>
          <View style={styles.names}>
            <AppText variant="subheading" style={styles.name}>
              {species.nameEn}
            </AppText>
            <ChineseName species={species} />
          </View>
          {isToScale && species.maxLengthM !== null ? (
            <ScaledSpeciesImage
              speciesId={species.id}
              lengthM={species.maxLengthM}
              pointsPerMetre={width / spanM}
              isDescribed
            />
          ) : (
            <SpeciesImage speciesId={species.id} width={width} isDescribed />
          )}
        </View>
      ))}
      <View style={styles.footer}>
        <AppText variant="diagramNote" color="textSecondary">
          {isToScale ? 'Largest adults, at one scale' : 'Not to scale'}
        </AppText>
        {isToScale && <ScaleBar spanM={spanM} pointsPerMetre={width / spanM} />}
      </View>
    </WaterCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.screen },
  species: { gap: spacing.md },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
