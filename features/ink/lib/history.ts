const UNDO_STEPS = 50;

export interface History<T> {
  past: readonly T[];
  present: T;
  future: readonly T[];
}

export const startAt = <T>(present: T): History<T> => ({ past: [], present, future: [] });

export const advance = <T>({ past, present }: History<T>, next: T): History<T> => ({
  past: [...past, present].slice(-UNDO_STEPS),
  present: next,
  future: [],
});

export function undo<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redo<T>(history: History<T>): History<T> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
