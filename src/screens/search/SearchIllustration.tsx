import { StyleSheet, View } from 'react-native';

import { SpeciesImage } from '@/components/SpeciesImage';
import { Star } from '@/components/Star';
import { getFamily } from '@/data/catalog';
import { spacing } from '@/theme';

const SCENE_SIZE = { width: 280, height: 220 };

const STARS = [
  { familyId: 'oceanic-dolphins', radius: 3, left: 4, top: 18 },
  { familyId: 'rorquals', radius: 5, left: 196, top: 0 },
  { familyId: 'beaked-whales', radius: 2, left: 104, top: 8 },
  { familyId: 'river-dolphins', radius: 2, left: 28, top: 170 },
  { familyId: 'sperm-whales', radius: 4, left: 226, top: 160 },
];

/** Decorates the area that the keyboard leaves when it closes. */
export function SearchIllustration() {
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.scene}>
        <SpeciesImage speciesId="humpback-whale" width={SCENE_SIZE.width} />
        {STARS.map(({ familyId, radius, left, top }) => (
          <View key={familyId} style={[styles.star, { left, top }]}>
            <Star colorHex={getFamily(familyId).colorHex} radius={radius} isLit />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.section,
  },
  scene: { ...SCENE_SIZE, justifyContent: 'center', opacity: 0.7 },
  star: { position: 'absolute' },
});
