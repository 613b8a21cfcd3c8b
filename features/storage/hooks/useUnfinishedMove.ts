import { useEffect } from 'react';
import { useServices } from '@/lib/services';
import { showFailure } from '@/shared';
import { moverOf } from '../lib';

/** Finishes a move that the last launch left half done. */
export function useUnfinishedMove(): void {
  const mover = moverOf(useServices());
  useEffect(() => void mover.start().catch(showFailure), [mover]);
}
