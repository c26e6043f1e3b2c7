import { type PressableProps, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-label'> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Colour of the leading dot, and of the fill while selected. */
  colorHex?: string;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  colorHex,
  icon,
  role = 'button',
  ...props
}: ChipProps) {
  const textColor = isSelected ? 'textOnAccent' : 'textPrimary';
  const selectedColor = colorHex ?? colors.accent;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
      {...props}
    >
      <View
        style={[
          styles.chip,
          isSelected && { backgroundColor: selectedColor, borderColor: selectedColor },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={isSelected ? textColor : 'accent'} />}
        {colorHex && <ColorDot color={isSelected ? colors.textOnAccent : colorHex} />}
        <AppText variant="chip" color={textColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.floatingControl,
  },
  label: { flexShrink: 1 },
});
