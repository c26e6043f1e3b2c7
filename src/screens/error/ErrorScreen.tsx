import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

const ERROR_CONTENT = {
  readRejected: {
    title: "Couldn't load your galaxy",
    message: 'Your phone didn’t hand over your saved stars. Nothing has been changed or deleted.',
    action: 'Try again',
  },
  newerFormat: {
    title: "Couldn't load your galaxy",
    message:
      'It was saved by a newer version of Cetus. Update the app to open it. Nothing has been changed or deleted.',
    action: 'Try again',
  },
  renderFailed: {
    title: 'Something went wrong',
    message: 'Cetus had to stop what it was showing. Your lit stars and starred species are safe.',
    action: 'Restart',
  },
};

interface ErrorScreenProps {
  kind: keyof typeof ERROR_CONTENT;
  onRetry: () => void;
}

export function ErrorScreen({ kind, onRetry }: ErrorScreenProps) {
  const insets = useSafeAreaInsets();
  const { title, message, action } = ERROR_CONTENT[kind];
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <EmptyState icon="planet-outline" title={title} message={message}>
        <Button label={action} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
