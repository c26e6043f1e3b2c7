import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme';

export function Definition({ term, text }: { term: string; text: string }) {
  return (
    <View accessible focusable style={styles.definition}>
      <AppText variant="smallStrong">{term}</AppText>
      <AppText variant="small" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  definition: { gap: 2, paddingVertical: spacing.md },
});
