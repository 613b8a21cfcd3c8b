import type { Fault } from './faults';
import { fileReply, type Ask, type Reply } from './reply';

export const CATALOG = Symbol('catalog');

/** A book's id, or the catalog. With no target, a fault meets every book's file. */
type Target = string | typeof CATALOG;

interface Planned {
  fault: Fault;
  target?: Target;
  once: boolean;
}

/** Which faults meet which requests. */
export function createFaultPlan() {
  const plan = new Set<Planned>();

  function add(planned: Planned): () => void {
    plan.add(planned);
    return () => void plan.delete(planned);
  }

  return {
    answer(asked: Target, ask: Ask): Reply {
      const due = [...plan].filter(({ target }) => (target ? target === asked : asked !== CATALOG));
      const single = due.find(({ once }) => once);
      if (single) plan.delete(single);
      return due
        .filter((planned) => !planned.once || planned === single)
        .reduce(
          (inner, { fault }) =>
            (heard: Ask) =>
              fault(heard, inner),
          fileReply,
        )(ask);
    },
    controls: {
      /** Lasts until the returned function is called. Lasting faults combine. */
      fail: (fault: Fault, target?: Target) => add({ fault, target, once: false }),
      /** Meets one request. Several of these meet successive requests, in order. */
      failOnce: (fault: Fault, target?: Target) => add({ fault, target, once: true }),
      clearFaults: () => plan.clear(),
    },
  };
}
