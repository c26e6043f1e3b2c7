import { StyleSheet } from 'react-native';

import { type ColorName, colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', text: 'textOnAccent' },
  outline: { fill: 'transparent', border: 'accent', text: 'accent' },
  neutral: { fill: 'control', border: 'border', text: 'textPrimary' },
  destructive: { fill: 'destructive', border: 'destructive', text: 'textOnAccent' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
}

export function Button({ label, onPress, variant = 'primary', icon }: ButtonProps) {
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant="button" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
