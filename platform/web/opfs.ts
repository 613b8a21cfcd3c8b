import { delay } from '@/lib/delay';
import type { StorageFault } from '@/lib/services/files';

/** The parts of the origin private file system that TypeScript's DOM types leave out. */
export interface SyncHandle {
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  getSize(): number;
  truncate(size: number): void;
  flush(): void;
  close(): void;
}

type Folder = FileSystemDirectoryHandle;

interface PrivateFile extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<SyncHandle>;
  move(folder: Folder, name: string): Promise<void>;
}

const LOCK_WAIT_MS = 10_000;
const LOCK_POLL_MS = 25;

export function faultOf(error: Error): StorageFault {
  if (error.name === 'QuotaExceededError') return 'full';
  return error.name === 'NotFoundError' ? 'not_found' : 'io';
}

/**
 * Each step of a path is a call to another process, so folders are remembered. A handle only names a
 * path: that of a removed folder fails as not found when used, until the folder is made again.
 */
const knownFolders = new Map<string, Folder>();

export async function folderAt(path: string, options?: FileSystemGetDirectoryOptions): Promise<Folder> {
  const known = knownFolders.get(path);
  if (known && !options?.create) return known;
  const found = path
    ? await placeOf(path, options).then(({ folder, name }) => folder.getDirectoryHandle(name, options))
    : await navigator.storage.getDirectory();
  knownFolders.set(path, found);
  return found;
}

export async function placeOf(path: string, options?: FileSystemGetDirectoryOptions) {
  const slash = path.lastIndexOf('/');
  return { folder: await folderAt(path.substring(0, slash), options), name: path.slice(slash + 1) };
}

export async function fileAt(path: string, options?: FileSystemGetFileOptions): Promise<PrivateFile> {
  const { folder, name } = await placeOf(path, options);
  return (await folder.getFileHandle(name, options)) as PrivateFile;
}

/** Retries work on a locked file. After a reload, the old page's workers keep their locks for a moment. */
export async function onceUnlocked<T>(work: () => Promise<T>): Promise<T> {
  const deadline = performance.now() + LOCK_WAIT_MS;
  for (;;) {
    try {
      return await work();
    } catch (error) {
      if ((error as Error).name !== 'NoModificationAllowedError' || performance.now() > deadline) throw error;
      await delay(LOCK_POLL_MS);
    }
  }
}

/** Opens a file for one writer, creating it when absent. Only workers can. */
export async function openExclusive(path: string): Promise<SyncHandle> {
  const file = await fileAt(path, { create: true });
  return onceUnlocked(() => file.createSyncAccessHandle());
}

/** A full disk can also show as a short write, which is turned into the usual error. */
export function writeAt(handle: SyncHandle, bytes: Uint8Array, at: number): void {
  if (handle.write(bytes, { at }) !== bytes.length)
    throw new DOMException('Short write', 'QuotaExceededError');
}
