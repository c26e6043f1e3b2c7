import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ModalPanel } from '@/components/ModalPanel';
import { usePanelState } from '@/hooks/usePanelState';
import { useServices } from '@/hooks/useServices';
import { useUserData } from '@/hooks/useUserData';
import { colors, radius, spacing } from '@/theme';

import { SettingsRow } from './SettingsRow';

export function TimeRow() {
  const { timePicker } = useServices();
  const dailyTime = useUserData((state) => state.settings.dailyTime);
  const updateSettings = useUserData((state) => state.updateSettings);
  const [draftTime, setDraftTime] = usePanelState<string>();

  function saveTime(time: string): void {
    updateSettings({ dailyTime: time });
    setDraftTime(null);
  }

  function openPicker(): void {
    if (timePicker.kind === 'dialog') {
      timePicker.openDialog({ time: dailyTime, onChange: saveTime });
    } else {
      setDraftTime(dailyTime);
    }
  }

  return (
    <>
      <SettingsRow
        aria-label={`Time, ${dailyTime}`}
        icon="time-outline"
        title="Time"
        onPress={openPicker}
      >
        <View style={styles.pill}>
          <AppText variant="chip">{dailyTime}</AppText>
        </View>
      </SettingsRow>
      {timePicker.kind === 'inline' && draftTime !== null && (
        <ModalPanel title="Notification time" onDismiss={() => setDraftTime(null)}>
          <View style={styles.picker}>
            <timePicker.TimeInput time={draftTime} onChange={setDraftTime} />
          </View>
          <Button label="Save time" onPress={() => saveTime(draftTime)} />
        </ModalPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  picker: { alignItems: 'center' },
});
