import { StorageError, type Volumes } from '@/lib/services';

const LOCATION = 'internal';

/** A browser has one volume: its quota for this site. */
export const createVolumes = (): Volumes => ({
  async list() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return [
      { root: 'internal', location: LOCATION, freeBytes: Math.max(0, quota - usage), totalBytes: quota },
    ];
  },
  locate: async (root) => (root === 'internal' ? LOCATION : Promise.reject(new StorageError('unavailable'))),
  subscribe: () => () => {},
});
