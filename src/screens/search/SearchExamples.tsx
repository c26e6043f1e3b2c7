import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { getLanguageTag } from '@/domain/searchText';
import { type TextVariant, spacing } from '@/theme';

import { SearchIllustration } from './SearchIllustration';

interface Example {
  kind: string;
  query: string;
  icon: IconName;
  variant: TextVariant;
}

const EXAMPLES: Example[] = [
  { kind: 'Everyday name', query: 'Humpback', icon: 'chatbubble-outline', variant: 'body' },
  { kind: 'Nickname', query: 'Sea canary', icon: 'boat-outline', variant: 'body' },
  { kind: 'Latin name', query: 'Orcinus orca', icon: 'library-outline', variant: 'bodyItalic' },
  { kind: 'Chinese or pinyin', query: '抹香鲸', icon: 'language-outline', variant: 'bodyChinese' },
  { kind: 'Family', query: 'Beaked whales', icon: 'git-network-outline', variant: 'body' },
];

export function SearchExamples({ onSelect }: { onSelect: (query: string) => void }) {
  return (
    <View style={styles.container}>
      <Section title="Search by any name" titleSize="small">
        <ListCard>
          {EXAMPLES.map(({ kind, query, icon, variant }) => (
            <Touchable
              key={kind}
              aria-label={`${kind}: try ${query}`}
              accessibilityLanguage={getLanguageTag(query)}
              onPress={() => onSelect(query)}
              style={styles.row}
            >
              <Icon name={icon} color="textSecondary" />
              <View style={styles.texts}>
                <AppText variant="bodyStrong">{kind}</AppText>
                <AppText variant={variant} color="accent">
                  {query}
                </AppText>
              </View>
            </Touchable>
          ))}
        </ListCard>
        <AppText variant="small" color="textSecondary">
          Half a name or a near spelling is enough. Choose a result to fly to its star.
        </AppText>
      </Section>
      <SearchIllustration />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
