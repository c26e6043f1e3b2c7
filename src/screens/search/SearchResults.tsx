import { Fragment, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { COVERAGE_NOTE } from '@/data/catalog';
import type { SearchResult } from '@/domain/search';
import { spacing } from '@/theme';

import { SearchResultRow } from './SearchResultRow';

const NO_MATCH_TITLE = 'No whale by that name';

interface SearchResultsProps {
  results: SearchResult[];
  onSelect: (speciesId: string) => void;
  onShowExamples: () => void;
}

function formatResultCount(resultCount: number): string {
  if (resultCount === 0) {
    return NO_MATCH_TITLE;
  }
  return resultCount === 1 ? '1 result' : `${resultCount} results`;
}

export function SearchResults({ results, onSelect, onShowExamples }: SearchResultsProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(formatResultCount(results.length));
  }, [results.length]);

  if (results.length === 0) {
    return (
      <View style={styles.noMatch}>
        <EmptyState
          icon="telescope-outline"
          title={NO_MATCH_TITLE}
          message={`Check the spelling, or try another of its names. ${COVERAGE_NOTE}`}
        >
          <Button variant="neutral" label="Show examples" onPress={onShowExamples} />
        </EmptyState>
      </View>
    );
  }

  const firstFuzzyIndex = results.findIndex(({ kind }) => kind === 'fuzzy');
  return results.map((result, index) => (
    <Fragment key={result.speciesId}>
      {index > 0 && <Divider />}
      {index === firstFuzzyIndex && (
        <AppText role="heading" variant="capitals" color="textSecondary" style={styles.heading}>
          Similar names
        </AppText>
      )}
      <SearchResultRow result={result} onPress={() => onSelect(result.speciesId)} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  noMatch: { paddingTop: spacing.screen },
  heading: { paddingTop: spacing.lg },
});
