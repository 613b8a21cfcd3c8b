import { useCatalogSync } from '@/features/catalog';
import { useDownloadQueue } from '@/features/downloads';
import { useIndexing } from '@/features/search';
import { useUnfinishedMove } from '@/features/storage';

/** Starts the work that goes on behind every screen. */
export function BackgroundWork() {
  useCatalogSync();
  useDownloadQueue();
  useUnfinishedMove();
  useIndexing();
  return null;
}
