import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import type { Species } from '@/types/species';

import { AppText } from './AppText';

interface SecondaryNamesProps {
  /** A species, or a family. */
  species: Pick<Species, 'nameZh' | 'latin'>;
  size?: 'body' | 'small';
}

export function ChineseName({ species, size = 'small' }: SecondaryNamesProps) {
  return (
    <AppText variant={`${size}Chinese`} color="textSecondary" accessibilityLanguage="zh-Hans">
      {species.nameZh}
    </AppText>
  );
}

/** The Chinese and Latin names. Separate elements, because nested text cannot set its language. */
export function SecondaryNames({ species, size = 'small' }: SecondaryNamesProps) {
  return (
    <View style={styles.names}>
      <ChineseName species={species} size={size} />
      <AppText variant={`${size}Italic`} color="textSecondary" style={styles.latinName}>
        {species.latin}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  latinName: { flexShrink: 1 },
});
