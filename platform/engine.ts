import type { FileStore, Services, Volumes } from '@/lib/services';

export const createEngine = (_volumes: Volumes, _files: FileStore) =>
  ({ overlays: [] }) as Partial<Services> as Pick<Services, 'extractor' | 'pdf' | 'overlays'>;
