import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SpeciesImage } from '@/components/SpeciesImage';
import { Touchable } from '@/components/Touchable';
import { getFamily } from '@/data/catalog';
import { useOpenSpecies } from '@/hooks/useRootNavigation';
import { colors, radius, spacing } from '@/theme';
import type { Species } from '@/types/species';

interface FeedCardFrameProps {
  species: Species;
  label: string;
  /** Shown above the illustration. */
  header: ReactNode;
  children: ReactNode;
}

/** A large picture card with the family's colour bar. It opens the species' Detail. */
export function FeedCardFrame({ species, label, header, children }: FeedCardFrameProps) {
  const openSpecies = useOpenSpecies();
  const imageWidth = useWindowDimensions().width - 2 * (spacing.screen + spacing.md);
  return (
    <Touchable aria-label={label} onPress={() => openSpecies(species.id)} style={styles.card}>
      <View style={[styles.familyBar, { backgroundColor: getFamily(species.familyId).colorHex }]} />
      <View style={styles.header}>{header}</View>
      <View style={styles.illustration}>
        <SpeciesImage speciesId={species.id} width={imageWidth} />
      </View>
      <View style={styles.text}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A flat fill and no clipping: on iOS a gradient allocates a bitmap for each mounted card.
  card: {
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.feedCard,
  },
  familyBar: {
    position: 'absolute',
    top: radius.large,
    bottom: radius.large,
    left: -1,
    width: 4,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
  },
  header: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingLeft: spacing.screen,
    paddingRight: spacing.md,
  },
  illustration: { alignItems: 'center', marginTop: -spacing.md, marginBottom: -spacing.xs },
  text: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
