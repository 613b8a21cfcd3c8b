import { useCatalogSync } from '@/features/catalog';

/** Starts the work that goes on behind every screen. */
export function BackgroundWork() {
  useCatalogSync();
  return null;
}
