import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyAlpha, colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The action that leaves the state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon name={icon} size={30} color="accent" />
        </View>
      </View>
      <AppText role="heading" aria-level={1} variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.screen },
  outerRing: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: applyAlpha(colors.accent, 0.14),
  },
  innerRing: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: applyAlpha(colors.accent, 0.35),
    backgroundColor: applyAlpha(colors.accent, 0.1),
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 200, marginTop: spacing.md },
});
