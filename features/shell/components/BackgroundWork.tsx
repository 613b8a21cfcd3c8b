import { useCatalogSync } from '@/features/catalog';
import { useDownloadQueue } from '@/features/downloads';

/** Starts the work that goes on behind every screen. */
export function BackgroundWork() {
  useCatalogSync();
  useDownloadQueue();
  return null;
}
