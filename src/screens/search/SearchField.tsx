import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/theme';

/**
 * Keeps a large paste out of the native field. It is far above the query's limit, because iOS
 * counts unfinished pinyin towards `maxLength`.
 */
const MAX_INPUT_LENGTH = 500;

interface SearchFieldProps {
  /** Enters the field only on mount: a controlled value can interrupt Chinese composition. */
  text: string;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, autoFocus, onChangeText }: SearchFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [initialText] = useState(text);

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    onChangeText('');
  }

  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        ref={inputRef}
        aria-label="Species name"
        placeholder="Search whales, dolphins, 鲸…"
        defaultValue={initialText}
        maxLength={MAX_INPUT_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={typography.field.maxScale}
        onChangeText={onChangeText}
        style={[
          styles.input,
          {
            fontFamily: typography.field.style.fontFamily,
            fontSize: typography.field.style.fontSize,
          },
        ]}
      />
      {text !== '' && (
        <Touchable aria-label="Clear search" onPress={clearText} style={styles.clearButton}>
          <Icon name="close-circle" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    paddingLeft: 10,
    paddingRight: spacing.md,
    paddingVertical: 0,
    color: colors.textPrimary,
    // The border of the field is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
