import { useEffect, useState } from 'react';

/** The last value that stayed unchanged for `lagMs`; null until one has. */
export function useLagging<T>(value: T, lagMs: number): T | null {
  const [lagging, setLagging] = useState<T | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setLagging(value), lagMs);
    return () => clearTimeout(timer);
  }, [value, lagMs]);
  return lagging;
}
