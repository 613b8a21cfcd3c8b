import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';
import { useServices } from '@/lib/services';
import { showFailure, toast } from '@/shared';
import { takesOf } from '../lib/stores';
import { text } from '../strings';
import { ReviewSheet } from './ReviewSheet';

/** Offers each unsaved recording, over any screen: one just stopped, or one that the last launch left. */
export function UnsavedRecordingHost() {
  const takes = takesOf(useServices());
  const take = useSelector(takes.offered);

  useEffect(() => {
    takes.recover().then((lost) => lost > 0 && toast(text('lost'), { kind: 'problem' }), showFailure);
  }, [takes]);

  return take && <ReviewSheet key={take.id} take={take} />;
}
