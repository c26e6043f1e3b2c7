import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SecondaryNames } from '@/components/SpeciesNames';
import { SpeciesRow } from '@/components/SpeciesRow';
import { Touchable } from '@/components/Touchable';
import { speciesList } from '@/data/catalog';
import { filterSpecies } from '@/domain/filter';
import { getProgress } from '@/domain/progress';
import { useOpenSpecies } from '@/hooks/useRootNavigation';
import { colors, radius, spacing } from '@/theme';
import type { Family } from '@/types/species';

interface FamilyProgressRowProps {
  family: Family;
  litSpeciesIds: ReadonlySet<string>;
}

/** Expands to the family's species. */
export function FamilyProgressRow({ family, litSpeciesIds }: FamilyProgressRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const openSpecies = useOpenSpecies();
  const members = filterSpecies(speciesList, [family.id], null);
  const { litCount, totalCount, percent } = getProgress(members, litSpeciesIds);
  return (
    <View>
      <Touchable
        aria-label={`${family.nameEn}, ${litCount} of ${totalCount} lit`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.name}>
            {family.nameEn}
          </AppText>
          <AppText variant="smallStrong" color={percent === 100 ? 'textPrimary' : 'textSecondary'}>
            {litCount} / {totalCount}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%`, backgroundColor: family.colorHex }]} />
        </View>
      </Touchable>
      {isExpanded && (
        <>
          <SecondaryNames species={family} />
          {members.map((species) => (
            <SpeciesRow
              key={species.id}
              species={species}
              onPress={() => openSpecies(species.id)}
            />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  track: { height: 5, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.pill },
});
