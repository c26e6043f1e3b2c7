import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { ChineseName } from '@/components/SpeciesNames';
import { SpeciesRow } from '@/components/SpeciesRow';
import { getSpecies } from '@/data/catalog';
import { usePushScreen } from '@/hooks/useRootNavigation';
import { spacing } from '@/theme';
import type { Species } from '@/types/species';

export function SimilarSpeciesSection({ species }: { species: Species }) {
  const pushScreen = usePushScreen();
  if (species.similarSpeciesIds.length === 0) {
    return null;
  }
  return (
    <Section title="Look-alikes">
      <ListCard>
        {species.similarSpeciesIds.map(getSpecies).map((other) => (
          <SpeciesRow
            key={other.id}
            species={other}
            label={`Compare with ${other.nameEn}`}
            accessory={<Icon name="chevron-forward" size={18} color="textMuted" />}
            onPress={() =>
              pushScreen('Compare', { speciesId: species.id, otherSpeciesId: other.id })
            }
          >
            <AppText variant="bodyStrong">{other.nameEn}</AppText>
            <View style={styles.subtitle}>
              <ChineseName species={other} />
              <AppText variant="smallStrong" color="accent">
                Compare
              </AppText>
            </View>
          </SpeciesRow>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
