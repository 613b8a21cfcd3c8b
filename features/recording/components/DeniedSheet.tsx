import { useState } from 'react';
import { useServices, type MediaDevice } from '@/lib/services';
import { Button, Group, GroupRow, Sheet, showFailure, Text } from '@/shared';
import { useText } from '../strings';

export function DeniedSheet({ device, onClose }: { device: MediaDevice; onClose(): void }) {
  const t = useText();
  const { openSettings } = useServices().permissions;
  const [showsSteps, setShowsSteps] = useState(false);

  const open = () => (openSettings ? openSettings().then(onClose, showFailure) : setShowsSteps(true));
  const button = <Button icon="settings" label={t('openSettings')} onPress={open} />;

  return (
    <Sheet title={t(`${device}Denied`)} onClose={onClose} footer={!showsSteps && button}>
      <Text color="muted">{t(`${device}Why`)}</Text>
      {showsSteps && (
        <Group label={t('browserSteps')}>
          <GroupRow icon="sliders" label={t('stepOpen')} />
          <GroupRow icon="toggle-right" label={t(`${device}Step`)} />
          <GroupRow icon="disc" label={t('stepRetry')} />
        </Group>
      )}
    </Sheet>
  );
}
