import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}: AppTextProps) {
  const preset = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={preset.maxScale}
      style={[preset.style, { color: colors[color] }, style]}
      {...props}
    />
  );
}
