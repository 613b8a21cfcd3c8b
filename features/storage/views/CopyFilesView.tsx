import { EmptyState, Screen, ScrollScreen } from '@/shared';
import { BookPicker } from '../components/BookPicker';
import { VOLUME_ICONS } from '../components/VolumeRow';
import { useVolumes } from '../hooks/useVolumes';
import { useVolumeText } from '../strings/volumes';

export function CopyFilesView() {
  const t = useVolumeText();
  const volumes = useVolumes();
  return volumes?.some(({ root }) => root === 'external') ? (
    <Screen title={t('copyFiles')}>
      <BookPicker volumes={volumes} />
    </Screen>
  ) : (
    <ScrollScreen title={t('copyFiles')}>
      {volumes && (
        <EmptyState icon={VOLUME_ICONS.external} title={t('noCard')} message={t('noCardMessage')} />
      )}
    </ScrollScreen>
  );
}
