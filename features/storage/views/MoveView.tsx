import { when } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import { Redirect, router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/lib/services';
import { ScrollScreen, toast } from '@/shared';
import { MoveOutcome } from '../components/MoveOutcome';
import { VOLUME_ICONS } from '../components/VolumeRow';
import { Working } from '../components/Working';
import { moverOf, type MoveResult } from '../lib';
import { moveText, titleOf, useMoveText } from '../strings/move';

function announce({ outcome }: MoveResult): void {
  const action = { label: moveText('seeResult'), onPress: () => router.navigate('/settings/move') };
  if (outcome === 'done') toast(moveText('ended'));
  if (outcome === 'failed') toast(moveText('storage_error'), { kind: 'problem', action });
}

/** The progress of a copy or move, then its result. Leaving the screen does not stop the work. */
export function MoveView() {
  const t = useMoveText();
  const mover = moverOf(useServices());
  const job = useSelector(() => mover.job());
  const progress = useSelector(() => mover.progress());

  useEffect(
    () => () => {
      if (mover.job()?.result === null)
        void when(
          () => mover.job()?.result,
          (result) => result && announce(result),
        );
      else mover.dismiss();
    },
    [mover],
  );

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
