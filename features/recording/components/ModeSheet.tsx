import { useServices, type RecordingMode } from '@/lib/services';
import { Group, GroupRow, Sheet } from '@/shared';
import { useText } from '../strings';

export function ModeSheet({ onChoose, onClose }: { onChoose(mode: RecordingMode): void; onClose(): void }) {
  const t = useText();
  const { canFilm } = useServices().recorder;
  return (
    <Sheet title={t('chooseTitle')} subtitle={t('chooseHint')} onClose={onClose}>
      <Group>
        <GroupRow
          icon="video"
          label={t('video')}
          detail={t(canFilm ? 'videoDetail' : 'videoUnsupported')}
          disabled={!canFilm}
          onPress={() => onChoose('video')}
        />
        <GroupRow icon="mic" label={t('voice')} detail={t('voiceDetail')} onPress={() => onChoose('voice')} />
      </Group>
    </Sheet>
  );
}
