import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Mirrors the result of the worklet `getValue` in React state; renders only when it changes.
 * If `getValue` can return null, `initialValue` must be null.
 */
export function useWorkletValue<Value extends string | number | boolean | null>(
  getValue: () => Value,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(getValue, (currentValue, previousValue) => {
    if (currentValue !== previousValue) {
      scheduleOnRN(setValue, currentValue);
    }
  });
  return value;
}
