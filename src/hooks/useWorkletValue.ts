import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors the result of the worklet `getValue` in React state; renders only when it changes. */
export function useWorkletValue<Value extends string | number | boolean | null>(
  getValue: () => Value,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(getValue, (currentValue, previousValue) => {
    // `previousValue` is also null on the first run, so a null `currentValue` is always reported.
    if (currentValue !== previousValue || currentValue === null) {
      scheduleOnRN(setValue, currentValue);
    }
  });
  return value;
}
