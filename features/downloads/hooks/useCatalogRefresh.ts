import { useState } from 'react';
import { catalogOf } from '@/features/catalog';
import { useServices } from '@/lib/services';
import { toast } from '@/shared';
import { listText } from '../strings/list';

/** A sync that the student asks for. It always answers, since the list itself may not change. */
export function useCatalogRefresh() {
  const catalog = catalogOf(useServices());
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await catalog.sync();
    setRefreshing(false);
    if (catalog.problem()) toast(listText('notRefreshed'), { kind: 'problem' });
    else toast(listText('refreshed'));
  }

  return { refreshing, refresh };
}
