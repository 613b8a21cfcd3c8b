import { observablePrimitive, type ObservablePrimitive } from '@legendapp/state';

/** A map in memory whose `get` is tracked by Legend State key by key, so a change redraws one row. */
export function createTrackedMap<T>() {
  const entries = new Map<string, T>();
  const revisions = new Map<string, ObservablePrimitive<number>>();
  return {
    get(key: string): T | undefined {
      const revision$ = revisions.get(key) ?? observablePrimitive(0);
      revisions.set(key, revision$);
      revision$.get();
      return entries.get(key);
    },
    /** Undefined removes the entry. */
    set(key: string, value: T | undefined): void {
      if (entries.get(key) === value) return;
      if (value === undefined) entries.delete(key);
      else entries.set(key, value);
      revisions.get(key)?.set((revision) => revision + 1);
    },
    untracked: entries as ReadonlyMap<string, T>,
  };
}

/** One tracked value, replaced whole, which Legend State does not look into. */
export function createTracked<T>(initial: T) {
  const cell = createTrackedMap<T>();
  return { get: (): T => cell.get('') ?? initial, set: (value: T): void => cell.set('', value) };
}
