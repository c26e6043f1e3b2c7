import { StyleSheet, View } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { SlidingText } from '@/components/SlidingText';
import { typography } from '@/theme';

const { lineHeight } = typography.diagramFigure.style;

const DIGITS = [...'0123456789'];

/** The rows of each column, by place value. The last row is shown when the column has no digit. */
const COLUMNS = [
  { placeValue: 1000, rows: ['', '1,', '2,', '3,', ''] },
  { placeValue: 100, rows: [...DIGITS, ''] },
  { placeValue: 10, rows: [...DIGITS, ''] },
  { placeValue: 1, rows: [...DIGITS, '–'] },
];

interface DepthCounterProps {
  /** Whole metres from 0 to 3,000, or null for no figure. */
  depthM: DerivedValue<number | null>;
}

function DigitColumn({ depthM, placeValue, rows }: DepthCounterProps & (typeof COLUMNS)[number]) {
  const lastRowIndex = rows.length - 1;
  const rowIndex = useDerivedValue(() => {
    const value = depthM.get();
    const hasDigit = value !== null && (value >= placeValue || placeValue === 1);
    return hasDigit ? Math.floor(value / placeValue) % 10 : lastRowIndex;
  });
  return (
    <SlidingText
      testID="depth-digit"
      variant="diagramFigure"
      rows={rows}
      rowIndex={rowIndex}
      rowHeight={lineHeight}
    />
  );
}

/** A depth that changes on the UI thread, one sliding column per digit. */
export function DepthCounter({ depthM }: DepthCounterProps) {
  return (
    <View style={styles.counter}>
      {COLUMNS.map((column) => (
        <DigitColumn key={column.placeValue} depthM={depthM} {...column} />
      ))}
      <AppText variant="diagramFigure" style={styles.unit}>
        m
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row' },
  unit: { marginLeft: 3 },
});
