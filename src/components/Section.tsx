import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

const TITLE_PROPS = {
  large: { variant: 'subheading', color: 'textPrimary' },
  small: { variant: 'capitals', color: 'textSecondary' },
} as const;

interface SectionProps {
  title: string;
  titleSize?: keyof typeof TITLE_PROPS;
  children: ReactNode;
}

export function Section({ title, titleSize = 'large', children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" {...TITLE_PROPS[titleSize]}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
