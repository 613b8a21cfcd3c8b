import { queueOf, shelfOf, upkeepOf } from '@/features/downloads';
import { Table } from '@/lib/persistence';
import { perApp, StorageError, type StorageRoot } from '@/lib/services';
import { createTracked } from '@/lib/tracked';
import { createActivity } from './activity';
import { MoveError, MovePlanSchema, type MovePlan, type MoveProblem } from './movePlan';
import { createMove } from './moveSteps';

const PLAN_ID = 'current';

type MoveRequest = Pick<MovePlan, 'kind' | 'to'>;

export type MoveResult =
  | { outcome: 'done'; books: number }
  | { outcome: 'cancelled' }
  | { outcome: 'failed'; problem: MoveProblem; neededBytes: number };

/** The move that is running or, with its result, the last one. */
export interface MoveJob extends MoveRequest {
  result: MoveResult | null;
}

/** Copies and moves books between volumes. Getters are tracked. No command rejects: each gives a result. */
export const moverOf = perApp((services) => {
  const shelf = shelfOf(services);
  const plans = new Table(services.keyValue, 'move', MovePlanSchema);
  const activity = createActivity<MoveResult>();
  const job = createTracked<MoveJob | null>(null);

  async function diagnose(error: unknown): Promise<MoveProblem> {
    if (!(await shelf.probe('external'))) return 'card_missing';
    if (error instanceof MoveError) return error.problem;
    return error instanceof StorageError && error.fault === 'full' ? 'no_space' : 'storage_error';
  }

  async function carryOut(plan: MovePlan): Promise<MoveResult> {
    const move = createMove(services, plan);
    let neededBytes = 0;
    try {
      await plans.put(PLAN_ID, plan);
      const volume = (await services.volumes.list()).find(({ root }) => root === plan.to);
      // Only the way back to internal storage is open with the card out, in case the card is gone for good.
      if (!volume || (plan.kind !== 'location' && !shelf.isMounted('external')))
        throw new MoveError('card_missing');
      const prepared = await move.prepare();
      neededBytes = prepared.neededBytes;
      if (neededBytes > volume.freeBytes) throw new MoveError('no_space');
      await activity.runSteps(prepared.steps);
      await move.commit();
      return { outcome: 'done', books: prepared.steps.length };
    } catch (error) {
      const problem = await diagnose(error);
      // A copy that cannot be taken back is a sound second copy, so nothing is lost.
      await move.undo().catch(() => undefined);
      return activity.isCancelled() ? { outcome: 'cancelled' } : { outcome: 'failed', problem, neededBytes };
    } finally {
      await Promise.allSettled([plans.remove(PLAN_ID), move.tidy()]);
    }
  }

  function begin(request: MoveRequest & Partial<MovePlan>): Promise<MoveResult> {
    const { kind, to } = request;
    const withPlan = () => {
      const there = shelf.all().filter(({ copies }) => copies.some(({ root }) => root === to));
      return carryOut({ bookIds: [], alreadyThere: there.map(({ bookId }) => bookId), ...request });
    };
    return activity.begin(async () => {
      job.set({ kind, to, result: null });
      const result = await queueOf(services).whileHeld(() => upkeepOf(services)(withPlan));
      job.set({ kind, to, result });
      return result;
    });
  }

  return {
    job: job.get,
    progress: activity.progress,
    /** Stops the copying and takes back its copies. Once the originals are being deleted, the move finishes. */
    cancel: activity.cancel,
    /** Forgets the last result, once it has been shown. */
    dismiss: (): void => job.set(job.get()?.result ? null : job.get()),

    /** Moves every book and unfinished download within reach, and sends new ones to the same volume. */
    changeLocation: (to: StorageRoot): Promise<MoveResult> => begin({ kind: 'location', to }),

    /** `copy` keeps the book on both volumes, so that it opens with the card out and outlives one bad file. */
    transfer: (kind: 'copy' | 'move', bookIds: readonly string[], to: StorageRoot): Promise<MoveResult> =>
      begin({ kind, to, bookIds: [...bookIds] }),

    /** Finishes a move that the last launch left half done. */
    async start(): Promise<void> {
      await shelf.load();
      const plan = await plans.loadOne(PLAN_ID);
      if (plan) await begin(plan);
    },
  };
});
