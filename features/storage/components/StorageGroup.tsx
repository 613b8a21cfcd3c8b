import { useSelector } from '@legendapp/state/react';
import { router } from 'expo-router';
import { useServices } from '@/lib/services';
import { useSetting } from '@/lib/settings';
import { Group, GroupRow, ProgressTrack } from '@/shared';
import { useVolumes } from '../hooks/useVolumes';
import { bytesOfBooks, moverOf, type MoveJob } from '../lib';
import { titleOf, useMoveText } from '../strings/move';
import { useVolumeText } from '../strings/volumes';
import { LocationRow } from './LocationRow';
import { VOLUME_ICONS, VolumeRow } from './VolumeRow';

/** The storage part of Settings. */
export function StorageGroup() {
  const t = useVolumeText();
  const services = useServices();
  const volumes = useVolumes();
  const job = useSelector(() => moverOf(services).job());
  const cardChosen = useSetting('storageRoot') === 'external';
  const cardHasBooks = useSelector(() => bytesOfBooks(services, 'external') > 0);
  const hasCard = volumes?.some(({ root }) => root === 'external');

  return (
    <Group label={t('storage')}>
      {volumes?.map((volume) => (
        <VolumeRow key={volume.root} volume={volume} />
      ))}
      {hasCard === false && (cardChosen || cardHasBooks) && (
        <GroupRow
          icon={VOLUME_ICONS.external}
          label={t('name_external')}
          value={t('cardOut')}
          detail={t('cardOutDetail')}
        />
      )}
      <LocationRow hasCard={hasCard ?? false} />
      {job && <JobRow job={job} />}
      <GroupRow
        icon="copy"
        label={t('copyFiles')}
        detail={t('copyFilesDetail')}
        disabled={job?.result === null}
        onPress={() => router.navigate('/settings/copy')}
      />
      <GroupRow
        icon="shield"
        label={t('cleanUp')}
        detail={t('cleanUpDetail')}
        onPress={() => router.navigate('/settings/cleanup')}
      />
    </Group>
  );
}

/** The way back to a move that is running, or whose result has not been seen. */
function JobRow({ job }: { job: MoveJob }) {
  const t = useMoveText();
  const mover = moverOf(useServices());
  const progress = useSelector(() => mover.progress());
  const title = t(titleOf(job));
  return (
    <GroupRow
      icon="repeat"
      label={title}
      value={job.result ? t('seeResult') : undefined}
      onPress={() => router.navigate('/settings/move')}
    >
      {progress && <ProgressTrack value={progress.bytesDone / progress.bytesTotal} label={title} />}
    </GroupRow>
  );
}
