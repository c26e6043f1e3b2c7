import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { FamilyFilter } from '@/components/FamilyFilter';
import { WaterBackground } from '@/components/WaterBackground';
import { COVERAGE_NOTE, speciesList } from '@/data/catalog';
import { createFeedItems, type FeedItem, getUnknownDepthSpecies } from '@/domain/feed';
import { filterSpecies } from '@/domain/filter';
import { usePanelState } from '@/hooks/usePanelState';
import { colors, spacing } from '@/theme';
import type { Region } from '@/types/species';

import { DepthScale } from './DepthScale';
import { FeedList } from './FeedList';
import { FeedSummary } from './FeedSummary';
import { MaxDiveCard } from './MaxDiveCard';
import { RegionPicker } from './RegionPicker';
import { SpeciesCard } from './SpeciesCard';
import { UnknownDepthToggle } from './UnknownDepthToggle';
import { useFeedDepth } from './useFeedDepth';
import { ZoneHeader } from './ZoneHeader';

export function FeedScreen() {
  const insets = useSafeAreaInsets();
  const [familyIds, setFamilyIds] = useState<readonly string[]>([]);
  const [region, setRegion] = useState<Region | null>(null);
  const [isPickerOpen, setIsPickerOpen] = usePanelState<true>();
  const [isUnknownDepthExpanded, setIsUnknownDepthExpanded] = useState(false);
  const regionId = region?.id ?? null;

  const matches = useMemo(
    () => filterSpecies(speciesList, familyIds, regionId),
    [familyIds, regionId],
  );
  const items = useMemo(
    () => createFeedItems(matches, isUnknownDepthExpanded),
    [matches, isUnknownDepthExpanded],
  );
  const { depthM, waterDepthM, handleScroll, recordItemHeight } = useFeedDepth(items);

  const isFiltered = region !== null || familyIds.length > 0;
  useEffect(() => {
    if (isFiltered) {
      AccessibilityInfo.announceForAccessibility(`${matches.length} species`);
    }
  }, [isFiltered, matches]);

  const renderContent = useCallback(
    (item: FeedItem) => {
      switch (item.kind) {
        case 'summary':
          return <FeedSummary speciesCount={matches.length} region={region} />;
        case 'unknownDepthToggle':
          return (
            <UnknownDepthToggle
              speciesCount={getUnknownDepthSpecies(matches).length}
              isExpanded={isUnknownDepthExpanded}
              onPress={() => setIsUnknownDepthExpanded(!isUnknownDepthExpanded)}
            />
          );
        case 'zoneHeader':
          return <ZoneHeader zone={item.zone} />;
        case 'species':
          return <SpeciesCard species={item.species} regionId={regionId} />;
        case 'maxDive':
          return <MaxDiveCard species={item.species} depthM={item.depthM} />;
      }
    },
    [matches, region, regionId, isUnknownDepthExpanded],
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <WaterBackground depthM={waterDepthM} column="feed" />
      <DepthScale items={items} depthM={depthM} />
      <View style={styles.filters}>
        <FamilyFilter familyIds={familyIds} onChange={setFamilyIds}>
          <Chip
            icon="location"
            label={region?.name ?? 'All regions'}
            aria-label={`Region: ${region?.name ?? 'All regions'}`}
            isSelected={region !== null}
            onPress={() => setIsPickerOpen(true)}
          />
          <View style={styles.separator} />
        </FamilyFilter>
      </View>
      {items.length > 0 ? (
        <FeedList
          items={items}
          filterKey={[regionId, ...familyIds].join()}
          renderContent={renderContent}
          onItemHeight={recordItemHeight}
          onScroll={handleScroll}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="compass-outline"
            title="None in these waters"
            message={`No species from the chosen families is listed for ${region?.name}. ${COVERAGE_NOTE}`}
          >
            <Button label="Show all families" onPress={() => setFamilyIds([])} />
          </EmptyState>
        </ScrollView>
      )}
      {isPickerOpen && (
        <RegionPicker
          selectedRegion={region}
          onDismiss={() => setIsPickerOpen(null)}
          onSelect={(selectedRegion) => {
            setRegion(selectedRegion);
            setIsPickerOpen(null);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  filters: { paddingBottom: spacing.sm },
  separator: { width: 1, height: 20, alignSelf: 'center', backgroundColor: colors.borderStrong },
  emptyContent: { flexGrow: 1, justifyContent: 'center' },
});
