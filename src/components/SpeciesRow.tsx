import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFamily } from '@/data/catalog';
import { formatLitState } from '@/domain/format';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsLit } from '@/hooks/useUserData';
import { colors, radius, spacing } from '@/theme';
import type { Species } from '@/types/species';

import { AppText } from './AppText';
import { SpeciesImage } from './SpeciesImage';
import { SecondaryNames } from './SpeciesNames';
import { Star } from './Star';
import { Touchable } from './Touchable';

interface SpeciesRowProps {
  species: Species;
  onPress: () => void;
  /** Replaces the default accessibility label: the name and the lit state. */
  label?: string;
  accessibilityLanguage?: string;
  /** Replaces the names. */
  children?: ReactNode;
  /** Replaces the star at the end of the row. */
  accessory?: ReactNode;
}

export function SpeciesRow({
  species,
  onPress,
  label,
  accessibilityLanguage,
  children,
  accessory,
}: SpeciesRowProps) {
  const isLargeText = useIsLargeText();
  const isLit = useIsLit(species.id);
  return (
    <Touchable
      aria-label={label ?? `${species.nameEn}, ${formatLitState(isLit)}`}
      accessibilityLanguage={accessibilityLanguage}
      onPress={onPress}
      style={styles.row}
    >
      <View style={isLargeText ? styles.stackedContent : styles.content}>
        <View style={styles.thumbnail}>
          <SpeciesImage speciesId={species.id} width={76} />
        </View>
        <View style={styles.names}>
          {children ?? (
            <>
              <AppText variant="bodyStrong">{species.nameEn}</AppText>
              <SecondaryNames species={species} />
            </>
          )}
        </View>
      </View>
      {accessory ?? (
        <Star colorHex={getFamily(species.familyId).colorHex} radius={4} isLit={isLit} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  thumbnail: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.small,
    backgroundColor: colors.waterSurface,
  },
  names: { flexShrink: 1, maxWidth: '100%' },
});
