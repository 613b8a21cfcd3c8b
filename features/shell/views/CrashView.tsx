import type { ErrorBoundaryProps } from 'expo-router';
import { useCommonText } from '@/lib/i18n';
import { Button, goToTab } from '@/shared';
import { Look } from '../components/Look';
import { Notice } from '../components/Notice';
import { useText } from '../strings';

export function CrashView({ retry }: ErrorBoundaryProps) {
  const t = useText();
  const common = useCommonText();
  const leave = () => {
    goToTab('library');
    void retry();
  };
  return (
    <Look>
      <Notice icon="alert-triangle" tone="warning" title={t('crashTitle')} message={t('crashMessage')}>
        <Button label={t('toLibrary')} onPress={leave} />
        <Button label={common('retry')} tone="card" onPress={retry} />
      </Notice>
    </Look>
  );
}
