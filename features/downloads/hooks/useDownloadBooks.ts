import { formatBytes } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import { ask } from '@/shared';
import { downloadsOf } from '../lib';
import { listText } from '../strings/list';

/** Queues books, asking first when they would use much mobile data. */
export function useDownloadBooks(): (bookIds: readonly string[]) => Promise<void> {
  const services = useServices();
  const downloads = downloadsOf(services);
  return async (bookIds) => {
    const { bytes, needsConsent } = downloads.planBatch(bookIds);
    if (needsConsent) {
      const answer = await ask({
        title: listText('mobileTitle', { size: formatBytes(bytes) }),
        message: listText('mobileMessage'),
        choices: [
          { answer: 'now', label: listText('useMobile') },
          { answer: 'wifi', label: listText('waitForWifi'), tone: 'accent' },
        ],
      });
      if (!answer) return;
      if (answer === 'wifi') await settingsOf(services).change({ wifiOnly: true });
    }
    await downloads.download(bookIds);
  };
}
