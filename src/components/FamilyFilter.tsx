import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { families } from '@/data/catalog';
import { toggleFamilyId } from '@/domain/filter';
import { spacing } from '@/theme';

import { Chip } from './Chip';

interface FamilyFilterProps {
  /** Empty selects all families. */
  familyIds: readonly string[];
  onChange: (familyIds: string[]) => void;
  /** Controls that precede the family chips in the same row. */
  children?: ReactNode;
}

export const FamilyFilter = memo(function FamilyFilter({
  familyIds,
  onChange,
  children,
}: FamilyFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
      <Chip
        role="checkbox"
        label="All"
        aria-label="All families"
        isSelected={familyIds.length === 0}
        onPress={() => onChange([])}
      />
      {families.map((family) => (
        <Chip
          key={family.id}
          role="checkbox"
          label={family.nameEn}
          colorHex={family.colorHex}
          isSelected={familyIds.includes(family.id)}
          onPress={() => onChange(toggleFamilyId(familyIds, family.id))}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
