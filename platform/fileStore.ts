import type {
  Bytes,
  FileEntry,
  FileRef,
  FileStore,
  StorageFault,
  Volumes,
  WorkOptions,
} from '@/lib/services';
import { createTurns } from '@/lib/turns';
import { failureOn, pathOf } from './locate';

/** What a system supplies of a `FileStore`: the same methods on located paths, with its own errors. */
export interface Disk {
  stat(path: string): Promise<FileEntry | null>;
  list(path: string): Promise<FileEntry[]>;
  readText(path: string): Promise<string>;
  append(path: string, bytes: Bytes): Promise<void>;
  rename(from: string, to: string): Promise<void>;
  copy(from: string, to: string, options: WorkOptions): Promise<void>;
  remove(path: string): Promise<void>;
  sha256(path: string, options: WorkOptions): Promise<string>;
  openUri(path: string): ReturnType<FileStore['openUri']>;
  faultOf(error: Error): StorageFault;
}

export function createFileStore(volumes: Volumes, disk: Disk): FileStore {
  const at = <T>(file: FileRef, work: (path: string) => Promise<T>) =>
    pathOf(volumes, file)
      .then(work)
      .catch(failureOn(volumes, file, disk.faultOf));

  const inTurn = createTurns();
  const change = (file: FileRef, work: (path: string) => Promise<void>) =>
    inTurn(`${file.root}/${file.path}`, () => at(file, work));

  /** Locates the root again afterwards: a card pulled just now must not read as deleted files. */
  const inspect = <T>(file: FileRef, look: (path: string) => Promise<T>) =>
    at(file, (path) => look(path).finally(() => volumes.locate(file.root)));

  return {
    stat: (file) => inspect(file, disk.stat),
    list: (folder) => inspect(folder, disk.list),
    readText: (file) => at(file, disk.readText),
    write: (file, content) =>
      change(file, async (path) => {
        const draft = `${path}.tmp`;
        await disk.remove(draft);
        try {
          await disk.append(draft, typeof content === 'string' ? new TextEncoder().encode(content) : content);
          await disk.rename(draft, path);
        } catch (error) {
          await disk.remove(draft);
          throw error;
        }
      }),
    append: (file, bytes) => change(file, (path) => disk.append(path, bytes)),
    rename: (from, to) => at(from, (source) => at(to, (target) => disk.rename(source, target))),
    copy: (from, to, options = {}) =>
      at(from, (source) => at(to, (target) => disk.copy(source, target, options))),
    remove: (target) => at(target, disk.remove),
    sha256: (file, options = {}) => at(file, (path) => disk.sha256(path, options)),
    openUri: (file) => at(file, disk.openUri),
  };
}
