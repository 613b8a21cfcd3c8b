import type { ComponentProps } from 'react';
import { causeOf } from '@/features/downloads';
import { useCommonText } from '@/lib/i18n';
import { Button, EmptyState } from '@/shared';
import type { MoveJob, MoveResult } from '../lib';
import { backToSettings } from '../navigation';
import { useMoveText } from '../strings/move';

export function MoveOutcome({ job: { kind, to }, result }: { job: MoveJob; result: MoveResult }) {
  const t = useMoveText();
  const common = useCommonText();

  function describe(): ComponentProps<typeof EmptyState> {
    if (result.outcome === 'cancelled') {
      return { icon: 'x', tone: 'neutral', title: t('cancelled'), message: t('untouched') };
    }
    if (result.outcome === 'failed') {
      const { problem } = result;
      const title = problem === 'no_space' ? causeOf(problem, result) : t(problem);
      const message = `${t('untouched')} ${t(`${problem}Advice`)}`;
      return { icon: 'alert-triangle', tone: 'danger', title, message };
    }
    const tally = t(kind === 'copy' ? 'copied' : 'moved', { count: result.books });
    const title = kind === 'location' && result.books === 0 ? t('locationChanged') : tally;
    const message = t(kind === 'location' ? `location_${to}` : `${kind}Done`);
    return { icon: 'check', tone: 'success', title, message };
  }

  return (
    <EmptyState {...describe()}>
      <Button label={common(result.outcome === 'done' ? 'done' : 'close')} onPress={backToSettings} />
    </EmptyState>
  );
}
