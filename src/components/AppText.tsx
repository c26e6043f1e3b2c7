import { PixelRatio, Text, type TextProps } from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/**
 * The size of a preset that has reached its `maxScale`, or null while the system scales it.
 * `maxFontSizeMultiplier` alone is not enough: Android does not apply it to the line height.
 */
function getFixedSize({ style, maxScale }: (typeof typography)[TextVariant]) {
  return maxScale === 1 || PixelRatio.getFontScale() > maxScale
    ? { fontSize: style.fontSize * maxScale, lineHeight: style.lineHeight * maxScale }
    : null;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}: AppTextProps) {
  const preset = typography[variant];
  const fixedSize = getFixedSize(preset);
  return (
    <Text
      allowFontScaling={!fixedSize}
      maxFontSizeMultiplier={preset.maxScale}
      style={[preset.style, fixedSize, { color: colors[color] }, style]}
      {...props}
    />
  );
}
