import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Deferred } from '@/components/Deferred';
import { getSpecies } from '@/data/catalog';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import type { Species } from '@/types/species';

import { DetailHeader } from './DetailHeader';
import { DetailHero } from './DetailHero';
import { DetailSections } from './DetailSections';
import { IdentificationSection } from './IdentificationSection';
import { MetricCards } from './MetricCards';

export function DetailScreen({ route }: RootScreenProps<'Detail'>) {
  const { speciesId } = route.params;
  // Navigating to the current route only replaces its params; the key resets the state.
  return <SpeciesDetail key={speciesId} species={getSpecies(speciesId)} />;
}

function SpeciesDetail({ species }: { species: Species }) {
  const insets = useSafeAreaInsets();
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  return (
    <View testID={`detail-${species.id}`} style={styles.screen}>
      <DetailHeader species={species} scrollY={scrollY} />
      <Animated.ScrollView
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.section }}
      >
        <DetailHero species={species} />
        <View style={styles.sections}>
          <Deferred>
            <MetricCards species={species} />
            <IdentificationSection species={species} />
            <Deferred>
              <DetailSections species={species} />
            </Deferred>
          </Deferred>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sections: { gap: spacing.section, paddingHorizontal: spacing.screen, paddingTop: spacing.screen },
});
