import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { UNDOCUMENTED_TEXT } from '@/domain/format';
import { spacing } from '@/theme';

import { version } from '../../../package.json';
import { Definition } from './Definition';
import { DepthDefinitions } from './DepthDefinitions';
import { LandmarkSources } from './LandmarkSources';
import { PanelRow } from './PanelRow';

const NOTES = {
  Sources: `Content follows public sources, listed on each species’ page. Status uses IUCN Red List categories. An uncertain figure is never guessed: it reads “${UNDOCUMENTED_TEXT}”.`,
  Illustrations: 'AI-generated from public biological descriptions. No third-party images.',
  'Range maps':
    'Ranges are approximate. Made with Natural Earth, whose coastlines are in the public domain.',
  Privacy: 'Cetus works offline and collects nothing. Your galaxy stays on this phone.',
};

export function AboutSection() {
  return (
    <Section title="About" titleSize="small">
      <ListCard>
        <PanelRow icon="water-outline" title="What the depths mean">
          <DepthDefinitions />
        </PanelRow>
        <PanelRow icon="flag-outline" title="Map landmark sources">
          <LandmarkSources />
        </PanelRow>
      </ListCard>
      <ListCard>
        {Object.entries(NOTES).map(([term, text]) => (
          <Definition key={term} term={term} text={text} />
        ))}
      </ListCard>
      <View style={styles.footer}>
        <AppText variant="subheading">Cetus</AppText>
        <AppText variant="small" color="textSecondary">
          Version {version}
        </AppText>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.lg },
});
