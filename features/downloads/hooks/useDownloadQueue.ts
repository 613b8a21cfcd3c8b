import { observe } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';
import { i18n } from '@/lib/i18n';
import { perApp, useServices } from '@/lib/services';
import { showFailure } from '@/shared';
import { downloadsOf } from '../lib';
import { noticeOf } from '../wording/progress';

/** Outlives the screens, which Android can destroy while the downloads go on. */
const keepAliveWhileBusy = perApp((services) => {
  const { summary, queueState } = downloadsOf(services);
  const report = () => services.background.keepAlive(noticeOf(summary(), queueState()));
  i18n.on('languageChanged', report);
  return observe(report);
});

/** Starts the queue, and keeps the app alive behind a progress notification while it has work. */
export function useDownloadQueue(): void {
  const services = useServices();
  useEffect(() => {
    keepAliveWhileBusy(services);
    downloadsOf(services).start().catch(showFailure);
  }, [services]);
}

/** How many books are downloading, or will with no tap. */
export function useDownloadCount(): number {
  const downloads = downloadsOf(useServices());
  return useSelector(() => downloads.summary().active);
}
