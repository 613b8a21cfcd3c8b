import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';
import { formatBytes } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { showFailure } from '@/shared';
import { downloadsOf } from '../lib';
import { useListText } from '../strings/list';
import { percentOf, queueHeadline } from '../wording/progress';

/** How many books are downloading, or will with no tap. */
export function useDownloadCount(): number {
  const downloads = downloadsOf(useServices());
  return useSelector(() => downloads.summary().active);
}

/** Starts the queue, and keeps the app alive behind a progress notification while it has work. */
export function useDownloadQueue(): void {
  const t = useListText();
  const services = useServices();
  const { background } = services;
  const { start, summary, queueState } = downloadsOf(services);

  // Whole percents, since Android drops a notification's updates when they come too fast.
  const busy = useDownloadCount() > 0;
  const title = useSelector(() => queueHeadline(summary(), queueState()));
  const total = useSelector(() => summary().bytesTotal);
  const percent = useSelector(() => percentOf(summary().bytesDone, summary().bytesTotal));
  const detail = t('percentOf', { percent, total: formatBytes(total) });

  useEffect(() => {
    start().catch(showFailure);
    return () => background.keepAlive(null);
  }, [start, background]);

  useEffect(() => {
    background.keepAlive(busy ? { title, detail, progress: percent / 100 } : null);
  }, [background, busy, title, detail, percent]);
}
