import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';

import { colors, type TextVariant, typography } from '@/theme';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface LiveTextProps {
  text: DerivedValue<string>;
  variant: TextVariant;
  testID: string;
  /** Must set a width: the input is not measured again when `text` changes. */
  style: TextStyle;
}

/**
 * Text that changes on the UI thread without a React render. Only TextInput has a native `text`
 * property to animate. It is hidden from screen readers, so the parent must carry the value.
 */
export function LiveText({ text, variant, testID, style }: LiveTextProps) {
  const preset = typography[variant];
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));
  return (
    <AnimatedTextInput
      testID={testID}
      aria-hidden
      readOnly
      tabIndex={-1}
      maxFontSizeMultiplier={preset.maxScale}
      animatedProps={animatedProps}
      style={[preset.style, styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, color: colors.textPrimary, pointerEvents: 'none' },
});
