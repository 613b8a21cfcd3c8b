import { Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { StorageError, type Volume, type Volumes } from '@/lib/services';
import { externalVolumes } from '@/modules/volumes';
import { toPath } from './uris';

async function findCard(): Promise<Volume | undefined> {
  const card = (await externalVolumes?.list())?.find(({ removable, mounted }) => removable && mounted);
  return (
    card && { root: 'external', location: card.path, freeBytes: card.freeBytes, totalBytes: card.totalBytes }
  );
}

export function createVolumes(): Volumes {
  const documents = toPath(Paths.document.uri);
  return {
    async list() {
      // Unlike Paths.availableDiskSpace, this counts the caches that iOS would purge to make room.
      const [freeBytes, card] = await Promise.all([getFreeDiskStorageAsync(), findCard()]);
      const phone: Volume = {
        root: 'internal',
        location: documents,
        freeBytes,
        totalBytes: Paths.totalDiskSpace,
      };
      return card ? [phone, card] : [phone];
    },
    async locate(root) {
      const location = root === 'internal' ? documents : (await findCard())?.location;
      if (!location) throw new StorageError('unavailable');
      return location;
    },
    subscribe(onChange) {
      const subscription = externalVolumes?.addListener('change', onChange);
      return () => subscription?.remove();
    },
  };
}
