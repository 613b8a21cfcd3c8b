import { StorageError } from '@/lib/services';
import type { Disk } from '@/platform/fileStore';
import { sha256Of } from '@/test/host/content';

export interface Process {
  /** Awaited before each call to the system. It never resolves once the app is killed. */
  call(kind: 'read' | 'write'): Promise<void>;
}

const rootOf = (path: string) => path.slice(0, 8);
const parentOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

/** Internal storage and a card, in memory. Paths begin with `internal/` or `external/`. */
export function createDrives() {
  const files = new Map<string, { bytes: Buffer; modifiedAt: number }>();
  const folders = new Set<string>();

  const drives = {
    files,
    folders,
    capacity: { internal: 1e10, external: 1e10 },
    cardIn: true,
    /** How many of the next copies come out with a wrong byte. */
    badCopies: 0,
    hashed: [] as string[],
    beforeDelete: (_path: string) => {},

    paths: (pattern = /./) => [...files.keys()].filter((path) => pattern.test(path)).sort(),
    read: (path: string) => files.get(path)?.bytes,
    used(root: string): number {
      let bytes = 0;
      for (const [path, file] of files) if (path.startsWith(root)) bytes += file.bytes.length;
      return bytes;
    },
    free: (root: string) => Math.max(0, drives.capacity[root] - drives.used(root)),
    leaveFree: (root: string, bytes: number) => void (drives.capacity[root] = drives.used(root) + bytes),
    put(path: string, bytes: Buffer, modifiedAt = Date.now()): void {
      files.set(path, { bytes, modifiedAt });
      for (let folder = parentOf(path); folder; folder = parentOf(folder)) folders.add(folder);
    },
    truncate: (path: string) => drives.put(path, files.get(path).bytes.subarray(0, 100)),
    /** Flips a byte and leaves the size and the date. */
    rot: (path: string) => drives.put(path, flipped(files.get(path).bytes), files.get(path).modifiedAt),
    erase(target: string): void {
      const within = (path: string) => path === target || path.startsWith(`${target}/`);
      for (const path of files.keys()) if (within(path)) files.delete(path);
      for (const path of folders) if (within(path)) folders.delete(path);
    },
  };
  return drives;
}
export type Drives = ReturnType<typeof createDrives>;

const spareRoom = new WeakMap<Buffer, Buffer>();

/** Grows by doubling, so that a large download is not copied again for each chunk. */
function extended(bytes: Buffer, more: Uint8Array): Buffer {
  const length = bytes.length + more.length;
  const spare = spareRoom.get(bytes);
  const room = spare?.length >= length ? spare : Buffer.concat([bytes, more], length * 2);
  room.set(more, bytes.length);
  const longer = room.subarray(0, length);
  spareRoom.delete(bytes);
  spareRoom.set(longer, room);
  return longer;
}

function flipped(bytes: Buffer): Buffer {
  const changed = Buffer.from(bytes);
  changed[bytes.length >> 1]++;
  return changed;
}

/** The system's file calls. As on a phone, a rename deletes its target first, and a full disk takes what fits. */
export function memoryDisk(drives: Drives, process: Process): Disk {
  const { files, folders } = drives;

  async function reach(kind: 'read' | 'write', path: string, signal?: AbortSignal) {
    await process.call(kind);
    if (signal?.aborted) throw new Error('Aborted');
    if (rootOf(path) === 'external' && !drives.cardIn) throw new Error('No such device');
  }
  function fileAt(path: string) {
    if (!files.has(path)) throw new StorageError('not_found', path);
    return files.get(path);
  }
  function entry(path: string) {
    const file = files.get(path);
    const name = path.slice(path.lastIndexOf('/') + 1);
    return { name, isFolder: !file, size: file?.bytes.length ?? 0, modifiedAt: file?.modifiedAt ?? 0 };
  }

  const disk: Disk = {
    faultOf: () => 'io',
    async stat(path) {
      await reach('read', path);
      return files.has(path) || folders.has(path) ? entry(path) : null;
    },
    async list(folder) {
      await reach('read', folder);
      return [...files.keys(), ...folders].filter((path) => parentOf(path) === folder).map(entry);
    },
    async readText(path) {
      await reach('read', path);
      return fileAt(path).bytes.toString();
    },
    async sha256(path, { signal, onProgress }) {
      await reach('read', path, signal);
      drives.hashed.push(path);
      onProgress?.(fileAt(path).bytes.length);
      return sha256Of(fileAt(path).bytes);
    },
    async append(path, bytes: Uint8Array) {
      await reach('write', path);
      const fitting = bytes.subarray(0, drives.free(rootOf(path)));
      drives.put(path, extended(drives.read(path) ?? Buffer.alloc(0), fitting));
      if (fitting.length < bytes.length) throw new StorageError('full');
    },
    async remove(target) {
      await reach('write', target);
      for (const path of files.keys()) if (`${path}/`.startsWith(`${target}/`)) drives.beforeDelete(path);
      drives.erase(target);
    },
    async rename(from, to) {
      if (files.has(from) && files.has(to)) await disk.remove(to);
      await reach('write', from);
      const { bytes, modifiedAt } = fileAt(from);
      files.delete(from);
      drives.put(to, bytes, modifiedAt);
    },
    async copy(from, to, { signal, onProgress }) {
      await reach('read', from, signal);
      const bytes =
        drives.badCopies > 0 && drives.badCopies-- ? flipped(fileAt(from).bytes) : fileAt(from).bytes;
      await disk.remove(to);
      await disk.append(to, bytes.subarray(0, bytes.length >> 1));
      onProgress?.(bytes.length >> 1);
      await reach('read', from, signal);
      await disk.append(to, bytes.subarray(bytes.length >> 1));
    },
  };
  return disk;
}
