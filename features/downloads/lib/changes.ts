import { observablePrimitive } from '@legendapp/state';

const BULK_PAUSE_MS = 250;

/** Wakes those who watch a whole list. During bulk work that happens now and then, not once for each item. */
export function createChanges() {
  const revision$ = observablePrimitive(0);
  let inBulk = false;
  let announcedAt = 0;

  function announce(): void {
    if (inBulk && Math.abs(Date.now() - announcedAt) < BULK_PAUSE_MS) return;
    announcedAt = Date.now();
    revision$.set((revision) => revision + 1);
  }

  return {
    announce,
    tracking:
      <T>(read: () => T) =>
      (): T => {
        revision$.get();
        return read();
      },
    inBulk(work: () => Promise<void>): Promise<void> {
      inBulk = true;
      return work().finally(() => {
        inBulk = false;
        announce();
      });
    },
  };
}
