import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LightRays } from '@/components/LightRays';
import { MarineSnow } from '@/components/MarineSnow';
import { SpeciesImage } from '@/components/SpeciesImage';
import { Star } from '@/components/Star';
import { getFamily, speciesList } from '@/data/catalog';
import { useUserData } from '@/hooks/useUserData';
import { colors, spacing } from '@/theme';

const STARS = [
  { familyId: 'oceanic-dolphins', radius: 5, left: '10%', top: '22%' },
  { familyId: 'porpoises', radius: 3, left: '30%', top: '8%' },
  { familyId: 'river-dolphins', radius: 3, left: '50%', top: '21%' },
  { familyId: 'rorquals', radius: 8, left: '70%', top: '6%' },
  { familyId: 'narwhal-and-beluga', radius: 3, left: '88%', top: '60%' },
  { familyId: 'beaked-whales', radius: 4, left: '13%', top: '80%' },
  { familyId: 'sperm-whales', radius: 6, left: '70%', top: '78%' },
] as const;

export function IntroScreen() {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const updateSettings = useUserData((state) => state.updateSettings);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.screen },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <LinearGradient
          colors={[colors.waterSurface, colors.canvas]}
          style={StyleSheet.absoluteFill}
        />
        <LightRays width={width} height={height * 0.75} />
        <MarineSnow width={width} height={height * 0.66} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.scene}>
          {STARS.map(({ familyId, radius, left, top }) => (
            <View key={familyId} style={[styles.star, { left, top }]}>
              <Star colorHex={getFamily(familyId).colorHex} radius={radius} isLit />
            </View>
          ))}
          <View style={styles.whale}>
            <SpeciesImage speciesId="humpback-whale" width={width} isDescribed />
          </View>
        </View>
        <View style={styles.text}>
          <AppText variant="capitals" color="accent">
            Whale Encyclopedia Star Map
          </AppText>
          <AppText role="heading" variant="wordmark">
            Cetus
          </AppText>
          <AppText variant="lead" color="textSecondary">
            {speciesList.length} whales, dolphins and porpoises, each a star. Read about one and it
            stays lit.
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.action}>
        <Button
          label="Dive in"
          icon="arrow-down"
          onPress={() => updateSettings({ introSeen: true })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  star: { position: 'absolute' },
  whale: { marginTop: spacing.screen, transform: [{ rotate: '-11deg' }] },
  text: { gap: spacing.xs, paddingHorizontal: spacing.screen },
  action: { paddingTop: spacing.section, paddingHorizontal: spacing.screen },
});
