import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The last value that stayed unchanged for `restMs`, as React state. */
export function useResting<T>(moving: SharedValue<T>, initial: T, restMs: number): T {
  const [resting, setResting] = useState(initial);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const onChange = useCallback(
    (value: T) => {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setResting(value), restMs);
    },
    [restMs],
  );

  useAnimatedReaction(
    () => moving.get(),
    (value) => scheduleOnRN(onChange, value),
  );
  useEffect(() => () => clearTimeout(timer.current), []);
  return resting;
}
