import { useEffect, useState } from 'react';
import { catalogOf } from '@/features/catalog';
import { GRADE_IDS } from '@/lib/grades';
import { useServices } from '@/lib/services';
import { createTurns } from '@/lib/turns';
import { besideCatalog } from '../hostAddress';
import { SWITCHES_NAME } from '../hostSwitches';
import type { Switches } from '../switches';

const inTurn = createTurns();

async function send(current: Switches, catalog: ReturnType<typeof catalogOf>): Promise<void> {
  const response = await fetch(besideCatalog(SWITCHES_NAME), {
    method: 'POST',
    body: JSON.stringify(current),
  });
  const { catalogChanged } = await response.json();
  const [saved] = GRADE_IDS.flatMap(catalog.ofGrade);
  // A host whose usual port was taken is no longer where the saved catalog points.
  const hostMoved = saved && new URL(saved.fileUrl).origin !== new URL(response.url).origin;
  if (catalogChanged || hostMoved) await catalog.sync();
}

/** Keeps the host in step with the switches, and the app's catalog in step with the host. */
export function useHostSwitches(current: Switches): 'sending' | 'sent' | 'unreachable' {
  const catalog = catalogOf(useServices());
  const [last, setLast] = useState<{ switches: Switches; state: 'sent' | 'unreachable' }>();

  useEffect(() => {
    inTurn(SWITCHES_NAME, () => send(current, catalog)).then(
      () => setLast({ switches: current, state: 'sent' }),
      () => setLast({ switches: current, state: 'unreachable' }),
    );
  }, [catalog, current]);

  return last?.switches === current ? last.state : 'sending';
}
