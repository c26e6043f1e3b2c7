import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SpeciesImage } from '@/components/SpeciesImage';
import { Touchable } from '@/components/Touchable';
import { getFamily } from '@/data/catalog';
import { useOpenSpecies } from '@/hooks/useRootNavigation';
import { applyAlpha, colors, radius, spacing } from '@/theme';
import type { Species } from '@/types/species';

const SHEEN_COLORS = [
  applyAlpha(colors.waterHighlight, 0.09),
  applyAlpha(colors.waterHighlight, 0),
] as const;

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
      <LinearGradient colors={SHEEN_COLORS} style={StyleSheet.absoluteFill} />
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
  card: {
    overflow: 'hidden',
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  familyBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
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
