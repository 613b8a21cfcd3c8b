import { formatBytes, useCommonText } from '@/lib/i18n';
import { Button, Sheet, Text } from '@/shared';
import type { AutomaticStop } from '../hooks/useLessonRecording';
import { MIN_FREE_BYTES } from '../lib/studio';
import { useText } from '../strings';

const MESSAGES = { limit: 'atLimit', low_space: 'lowSpace', interrupted: 'interrupted' } as const;

/** A sheet, because a teacher who missed a toast would go on speaking to nobody. */
export function StoppedSheet({ reason, onClose }: { reason: AutomaticStop; onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  return (
    <Sheet title={t('saved')} onClose={onClose} footer={<Button label={common('done')} onPress={onClose} />}>
      <Text color="muted">{t(MESSAGES[reason], { size: formatBytes(MIN_FREE_BYTES) })}</Text>
    </Sheet>
  );
}
