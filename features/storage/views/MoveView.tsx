import { useSelector } from '@legendapp/state/react';
import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/lib/services';
import { ScrollScreen } from '@/shared';
import { MoveOutcome } from '../components/MoveOutcome';
import { VOLUME_ICONS } from '../components/VolumeRow';
import { Working } from '../components/Working';
import { moverOf } from '../lib';
import { titleOf, useMoveText } from '../strings/move';

/** The progress of a copy or move, then its result. Leaving the screen does not stop the work. */
export function MoveView() {
  const t = useMoveText();
  const mover = moverOf(useServices());
  const job = useSelector(() => mover.job());
  const progress = useSelector(() => mover.progress());
  useEffect(() => mover.dismiss, [mover]);

  if (!job) return <Redirect href="/settings" />;
  return (
    <ScrollScreen title={t(titleOf(job))}>
      {job.result ? (
        <MoveOutcome job={job} result={job.result} />
      ) : (
        progress && (
          <Working
            icon={VOLUME_ICONS[job.to]}
            title={t('copying')}
            message={t('copyingMessage')}
            progress={progress}
            onCancel={mover.cancel}
          />
        )
      )}
    </ScrollScreen>
  );
}
