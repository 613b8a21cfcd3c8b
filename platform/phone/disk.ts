import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, FileMode, type FileHandle } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { StorageError, type FileEntry, type StorageFault } from '@/lib/services';
import type { Disk } from '../fileStore';
import { toUri } from './uris';

const { fs } = BlobUtil;

/** expo-crypto needs the whole file in memory. */
const WHOLE_HASH_BYTES = 16_000_000;
const POLL_MS = 200;

const fileAt = (path: string) => new File(toUri(path));

/** The libraries give almost every failure one code, so only the message tells them apart. */
function faultOf({ message }: Error): StorageFault {
  if (/No space left|Quota exceeded|NSCocoaErrorDomain Code=640/i.test(message)) return 'full';
  return /No such file|because it does not exist/.test(message) ? 'not_found' : 'io';
}

const orNothing = (error: Error) => (faultOf(error) === 'not_found' ? null : Promise.reject(error));

async function entryAt(path: string): Promise<FileEntry> {
  const { filename, type, size, lastModified } = await fs.stat(path);
  const isFolder = type === 'directory';
  return { name: filename, isFolder, size: isFolder ? 0 : size, modifiedAt: lastModified };
}

const stat = (path: string) => entryAt(path).catch(orNothing);

export const sizeOf = async (path: string) => (await stat(path))?.size ?? 0;

export async function makeFolder(path: string): Promise<void> {
  await fs.mkdir(path).catch(async (error) => {
    if (!(await fs.isDir(path))) throw error;
  });
}

export const makeParent = (path: string) => makeFolder(path.slice(0, path.lastIndexOf('/')));

async function remove(path: string): Promise<void> {
  await fs.unlink(path).catch(async (error) => {
    if (await fs.exists(path)) throw error;
  });
}

export function withHandle<T>(path: string, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = fileAt(path).open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** Adds one file to the end of another, outside the JavaScript heap. */
export async function appendFile(from: string, to: string): Promise<void> {
  const expected = (await entryAt(from)).size + (await sizeOf(to));
  await fs.appendFile(to, from, 'uri');
  // On iOS blob-util ignores failed writes.
  if ((await sizeOf(to)) < expected) throw new StorageError('full');
}

/** Native work reports nothing and cannot be stopped, so it is polled, and left to itself after an abort. */
function follow<T>(start: () => Promise<T>, signal?: AbortSignal, poll?: () => void): Promise<T> {
  let timer: ReturnType<typeof setInterval> | undefined;
  return new Promise<T>((resolve, reject) => {
    const abandon = () => reject(new StorageError('io', 'Aborted'));
    if (signal?.aborted) return abandon();
    timer = setInterval(() => (signal?.aborted ? abandon() : poll?.()), POLL_MS);
    start().then(resolve, reject);
  }).finally(() => clearInterval(timer));
}

async function hashWhole(path: string): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, await fileAt(path).bytes());
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const disk: Disk = {
  faultOf,
  stat,
  remove,

  async list(path) {
    const names = (await fs.ls(path).catch(orNothing)) ?? [];
    const entries = await Promise.all(names.map((name) => stat(`${path}/${name}`)));
    return entries.filter((entry) => entry !== null);
  },

  readText: (path) => entryAt(path).then(() => fileAt(path).text()),

  async append(path, bytes) {
    // On a card, expo-file-system writes only to a file that already exists.
    await fs.appendFile(path, 'base64' in bytes ? bytes.base64 : '', 'base64');
    if (!('base64' in bytes)) withHandle(path, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  async rename(from, to) {
    // iOS will not move onto a file, and the target must outlive a missing source.
    await entryAt(from);
    await makeParent(to);
    await remove(to);
    await fs.mv(from, to);
  },

  async copy(from, to, { signal, onProgress }) {
    await entryAt(from);
    // On iOS blob-util answers nothing else while it copies, so Expo is asked for the size.
    const report = () => onProgress?.(fileAt(to).size ?? 0);
    await follow(() => remove(to).then(() => appendFile(from, to)), signal, report);
    report();
  },

  async sha256(path, { signal, onProgress }) {
    const { size } = await entryAt(path);
    const hash = await follow(
      () => (size > WHOLE_HASH_BYTES ? fs.hash(path, 'sha256') : hashWhole(path)),
      signal,
    );
    onProgress?.(size);
    return hash;
  },

  openUri: (path) => entryAt(path).then(() => ({ uri: toUri(path), release() {} })),
};
