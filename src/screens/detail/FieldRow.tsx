import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OptionalText } from '@/components/OptionalText';
import { spacing } from '@/theme';

interface FieldRowProps {
  label: string;
  text: string | null;
  accessory?: ReactNode;
}

/** A labelled value in a `ListCard`. */
export function FieldRow({ label, text, accessory }: FieldRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="capitals" color="textSecondary">
          {label}
        </AppText>
        <OptionalText text={text} />
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
