import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radius, spacing } from '@/theme';

import { useMapLitSpeciesIds } from './useMapLitSpeciesIds';

/** Explains the map until the first star is lit, or until it is closed. */
export function MapHint() {
  const hasLitStar = useMapLitSpeciesIds().size > 0;
  const [isDismissed, setIsDismissed] = useState(false);
  if (hasLitStar || isDismissed) {
    return null;
  }
  return (
    <View style={styles.hint}>
      <View accessible style={styles.text}>
        <AppText variant="chip" style={styles.title}>
          Tap a star to meet it
        </AppText>
        <AppText variant="hint" color="textSecondary">
          Lower is deeper. Bigger and further right is longer. Colour is family. Drag to dive, pinch
          to zoom, double-tap to surface.
        </AppText>
      </View>
      <Touchable
        aria-label="Close hint"
        onPress={() => setIsDismissed(true)}
        style={styles.closeButton}
      >
        <Icon name="close" size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'stretch',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.floatingControl,
    pointerEvents: 'box-none',
  },
  text: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    pointerEvents: 'none',
  },
  title: { paddingRight: spacing.section },
  closeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
