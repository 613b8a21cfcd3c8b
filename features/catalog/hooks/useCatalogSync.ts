import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection, useServices } from '@/lib/services';
import { catalogOf } from '../lib/catalog';

/** Syncs a catalog that is due: at launch, on returning to the app, and when the connection returns. */
export function useCatalogSync(): void {
  const catalog = catalogOf(useServices());
  const { online } = useConnection();
  useEffect(() => {
    void catalog.syncIfDue();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void catalog.syncIfDue();
    });
    return () => subscription.remove();
  }, [catalog, online]);
}
