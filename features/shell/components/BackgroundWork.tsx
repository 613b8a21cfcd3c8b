import { useCatalogSync } from '@/features/catalog';
import { useDownloadQueue } from '@/features/downloads';
import { useUnfinishedMove } from '@/features/storage';

/** Starts the work that goes on behind every screen. */
export function BackgroundWork() {
  useCatalogSync();
  useDownloadQueue();
  useUnfinishedMove();
  return null;
}
