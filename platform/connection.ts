import type { Connection, Network } from '@/lib/services';

/** A `Network` that holds the latest of a system's reports, and passes on only those that differ. */
export function trackConnection(
  first: Connection,
  listen: (report: (next: Connection) => void) => void,
): Network {
  const listeners = new Set<() => void>();
  let current = first;
  listen((next) => {
    if (next.online === current.online && next.metered === current.metered) return;
    current = next;
    listeners.forEach((listener) => listener());
  });
  return {
    current: () => current,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
