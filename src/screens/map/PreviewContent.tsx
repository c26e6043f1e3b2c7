import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { SpeciesImage } from '@/components/SpeciesImage';
import { ChineseName } from '@/components/SpeciesNames';
import { Tag } from '@/components/Tag';
import { getFamily } from '@/data/catalog';
import { formatDepth, formatLength } from '@/domain/format';
import type { MapTarget } from '@/domain/mapTargets';
import { useOpenSpecies } from '@/hooks/useRootNavigation';
import { useIsLit } from '@/hooks/useUserData';
import { spacing } from '@/theme';

export interface PreviewContentProps {
  target: MapTarget;
  /** Every target that was within reach of the tap, including `target`. */
  nearbyTargets: readonly MapTarget[];
  onSelect: (target: MapTarget, nearbyTargets: readonly MapTarget[]) => void;
  onClose: () => void;
}

function Figure({ prefix, value, suffix }: Record<'prefix' | 'value' | 'suffix', string>) {
  return (
    <AppText color="textSecondary">
      {prefix}
      <AppText variant="bodyStrong">{value}</AppText>
      {suffix}
    </AppText>
  );
}

function NearbyTargets({ target, nearbyTargets, onSelect }: PreviewContentProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.nearbyScroller}
      contentContainerStyle={styles.nearbyRow}
    >
      <AppText variant="capitals" color="textSecondary">
        Nearby
      </AppText>
      {nearbyTargets
        .filter((nearbyTarget) => nearbyTarget !== target)
        .map((nearbyTarget) => (
          <Chip
            key={nearbyTarget.id}
            label={nearbyTarget.species.shortName}
            aria-label={`Nearby: ${nearbyTarget.species.nameEn}`}
            colorHex={getFamily(nearbyTarget.species.familyId).colorHex}
            onPress={() => onSelect(nearbyTarget, nearbyTargets)}
          />
        ))}
    </ScrollView>
  );
}

export function PreviewContent({
  titleRef,
  ...props
}: PreviewContentProps & { titleRef: Ref<View> }) {
  const { species, kind } = props.target;
  const family = getFamily(species.familyId);
  const isLit = useIsLit(species.id);
  const openSpecies = useOpenSpecies();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.content}>
      {/* Scrolls under large text, so that the button below it stays on screen. */}
      <ScrollView alwaysBounceVertical={false} style={styles.details}>
        <View style={styles.header}>
          <Tag label={family.nameEn} colorHex={family.colorHex} />
          <IconButton icon="close" label="Close preview" onPress={props.onClose} />
        </View>
        <View ref={titleRef} accessible role="heading">
          <AppText variant="heading">{species.nameEn}</AppText>
        </View>
        <View style={styles.summary}>
          <View style={styles.facts}>
            <View style={styles.subtitle}>
              <ChineseName species={species} />
              <AppText variant="small" color={isLit ? 'accent' : 'textSecondary'}>
                {isLit ? 'Lit' : 'Not lit yet'}
              </AppText>
            </View>
            {species.maxLengthM === null ? (
              <Figure prefix="Length: " value={formatLength(null)} suffix="" />
            ) : (
              <Figure prefix="Up to " value={formatLength(species.maxLengthM)} suffix=" long" />
            )}
            {kind === 'maxDive' && species.maxDiveDepthM !== null && (
              <Figure prefix="Record dive " value={formatDepth(species.maxDiveDepthM)} suffix="" />
            )}
          </View>
          <SpeciesImage speciesId={species.id} width={width * 0.48} isDescribed />
        </View>
      </ScrollView>
      <Button label="Open" onPress={() => openSpecies(species.id)} />
      {props.nearbyTargets.length > 1 && <NearbyTargets {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0, marginBottom: spacing.sm },
  content: { flexShrink: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  facts: { maxWidth: '100%', gap: spacing.sm, paddingTop: 6 },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  nearbyScroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginTop: spacing.sm,
    marginBottom: -spacing.sm,
    marginHorizontal: -spacing.screen,
  },
  nearbyRow: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.screen },
});
