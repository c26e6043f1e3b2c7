import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, ListCard } from '@/components/Card';
import { FavouriteButton } from '@/components/FavouriteButton';
import { Section } from '@/components/Section';
import { SpeciesRow } from '@/components/SpeciesRow';
import { StackScreen } from '@/components/StackScreen';
import { getSpecies } from '@/data/catalog';
import { getComparison } from '@/data/guide';
import { useOpenSpecies } from '@/hooks/useRootNavigation';
import type { RootScreenProps } from '@/navigation/types';
import { applyAlpha, colors, spacing } from '@/theme';

import { ComparisonStage } from './ComparisonStage';
import { ComparisonTable } from './ComparisonTable';

export function CompareScreen({ route }: RootScreenProps<'Compare'>) {
  const { speciesId, otherSpeciesId } = route.params;
  const pair = [getSpecies(speciesId), getSpecies(otherSpeciesId)];
  const openSpecies = useOpenSpecies();
  return (
    <StackScreen title="Which one was that?">
      <View style={styles.comparison}>
        <ComparisonStage pair={pair} />
        <Card accessible style={styles.distinction}>
          <AppText variant="capitals" color="accent">
            Tell them apart
          </AppText>
          <AppText>{getComparison(speciesId, otherSpeciesId).distinction}</AppText>
        </Card>
        <ComparisonTable pair={pair} />
      </View>
      <Section title="Read more">
        <ListCard>
          {pair.map((species) => (
            <View key={species.id} style={styles.speciesRow}>
              <View style={styles.link}>
                <SpeciesRow
                  species={species}
                  label={`Open ${species.nameEn}`}
                  accessory={false}
                  onPress={() => openSpecies(species.id)}
                />
              </View>
              <FavouriteButton species={species} />
            </View>
          ))}
        </ListCard>
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.md },
  distinction: {
    gap: 6,
    borderColor: applyAlpha(colors.accent, 0.3),
    backgroundColor: applyAlpha(colors.accent, 0.07),
  },
  speciesRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { flex: 1 },
});
