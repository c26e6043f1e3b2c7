import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Pulse, usePulseProgress } from '@/components/Pulse';
import { Star } from '@/components/Star';
import { getFamily } from '@/data/catalog';
import type { Species } from '@/types/species';

import { useSighting } from './useSighting';

const STAR_RADIUS = 11;
const PULSE_DIAMETER = 300;

function LightingStar({ colorHex }: { colorHex: string }) {
  const progress = usePulseProgress();
  const litStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.05, 0.45], [0, 1], 'clamp'),
  }));
  return (
    <View testID="lighting-animation" style={styles.starArea}>
      <Pulse progress={progress} colorHex={colorHex} diameter={PULSE_DIAMETER} />
      <Star colorHex={colorHex} radius={STAR_RADIUS} isLit={false} />
      <Animated.View style={[styles.litStar, litStyle]}>
        <Star colorHex={colorHex} radius={STAR_RADIUS} isLit />
      </Animated.View>
    </View>
  );
}

/** The species' star, centred in its parent. Mounting it records the Sighting and plays the pulse. */
export function SightingStar({ species }: { species: Species }) {
  const isNewSighting = useSighting(species);
  const { colorHex } = getFamily(species.familyId);
  return isNewSighting ? (
    <LightingStar colorHex={colorHex} />
  ) : (
    <View style={styles.starArea}>
      <Star colorHex={colorHex} radius={STAR_RADIUS} isLit />
    </View>
  );
}

const styles = StyleSheet.create({
  starArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  litStar: { position: 'absolute' },
});
