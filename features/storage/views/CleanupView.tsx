import { useSelector } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { useCommonText } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { Banner, Button, EmptyState, ScrollScreen, showFailure } from '@/shared';
import { CorruptBooks } from '../components/CorruptBooks';
import { Working } from '../components/Working';
import { cleanupOf, type CleanupReport } from '../lib';
import { backToSettings } from '../navigation';
import { useCleanupText } from '../strings/cleanup';
import { useVolumeText } from '../strings/volumes';

export function CleanupView() {
  const t = useCleanupText();
  const title = useVolumeText()('cleanUp');
  const cleanup = cleanupOf(useServices());
  const progress = useSelector(() => cleanup.progress());
  const [check, setCheck] = useState<CleanupReport | 'running' | 'stopped'>('running');

  useEffect(() => {
    if (check !== 'running') return;
    void cleanup
      .check()
      .catch(showFailure)
      .then((report) => setCheck(report ?? 'stopped'));
  }, [cleanup, check]);

  return (
    <ScrollScreen title={title}>
      {check === 'running' && progress && (
        <Working
          icon="shield"
          title={t('checking')}
          message={t('checkingMessage')}
          progress={progress}
          onCancel={cleanup.cancel}
        />
      )}
      {check === 'stopped' && (
        <EmptyState icon="shield-off" tone="neutral" title={t('stopped')}>
          <Button label={t('checkAgain')} onPress={() => setCheck('running')} />
        </EmptyState>
      )}
      {typeof check === 'object' && <Findings {...check} />}
    </ScrollScreen>
  );
}

function Findings({ corrupt, checked, unchecked }: CleanupReport) {
  const t = useCleanupText();
  const common = useCommonText();
  return (
    <>
      {unchecked > 0 && <Banner icon="alert-triangle" message={t('unchecked', { count: unchecked })} />}
      {corrupt.length > 0 ? (
        <CorruptBooks books={corrupt} />
      ) : (
        <EmptyState icon="check" tone="success" title={t('sound')} message={t('checked', { count: checked })}>
          <Button label={common('done')} onPress={backToSettings} />
        </EmptyState>
      )}
    </>
  );
}
