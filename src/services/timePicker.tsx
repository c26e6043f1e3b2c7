import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

import { formatTimeOfDay, parseTimeOfDay } from '@/domain/dailySpecies';

import type { TimeInputProps, TimePicker } from './types';

function createDateAtTime(time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return dayjs().hour(hour).minute(minute).startOf('minute').toDate();
}

/** Imperative, because the Android component reopens its dialog whenever a callback changes. */
function openTimeDialog({ time, onChange }: TimeInputProps): void {
  DateTimePickerAndroid.open({
    mode: 'time',
    value: createDateAtTime(time),
    onValueChange: (_event, date) => onChange(formatTimeOfDay(date)),
  });
}

function TimeSpinner({ time, onChange }: TimeInputProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant="dark"
      value={createDateAtTime(time)}
      onValueChange={(_event, date) => onChange(formatTimeOfDay(date))}
    />
  );
}

export const deviceTimePicker: TimePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', openDialog: openTimeDialog }
    : { kind: 'inline', TimeInput: TimeSpinner };
