import { StorageError, TransferError, type FileRef, type StorageFault, type Volumes } from '@/lib/services';

/** Where a file is now: an absolute path on a phone, a path in private storage on the web. */
export async function pathOf(volumes: Volumes, { root, path }: FileRef): Promise<string> {
  const names = path.split('/').filter(Boolean);
  if (names.includes('..')) throw new StorageError('io', `"${path}" leaves its root`);
  return [await volumes.locate(root), ...names].join('/');
}

/**
 * Rethrows a system's error as a `StorageError`. A card pulled midway shows up as any kind of error,
 * so its volume is asked first.
 */
export function failureOn(volumes: Volumes, file: FileRef, faultOf: (error: Error) => StorageFault) {
  return async (error: Error): Promise<never> => {
    await volumes.locate(file.root);
    if (error instanceof StorageError || error instanceof TransferError) throw error;
    throw new StorageError(faultOf(error), error.message);
  };
}
