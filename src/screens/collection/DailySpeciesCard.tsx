import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpeciesImage } from '@/components/SpeciesImage';
import { ChineseName } from '@/components/SpeciesNames';
import { Touchable } from '@/components/Touchable';
import { WaterCard } from '@/components/WaterCard';
import { useDailySpecies } from '@/hooks/useDailySpecies';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOpenSpecies } from '@/hooks/useRootNavigation';
import { spacing } from '@/theme';

export function DailySpeciesCard() {
  const species = useDailySpecies();
  const openSpecies = useOpenSpecies();
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`Species of the day: ${species.nameEn}`}
      onPress={() => openSpecies(species.id)}
    >
      <WaterCard style={!isLargeText && styles.row}>
        <View style={styles.text}>
          <AppText variant="capitals" color="accent">
            Species of the day
          </AppText>
          <AppText variant="subheading">{species.nameEn}</AppText>
          <ChineseName species={species} />
        </View>
        <SpeciesImage speciesId={species.id} width={width * 0.38} />
      </WaterCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { flexShrink: 1, gap: spacing.xs },
});
