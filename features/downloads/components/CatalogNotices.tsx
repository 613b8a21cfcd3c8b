import { useSelector } from '@legendapp/state/react';
import { catalogOf, type CatalogProblem } from '@/features/catalog';
import { useConnection, useServices } from '@/lib/services';
import { Banner } from '@/shared';
import { useListText } from '../strings/list';

const NOTICES = {
  unreachable: 'offline',
  unreadable: 'keptSaved',
  too_large: 'keptSaved',
  insecure: 'insecure',
  not_configured: 'not_configured',
  not_saved: 'notSaved',
} as const satisfies Record<CatalogProblem, string>;

/** Says when the list on screen is old or incomplete. */
export function CatalogNotices() {
  const t = useListText();
  const catalog = catalogOf(useServices());
  const { online } = useConnection();
  const problem = useSelector(() => catalog.problem());
  const skipped = useSelector(() => catalog.skipped());
  const notice = online ? problem && NOTICES[problem] : 'offline';
  return (
    <>
      {notice && <Banner icon={notice === 'offline' ? 'cloud-off' : 'alert-triangle'} message={t(notice)} />}
      {skipped > 0 && <Banner icon="info" tone="neutral" message={t('skipped', { count: skipped })} />}
    </>
  );
}
