import fs from 'node:fs';
import { basename } from 'node:path';
import { isAndroid, pathFromUri, storage } from './storage';

/** What the apps chosen in the share sheet were given. */
export const received: { name: string; size: number }[] = [];

export async function shareAsync(uri) {
  const path = pathFromUri(uri);
  if (isAndroid && path.startsWith(storage.card)) throw new Error('Failed to find configured root');
  received.push({ name: basename(path), size: fs.statSync(path).size });
}
