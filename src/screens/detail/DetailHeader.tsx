import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Deferred } from '@/components/Deferred';
import { FavouriteButton } from '@/components/FavouriteButton';
import { IconButton } from '@/components/IconButton';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { colors, spacing } from '@/theme';
import type { Species } from '@/types/species';

/** The scroll offsets between which the bar, and then its title, fade in. */
const BAR_FADE_OFFSETS = [20, 110];
const TITLE_FADE_OFFSETS = [260, 310];

interface FadeInViewProps extends ViewProps {
  scrollY: SharedValue<number>;
  /** The scroll offsets at which the view is transparent and opaque. */
  fadeOffsets: number[];
}

function FadeInView({ scrollY, fadeOffsets, style, ...props }: FadeInViewProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), fadeOffsets, [0, 1], 'clamp'),
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}

/** Floats over the hero, and becomes an opaque title bar as the page scrolls under it. */
export function DetailHeader({
  species,
  scrollY,
}: {
  species: Species;
  scrollY: SharedValue<number>;
}) {
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Deferred>
        <FadeInView scrollY={scrollY} fadeOffsets={BAR_FADE_OFFSETS} style={styles.bar} />
      </Deferred>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Deferred>
        <FadeInView
          aria-hidden
          scrollY={scrollY}
          fadeOffsets={TITLE_FADE_OFFSETS}
          style={styles.title}
        >
          <AppText variant="chip" numberOfLines={2} style={styles.titleText}>
            {species.nameEn}
          </AppText>
        </FadeInView>
        <FavouriteButton species={species} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  bar: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.canvas,
  },
  title: { flex: 1 },
  titleText: { textAlign: 'center' },
});
