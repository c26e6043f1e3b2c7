import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { parseTimeOfDay } from '@/domain/dailySpecies';
import type { TimeInputProps } from '@/services/types';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

interface ColumnProps {
  unit: 'Hour' | 'Minute';
  value: number;
  valueCount: number;
  step: number;
  onChange: (value: number) => void;
}

function Column({ unit, value, valueCount, step, onChange }: ColumnProps) {
  function renderOption(offset: number) {
    const option = (value + offset * step + valueCount) % valueCount;
    return (
      <Touchable
        key={offset}
        aria-label={`${unit} ${formatTwoDigits(option)}`}
        style={styles.cell}
        onPress={() => onChange(option)}
      >
        <AppText variant={Math.abs(offset) === 1 ? 'lead' : 'small'} color="textSecondary">
          {formatTwoDigits(option)}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View>
      {[-2, -1].map(renderOption)}
      <View style={styles.cell}>
        <AppText variant="heading">{formatTwoDigits(value)}</AppText>
      </View>
      {[1, 2].map(renderOption)}
    </View>
  );
}

/** Resembles the iOS spinner. Pressing a neighbouring value selects it. */
export function FakeTimeInput({ time, onChange }: TimeInputProps) {
  const { hour, minute } = parseTimeOfDay(time);
  const changeTime = (...parts: number[]) => onChange(parts.map(formatTwoDigits).join(':'));
  return (
    <View style={styles.picker}>
      <View style={styles.selection} />
      <Column
        unit="Hour"
        value={hour}
        valueCount={24}
        step={1}
        onChange={(value) => changeTime(value, minute)}
      />
      <AppText variant="heading">:</AppText>
      <Column
        unit="Minute"
        value={minute}
        valueCount={60}
        step={5}
        onChange={(value) => changeTime(hour, value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.small,
    backgroundColor: colors.control,
  },
  cell: { width: 72, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
