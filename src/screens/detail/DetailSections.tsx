import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlowDrawing } from '@/components/BlowDrawing';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { formatFluking } from '@/domain/format';
import { useShowOnMap } from '@/hooks/useRootNavigation';
import { spacing } from '@/theme';
import type { Species } from '@/types/species';

import { DepthSection } from './DepthSection';
import { FieldRow } from './FieldRow';
import { RangeSection } from './RangeSection';
import { SimilarSpeciesSection } from './SimilarSpeciesSection';
import { SizeSection } from './SizeSection';
import { SourcesSection } from './SourcesSection';
import { StatusSection } from './StatusSection';

/** The sections that start below the first screenful. */
export function DetailSections({ species }: { species: Species }) {
  const showOnMap = useShowOnMap();
  const { blow } = species;
  return (
    <>
      <Section title="At the surface">
        <ListCard>
          <FieldRow
            label="Blow"
            text={blow && blow.description}
            accessory={blow?.shape && <BlowDrawing shape={blow.shape} />}
          />
          <FieldRow label="Dorsal fin" text={species.dorsalFin} />
          <FieldRow label="Raises its flukes" text={formatFluking(species.fluking)} />
          <FieldRow label="Group size" text={species.groupSize} />
        </ListCard>
      </Section>
      <SimilarSpeciesSection species={species} />
      <SizeSection species={species} />
      <DepthSection species={species} />
      <RangeSection species={species} />
      <Section title="Behaviour and diet">
        <ListCard>
          <FieldRow label="Behaviour" text={species.behaviour} />
          <FieldRow label="Diet" text={species.diet} />
        </ListCard>
      </Section>
      <StatusSection species={species} />
      <Section title="Fun facts">
        <ListCard>
          {species.facts.map((fact) => (
            <View key={fact} style={styles.fact}>
              <View style={styles.factIcon}>
                <Icon name="sparkles" size={15} color="accent" />
              </View>
              <AppText style={styles.factText}>{fact}</AppText>
            </View>
          ))}
        </ListCard>
      </Section>
      <Button
        variant="outline"
        icon="locate"
        label="Show on map"
        onPress={() => showOnMap(species.id)}
      />
      <SourcesSection sources={species.sources} />
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  factIcon: { paddingTop: 3 },
  factText: { flex: 1 },
});
