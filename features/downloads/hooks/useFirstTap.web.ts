import type { MouseEvent } from 'react';

/** Ignores the rest of a burst of clicks, which would land on the button that replaced the one clicked. */
export function useFirstTap(onTap: () => void): (event: MouseEvent) => void {
  return ({ detail: clicks }) => {
    if (clicks < 2) onTap();
  };
}
