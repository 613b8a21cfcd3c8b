import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Ignores the second half of a double tap, which would land on the button that replaced the one tapped. */
export function useFirstTap(onTap: () => void): (event: GestureResponderEvent) => void {
  const lastTapAt = useRef(-Infinity);
  return () => {
    if (performance.now() - lastTapAt.current < DOUBLE_TAP_MS) return;
    lastTapAt.current = performance.now();
    onTap();
  };
}
