import type { FileStore, MediaServices, Volumes } from '@/lib/services';

export const createMedia = (_volumes: Volumes, _files: FileStore) => ({}) as MediaServices;
