import { useEffect, useState } from 'react';
import { useServices } from '@/lib/services';
import { draftsOf, LIMITS, type Draft } from '../lib/draft';

/** A paste far past the limit stays on screen, but is too large a value to store. */
const MAX_STORED_CHARACTERS = 20 * LIMITS.body;

/** The editor's text. It is stored as it is typed, so it is there again after the app is killed. */
export function useDraft(key: string, original: Draft) {
  const drafts = draftsOf(useServices());
  const [restored, setRestored] = useState<Draft>();
  const [typed, setTyped] = useState<Draft>();
  const draft = typed ?? restored ?? original;

  useEffect(() => void drafts.loadOne(key).then(setRestored, console.warn), [drafts, key]);

  return {
    draft,
    wasRestored: restored !== undefined,
    change(patch: Partial<Draft>) {
      const next = { ...draft, ...patch };
      setTyped(next);
      // Save reports a storage failure; the text is safe on screen until then.
      if (JSON.stringify(next).length <= MAX_STORED_CHARACTERS) drafts.put(key, next).catch(console.warn);
    },
    forget: () => void drafts.remove(key).catch(console.warn),
  };
}
