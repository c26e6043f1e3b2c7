import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { type ColorName, spacing } from '@/theme';

interface SettingsRowProps extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  title: string;
  /** Colour of the icon and the title. */
  color?: ColorName;
  /** The current value. It moves under the title when the row is too narrow. */
  children?: ReactNode;
  /** Stays at the end of the row. */
  accessory?: ReactNode;
}

export function SettingsRow({
  icon,
  title,
  color,
  children,
  accessory,
  ...props
}: SettingsRowProps) {
  return (
    <Touchable style={styles.row} {...props}>
      <Icon name={icon} color={color ?? 'textSecondary'} />
      <View style={styles.content}>
        <AppText variant="bodyStrong" color={color} style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
