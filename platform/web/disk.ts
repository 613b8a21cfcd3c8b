import type { Bytes, FileEntry } from '@/lib/services';
import type { Disk } from '../fileStore';
import type { FilesWorker } from './files.worker';
import { watchJob } from './job';
import { faultOf, fileAt, folderAt, onceUnlocked, placeOf } from './opfs';
import type { WorkerCaller } from './startWorker';

const orNothing = (error: Error) => (faultOf(error) === 'not_found' ? null : Promise.reject(error));

const decode = (bytes: Bytes) =>
  'base64' in bytes ? Uint8Array.from(atob(bytes.base64), (letter) => letter.charCodeAt(0)) : bytes;

const contentOf = async (path: string) => (await fileAt(path)).getFile();

async function entryOf(handle: FileSystemFileHandle | FileSystemDirectoryHandle): Promise<FileEntry> {
  const { name } = handle;
  if (handle.kind === 'directory') return { name, isFolder: true, size: 0, modifiedAt: 0 };
  const { size, lastModified } = await handle.getFile();
  return { name, isFolder: false, size, modifiedAt: lastModified };
}

export const createDisk = (inWorker: WorkerCaller<FilesWorker>): Disk => ({
  faultOf,

  stat: (path) =>
    fileAt(path)
      .catch((error: Error) => (error.name === 'TypeMismatchError' ? folderAt(path) : Promise.reject(error)))
      .then(entryOf)
      .catch(orNothing),

  async list(path) {
    const children = folderAt(path).then((folder) => Array.fromAsync(folder.values()));
    const handles = (await children.catch(orNothing)) ?? [];
    const entries = await Promise.all(handles.map((handle) => entryOf(handle).catch(orNothing)));
    return entries.filter((entry) => entry !== null);
  },

  readText: async (path) => (await contentOf(path)).text(),

  append: (path, bytes) => inWorker((worker) => worker.append(path, decode(bytes))),

  async rename(from, to) {
    const file = await fileAt(from);
    const { folder, name } = await placeOf(to, { create: true });
    await onceUnlocked(() => file.move(folder, name));
  },

  copy: (from, to, options) =>
    watchJob(options, (watcher) => inWorker((worker) => worker.copy(from, to, watcher))),

  async remove(path) {
    await placeOf(path)
      .then(({ folder, name }) => onceUnlocked(() => folder.removeEntry(name, { recursive: true })))
      .catch(orNothing);
  },

  sha256: (path, options) =>
    watchJob(options, (watcher) => inWorker((worker) => worker.sha256(path, watcher))),

  async openUri(path) {
    const uri = URL.createObjectURL(await contentOf(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
});
