import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Deferred } from '@/components/Deferred';
import { LightRays } from '@/components/LightRays';
import { SpeciesImage } from '@/components/SpeciesImage';
import { SecondaryNames } from '@/components/SpeciesNames';
import { Tag } from '@/components/Tag';
import { getFamily } from '@/data/catalog';
import { colors, spacing } from '@/theme';
import type { Species } from '@/types/species';

import { IUCN_DISPLAY } from './iucnCategories';
import { SightingStar } from './SightingStar';

const STAR_AREA_HEIGHT = 76;

export function DetailHero({ species }: { species: Species }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const family = getFamily(species.familyId);
  const backgroundHeight = insets.top + STAR_AREA_HEIGHT + width * 0.72;
  return (
    <View style={{ paddingTop: insets.top }}>
      {/* Revealed when iOS pulls the page down. */}
      <View style={[styles.overscroll, { top: -height, height }]} />
      <LinearGradient
        colors={[colors.waterSurface, colors.waterSurface, colors.canvas]}
        locations={[0, 0.3, 1]}
        style={[styles.water, { height: backgroundHeight }]}
      />
      <LightRays width={width} height={backgroundHeight} />
      <View style={styles.starArea}>
        <Deferred>
          <SightingStar species={species} />
        </Deferred>
      </View>
      <View style={styles.illustration}>
        <SpeciesImage speciesId={species.id} width={width - spacing.lg} isDescribed />
      </View>
      <View style={styles.names}>
        <View style={styles.tags}>
          <Tag label={family.nameEn} colorHex={family.colorHex} />
          {species.iucn && (
            <Tag
              label={IUCN_DISPLAY[species.iucn].name}
              colorHex={IUCN_DISPLAY[species.iucn].colorHex}
            />
          )}
        </View>
        <AppText role="heading" variant="title">
          {species.nameEn}
        </AppText>
        <SecondaryNames species={species} size="body" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  water: { position: 'absolute', top: 0, left: 0, right: 0 },
  overscroll: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.waterSurface },
  starArea: { height: STAR_AREA_HEIGHT },
  illustration: { alignItems: 'center' },
  names: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
});
