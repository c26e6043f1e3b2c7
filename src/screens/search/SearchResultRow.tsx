import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { SecondaryNames } from '@/components/SpeciesNames';
import { SpeciesRow } from '@/components/SpeciesRow';
import { getSpecies } from '@/data/catalog';
import { formatLitState } from '@/domain/format';
import type { SearchResult } from '@/domain/search';
import type { NameField } from '@/domain/searchIndex';
import { getLanguageTag, isChineseText } from '@/domain/searchText';
import { useIsLit } from '@/hooks/useUserData';
import { colors, type TextVariant } from '@/theme';

/** Introduces the matched name, which the row shows under the English name. */
const FIELD_CAPTIONS: Record<Exclude<NameField, 'nameEn'>, string> = {
  nameZh: 'In Chinese:',
  latin: 'In Latin:',
  alias: 'Also called',
  pinyin: 'In pinyin:',
  family: 'Family:',
};

function getMatchVariant({ field, matchedText }: SearchResult): TextVariant {
  if (field === 'latin') {
    return 'smallItalic';
  }
  return isChineseText(matchedText) ? 'smallChinese' : 'small';
}

function HighlightedMatch({ result: { matchedText, matchRange } }: { result: SearchResult }) {
  return (
    <>
      {matchedText.slice(0, matchRange.start)}
      <Text testID="search-highlight" style={styles.highlight}>
        {matchedText.slice(matchRange.start, matchRange.end)}
      </Text>
      {matchedText.slice(matchRange.end)}
    </>
  );
}

export function SearchResultRow({
  result,
  onPress,
}: {
  result: SearchResult;
  onPress: () => void;
}) {
  const species = getSpecies(result.speciesId);
  const isLit = useIsLit(species.id);

  if (result.field === 'nameEn') {
    return (
      <SpeciesRow species={species} onPress={onPress}>
        <AppText variant="bodyStrong">
          <HighlightedMatch result={result} />
        </AppText>
        <SecondaryNames species={species} />
      </SpeciesRow>
    );
  }

  const caption = FIELD_CAPTIONS[result.field];
  const label = `${species.nameEn}, ${formatLitState(isLit)}. ${caption} ${result.matchedText}`;
  return (
    <SpeciesRow
      species={species}
      label={label}
      accessibilityLanguage={getLanguageTag(result.matchedText)}
      onPress={onPress}
    >
      <AppText variant="bodyStrong">{species.nameEn}</AppText>
      <AppText variant="small" color="textSecondary">
        {caption}{' '}
        <AppText variant={getMatchVariant(result)} color="textSecondary">
          <HighlightedMatch result={result} />
        </AppText>
      </AppText>
    </SpeciesRow>
  );
}

const styles = StyleSheet.create({
  highlight: { color: colors.accent },
});
