import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type Primitive = string | number | boolean | null;

/** Calls `onChange` on the JavaScript thread with each new result of the worklet `getValue`. */
function useWorkletListener<Value extends Primitive>(
  getValue: () => Value,
  onChange: (value: Value) => void,
): void {
  useAnimatedReaction(getValue, (currentValue, previousValue) => {
    // `previousValue` is also null on the first run, so a null `currentValue` is always reported.
    if (currentValue !== previousValue || currentValue === null) {
      scheduleOnRN(onChange, currentValue);
    }
  });
}

/** Mirrors the result of the worklet `getValue` in React state; renders only when it changes. */
export function useWorkletValue<Value extends Primitive>(
  getValue: () => Value,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);
  useWorkletListener(getValue, setValue);
  return value;
}

/** As `useWorkletValue`, but renders only once the result has been constant for `delayMs`. */
export function useDebouncedWorkletValue<Value extends Primitive>(
  getValue: () => Value,
  initialValue: Value,
  delayMs: number,
): Value {
  const [value, setValue] = useState(initialValue);
  const timeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  const scheduleUpdate = useCallback(
    (nextValue: Value) => {
      clearTimeout(timeoutId.current);
      timeoutId.current = setTimeout(() => setValue(nextValue), delayMs);
    },
    [delayMs],
  );
  useWorkletListener(getValue, scheduleUpdate);
  useEffect(() => () => clearTimeout(timeoutId.current), []);
  return value;
}
