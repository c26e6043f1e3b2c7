import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Card, ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { SpeciesRow } from '@/components/SpeciesRow';
import { families, speciesList } from '@/data/catalog';
import { getProgress, type Progress } from '@/domain/progress';
import { useOpenSpecies, useRootNavigation } from '@/hooks/useRootNavigation';
import { useFavouriteSpecies, useLitSpeciesIds } from '@/hooks/useUserData';
import { spacing } from '@/theme';

import { DailySpeciesCard } from './DailySpeciesCard';
import { FamilyProgressRow } from './FamilyProgressRow';
import { ProgressRing } from './ProgressRing';

function ProgressMessage({ litCount, totalCount }: Progress) {
  if (litCount === 0) {
    return (
      <AppText color="textSecondary" style={styles.centered}>
        Your galaxy is dark — open any species to light its star.
      </AppText>
    );
  }
  if (litCount < totalCount) {
    return null;
  }
  return (
    <View accessible style={styles.completed}>
      <AppText variant="heading" style={styles.centered}>
        Every star is lit
      </AppText>
      <AppText color="textSecondary" style={styles.centered}>
        You have met all {totalCount} species. Now go and meet one at sea.
      </AppText>
    </View>
  );
}

function FavouriteList() {
  const favouriteSpecies = useFavouriteSpecies();
  const openSpecies = useOpenSpecies();
  if (favouriteSpecies.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <Icon name="star-outline" size={26} color="accent" />
        <AppText color="textSecondary" style={styles.centered}>
          Tap ☆ on a species to keep it here.
        </AppText>
      </Card>
    );
  }
  return (
    <ListCard>
      {favouriteSpecies.map((species) => (
        <SpeciesRow
          key={species.id}
          species={species}
          label={`Starred: ${species.nameEn}`}
          accessory={<Icon name="chevron-forward" size={18} color="textMuted" />}
          onPress={() => openSpecies(species.id)}
        />
      ))}
    </ListCard>
  );
}

export function CollectionScreen() {
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const litSpeciesIds = useLitSpeciesIds();
  const progress = getProgress(speciesList, litSpeciesIds);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          My Galaxy
        </AppText>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <View style={styles.overview}>
          <ProgressRing progress={progress} litSpeciesIds={litSpeciesIds} />
          <ProgressMessage {...progress} />
          <DailySpeciesCard />
        </View>
        <Section title="Families">
          <ListCard>
            {families.map((family) => (
              <FamilyProgressRow key={family.id} family={family} litSpeciesIds={litSpeciesIds} />
            ))}
          </ListCard>
        </Section>
        <Section title="Starred">
          <FavouriteList />
        </Section>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  content: {
    gap: spacing.section,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.section,
  },
  overview: { gap: spacing.lg },
  completed: { gap: spacing.xs },
  centered: { textAlign: 'center', paddingHorizontal: spacing.lg },
  emptyCard: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.section },
});
