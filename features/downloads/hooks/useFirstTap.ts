import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Ignores the rest of a burst of taps, which would land on the button that replaced the one tapped. */
export function useFirstTap(onTap: () => void): (event: GestureResponderEvent) => void {
  const lastTapAt = useRef(-Infinity);
  return () => {
    const isFirst = performance.now() - lastTapAt.current >= DOUBLE_TAP_MS;
    lastTapAt.current = performance.now();
    if (isFirst) onTap();
  };
}
