import { StyleSheet, View } from 'react-native';

import { applyAlpha, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';

interface TagProps {
  label: string;
  colorHex: string;
  variant?: 'capitals' | 'compactCapitals';
}

export function Tag({ label, colorHex, variant = 'capitals' }: TagProps) {
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: applyAlpha(colorHex, 0.1), borderColor: applyAlpha(colorHex, 0.45) },
      ]}
    >
      <ColorDot color={colorHex} size={6} />
      <AppText variant={variant} style={[styles.label, { color: colorHex }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.large,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
