import * as v from 'valibot';
import { STORAGE_ROOTS, type StorageRoot } from '@/lib/services';

/** Stored while a move is under way, so that the next launch can finish it. */
export const MovePlanSchema = v.object({
  /** `location` moves every book and unfinished download, and changes the setting. */
  kind: v.picklist(['copy', 'move', 'location']),
  to: v.picklist(STORAGE_ROOTS),
  bookIds: v.array(v.string()),
  /** The books that had a copy at `to` beforehand, which undoing the move leaves there. */
  alreadyThere: v.array(v.string()),
});
export type MovePlan = v.InferOutput<typeof MovePlanSchema>;

export const otherRoot = (root: StorageRoot): StorageRoot => (root === 'internal' ? 'external' : 'internal');

/** `bad_copy`: the copy differs from a sound original. `damaged_book`: the original is now marked corrupt. */
export type MoveProblem = 'no_space' | 'card_missing' | 'bad_copy' | 'damaged_book' | 'storage_error';

export class MoveError extends Error {
  override readonly name = 'MoveError';
  constructor(readonly problem: MoveProblem) {
    super(problem);
  }
}
