import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A header with a back button and a title, above scrolling content. */
export function StackScreen({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.section }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE, textAlign: 'center' },
  content: { gap: spacing.section, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
