import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors the result of the worklet `getValue` in React state; renders only when it changes. */
export function useWorkletValue<Value extends string | number | boolean>(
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
