import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** The space and the percent sign catch a path used as a URI, and the reverse. */
const home = fs.mkdtempSync(`${tmpdir()}/kurrasa phone 100%-`);

/** The phone's storage, as real temporary folders. */
export const storage = {
  documents: `${home}/Documents`,
  cache: `${home}/Caches`,
  card: `${home}/card`,
  totalBytes: 64e9,
  freeBytes: 32e9,
  notBackedUp: new Set<string>(),

  reset() {
    storage.erase();
    [storage.documents, storage.cache, storage.card].forEach((path) =>
      fs.mkdirSync(path, { recursive: true }),
    );
    storage.freeBytes = 32e9;
    storage.notBackedUp.clear();
  },
  erase: () => fs.rmSync(home, { recursive: true, force: true }),
};

/** Writes what fits, then fails in the system's words. */
export function appendBytes(path, bytes) {
  const fitting = bytes.subarray(0, storage.freeBytes);
  fs.appendFileSync(path, fitting);
  storage.freeBytes -= fitting.length;
  if (fitting.length === bytes.length) return;
  throw new Error(
    isAndroid ? 'write failed: ENOSPC (No space left on device)' : 'Error Domain=NSCocoaErrorDomain Code=640',
  );
}

export function pathFromUri(uri) {
  if (!uri.startsWith('file:///') || /[ [\]]/.test(uri)) throw new Error(`Not a file URI: ${uri}`);
  return fileURLToPath(uri);
}

/** Outside the app's own folders, Expo on Android allows only paths that already exist. */
export function permitted(uri) {
  const path = pathFromUri(uri);
  if (isAndroid && path.startsWith(storage.card) && !fs.existsSync(path)) {
    throw new Error(`Location '${uri}' isn't writable.`);
  }
  return path;
}
