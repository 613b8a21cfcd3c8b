import { useSelector } from '@legendapp/state/react';
import { router } from 'expo-router';
import { catalogOf } from '@/features/catalog';
import { useServices } from '@/lib/services';
import { Button, EmptyState, Spinner } from '@/shared';
import type { Tab } from '../hooks/useListedBooks';
import { useListText } from '../strings/list';

const LOOKS = {
  unreachable: { icon: 'cloud-off', tone: 'warning' },
  unreadable: { icon: 'alert-triangle', tone: 'warning' },
  too_large: { icon: 'alert-triangle', tone: 'warning' },
  insecure: { icon: 'unlock', tone: 'danger' },
  not_configured: { icon: 'link', tone: 'neutral' },
  noBooks: { icon: 'inbox', tone: 'accent' },
  nothingNew: { icon: 'check', tone: 'success' },
} as const;

/** Says why the tab lists no books. */
export function NoBooks({ tab, onRefresh }: { tab: Tab; onRefresh(): void }) {
  const t = useListText();
  const catalog = catalogOf(useServices());
  const known = useSelector(() => catalog.isKnown());
  const problem = useSelector(() => catalog.problem());
  const syncing = useSelector(() => catalog.isSyncing());
  const empty = tab === 'new' ? 'nothingNew' : 'noBooks';
  const reason = known || problem === 'not_saved' ? empty : problem;

  if (!reason) {
    return (
      <EmptyState icon="download-cloud" title={t('loading')}>
        <Spinner />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...LOOKS[reason]} title={t(reason)} message={t(`${reason}Message`)}>
      {reason !== 'not_configured' && (
        <Button label={t(known ? 'checkAgain' : 'tryAgain')} busy={syncing} onPress={onRefresh} />
      )}
      {reason === 'noBooks' && (
        <Button label={t('changeGrade')} tone="card" onPress={() => router.navigate('/grade')} />
      )}
    </EmptyState>
  );
}
