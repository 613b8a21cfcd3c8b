import { closeSync, existsSync, mkdirSync, openSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

/** The path of a generated file under .cache/, which is written only when it is not there. */
export function cachedFile(name: string, make: () => Iterable<Uint8Array | string>): string {
  const path = resolve(__dirname, '../../.cache', name);
  if (existsSync(path)) return path;

  mkdirSync(dirname(path), { recursive: true });
  const unfinished = `${path}.${process.pid}`;
  const descriptor = openSync(unfinished, 'w');
  try {
    for (const chunk of make()) writeFileSync(descriptor, chunk);
  } finally {
    closeSync(descriptor);
  }
  renameSync(unfinished, path);
  return path;
}
