import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { appendBytes, isAndroid, pathFromUri, permitted, storage } from './storage';

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export const Paths = {
  document: { uri: `${pathToFileURL(storage.documents)}/` },
  cache: { uri: `${pathToFileURL(storage.cache)}/` },
  totalDiskSpace: storage.totalBytes,
};

export class File {
  uri: string;

  constructor(uri) {
    this.uri = uri;
  }

  get size() {
    return fs.statSync(pathFromUri(this.uri), { throwIfNoEntry: false })?.size ?? null;
  }

  bytes = async () => new Uint8Array(fs.readFileSync(permitted(this.uri)));

  text = async () => fs.readFileSync(permitted(this.uri), 'utf8');

  open(mode) {
    const path = permitted(this.uri);
    const descriptor = fs.openSync(path, isAndroid && mode === FileMode.Append ? 'a' : 'r');
    return {
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
      writeBytes: (bytes) => appendBytes(path, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}
