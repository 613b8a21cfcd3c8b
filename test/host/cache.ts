import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from '@/scripts/commands';

export const CACHE = join(ROOT, '.cache');

const NOT_SOURCE = /\.test\.tsx?$|[\\/](public|dist|node_modules|\.expo)$/;

function sourcesUnder(path: string): string[] {
  const entry = fs.statSync(path, { throwIfNoEntry: false });
  if (!entry || NOT_SOURCE.test(path)) return [];
  return entry.isFile() ? [path] : fs.readdirSync(path).flatMap((name) => sourcesUnder(join(path, name)));
}

/** A name that changes whenever a source among these files and folders of the project does. */
export function fingerprint(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap((path) => sourcesUnder(join(ROOT, path)))) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

/** The path of a generated file under .cache/, which is written only when it is not there. */
export function cachedFile(name: string, make: () => Iterable<Uint8Array | string>): string {
  const path = join(CACHE, name);
  if (fs.existsSync(path)) return path;

  fs.mkdirSync(dirname(path), { recursive: true });
  const unfinished = `${path}.${process.pid}`;
  const descriptor = fs.openSync(unfinished, 'w');
  try {
    for (const chunk of make()) fs.writeFileSync(descriptor, chunk);
  } finally {
    fs.closeSync(descriptor);
  }
  fs.renameSync(unfinished, path);
  return path;
}
