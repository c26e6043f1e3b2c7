import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import type { Source, SourcedField } from '@/types/species';

const FIELD_NAMES: Record<SourcedField, string> = {
  length: 'length',
  weight: 'weight',
  habitatDepth: 'habitat depth',
  forageDepth: 'feeding depth',
  maxDiveDepth: 'record dive',
  depthNote: 'note on depth',
  status: 'status',
  range: 'range',
  regions: 'regions',
  identification: 'identification',
  behaviour: 'behaviour',
  diet: 'diet',
  facts: 'fun facts',
  blow: 'blow',
  dorsalFin: 'dorsal fin',
  fluking: 'flukes',
  groupSize: 'group size',
  names: 'names',
};

/** Plain text, not links: the app never opens a network address. */
export function SourcesSection({ sources }: { sources: Source[] }) {
  return (
    <Section title="Sources" titleSize="small">
      {sources.map(({ title, publisher, url, fields }, index) => (
        <View key={index}>
          <AppText variant="footnote" color="textBody">
            {title}. {publisher}.
          </AppText>
          <AppText variant="footnote" color="textMuted">
            For {fields.map((field) => FIELD_NAMES[field]).join(', ')}
          </AppText>
          <AppText variant="footnote" color="textMuted" selectable>
            {url}
          </AppText>
        </View>
      ))}
    </Section>
  );
}
