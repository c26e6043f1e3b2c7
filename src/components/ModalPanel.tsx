import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sheetSurface, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ModalPanelProps {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal dialog at the bottom of the screen. It is open for as long as it is mounted. */
export function ModalPanel({ title, onDismiss, children }: ModalPanelProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.container, { paddingTop: insets.top + spacing.screen }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={styles.panel}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </View>
          <ScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.screen },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: { ...sheetSurface, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.screen,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
