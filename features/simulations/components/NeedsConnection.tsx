import { EmptyState } from '@/shared';
import { useText } from '../strings';

export function NeedsConnection() {
  const t = useText();
  return <EmptyState icon="wifi-off" title={t('offline')} message={t('offlineMessage')} />;
}
