import { useCatalogSync } from '@/features/catalog';
import { useDownloadQueue } from '@/features/downloads';
import { useIndexing } from '@/features/search';
import { useUnfinishedMove } from '@/features/storage';
import { useOfflineEngines } from '../hooks/useOfflineEngines';

/** Starts the work that goes on behind every screen. */
export function BackgroundWork() {
  useCatalogSync();
  useDownloadQueue();
  useUnfinishedMove();
  useIndexing();
  useOfflineEngines();
  return null;
}
