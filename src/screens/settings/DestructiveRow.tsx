import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ModalPanel } from '@/components/ModalPanel';
import { usePanelState } from '@/hooks/usePanelState';
import { spacing } from '@/theme';

import { SettingsRow } from './SettingsRow';

interface DestructiveRowProps {
  icon: IconName;
  title: string;
  summary: string;
  isDisabled: boolean;
  /** What the confirmation says will be deleted and what will be kept. */
  consequence: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** A row whose action runs only after a confirmation. */
export function DestructiveRow({
  icon,
  title,
  summary,
  isDisabled,
  consequence,
  confirmLabel,
  onConfirm,
}: DestructiveRowProps) {
  const [isConfirming, setIsConfirming] = usePanelState<true>();
  const closePanel = () => setIsConfirming(null);

  function confirmAction(): void {
    closePanel();
    onConfirm();
  }

  return (
    <>
      <SettingsRow
        aria-label={`${title}, ${summary}`}
        disabled={isDisabled}
        icon={icon}
        title={title}
        color={isDisabled ? 'textMuted' : 'destructive'}
        onPress={() => setIsConfirming(true)}
      >
        <AppText variant="small" color="textSecondary">
          {summary}
        </AppText>
      </SettingsRow>
      {isConfirming && (
        <ModalPanel title={`${title}?`} onDismiss={closePanel}>
          <AppText color="textBody">{consequence}</AppText>
          <View style={styles.actions}>
            <Button variant="destructive" label={confirmLabel} onPress={confirmAction} />
            <Button variant="neutral" label="Cancel" onPress={closePanel} />
          </View>
        </ModalPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.xs },
});
