import { useSelector } from '@legendapp/state/react';
import { router } from 'expo-router';
import { formatBytes } from '@/lib/i18n';
import { STORAGE_ROOTS, useServices, type StorageRoot } from '@/lib/services';
import { useSetting } from '@/lib/settings';
import { ask, GroupRow, Segments } from '@/shared';
import { bytesOfBooks, moverOf } from '../lib';
import { useVolumeText } from '../strings/volumes';

/** Where books are kept. Choosing the other volume moves them there. */
export function LocationRow({ hasCard }: { hasCard: boolean }) {
  const t = useVolumeText();
  const services = useServices();
  const mover = moverOf(services);
  const root = useSetting('storageRoot');
  const moving = useSelector(() => mover.progress() !== null);

  async function choose(to: StorageRoot): Promise<void> {
    if (to === root) return;
    const bytes = bytesOfBooks(services, root);
    const question = {
      title: t(`ask_${to}`),
      message: t('askMessage', { size: formatBytes(bytes) }),
      choices: [{ answer: 'move', label: t('moveBooks') }],
    };
    if (bytes > 0 && !(await ask(question))) return;
    void mover.changeLocation(to);
    router.navigate('/settings/move');
  }

  if (moving || (!hasCard && root === 'internal')) {
    return <GroupRow icon="folder" label={t('location')} value={t(root)} />;
  }
  return (
    <GroupRow icon="folder" label={t('location')}>
      <Segments
        label={t('location')}
        value={root}
        onChange={choose}
        options={STORAGE_ROOTS.map((value) => ({ value, label: t(value) }))}
      />
    </GroupRow>
  );
}
