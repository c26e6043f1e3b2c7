import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { families, speciesList } from '@/data/catalog';
import { createSearchIndex, searchSpecies } from '@/domain/search';
import type { SearchIndex } from '@/domain/searchIndex';
import { capQuery, MAX_QUERY_LENGTH } from '@/domain/searchText';
import { useRootNavigation, useShowOnMap } from '@/hooks/useRootNavigation';
import { spacing } from '@/theme';

import { SearchExamples } from './SearchExamples';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

let catalogIndex: SearchIndex | undefined;

/** Built on first use, so that it adds nothing to the launch time. */
function getCatalogIndex(): SearchIndex {
  catalogIndex ??= createSearchIndex(speciesList, families);
  return catalogIndex;
}

export function SearchScreen() {
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const showOnMap = useShowOnMap();
  const scrollViewRef = useRef<ScrollView>(null);
  const [input, setInput] = useState('');
  const [replacementCount, setReplacementCount] = useState(0);
  const { query, isCapped } = capQuery(input);
  const results = useMemo(
    () => (query === '' ? [] : searchSpecies(getCatalogIndex(), query)),
    [query],
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  function replaceInput(text: string): void {
    setInput(text);
    setReplacementCount(replacementCount + 1);
  }

  function selectSpecies(speciesId: string): void {
    Keyboard.dismiss();
    showOnMap(speciesId);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        {/* The field is uncontrolled, so replacing its text mounts a new field. */}
        <SearchField
          key={replacementCount}
          text={input}
          autoFocus={replacementCount === 0}
          onChangeText={setInput}
        />
        <Touchable aria-label="Cancel" onPress={navigation.goBack} style={styles.cancelButton}>
          <AppText variant="chip" color="accent">
            Cancel
          </AppText>
        </Touchable>
      </View>
      <ScrollView
        ref={scrollViewRef}
        testID="search-results"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}
      >
        {isCapped && (
          <AppText role="alert" variant="small" color="warning" style={styles.note}>
            Only the first {MAX_QUERY_LENGTH} characters are searched.
          </AppText>
        )}
        {query === '' ? (
          <SearchExamples onSelect={replaceInput} />
        ) : (
          <SearchResults
            results={results}
            onSelect={selectSpecies}
            onShowExamples={() => replaceInput('')}
          />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingBottom: spacing.sm,
  },
  cancelButton: { justifyContent: 'center', paddingLeft: spacing.md, paddingRight: spacing.screen },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  note: { paddingVertical: spacing.xs },
});
