import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { buildAssets, expo, ROOT } from '@/scripts/commands';

export type Entry = 'production' | 'dev';

/** Builds look for the catalog here, on their own origin, so that one build serves any number of hosts. */
export const HOST_PREFIX = '/ministry';

const BUILDS = join(ROOT, '.cache/web');
const SOURCES = [
  ...['app', 'assets', 'features', 'lib', 'modules', 'platform', 'scripts', 'shared', 'theme'],
  ...['index.ts', 'start.tsx', 'public/index.html', 'app.json', 'metro.config.js', 'package-lock.json'],
];
const ENTRIES = {
  production: { project: '.', sources: SOURCES },
  dev: { project: 'dev', sources: [...SOURCES, 'dev'] },
};
const NOT_SOURCE = /\.test\.tsx?$|[\\/](public|generated|node_modules|\.expo)$/;

function filesUnder(path: string): string[] {
  const entry = statSync(path, { throwIfNoEntry: false });
  if (!entry || NOT_SOURCE.test(path)) return [];
  return entry.isFile() ? [path] : readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** The file whose presence says that the build was made from the sources as they are now. */
function stampOf(entry: Entry): string {
  const hash = createHash('sha1');
  const files = ENTRIES[entry].sources.flatMap((source) => filesUnder(join(ROOT, source)));
  for (const file of files) hash.update(file).update(readFileSync(file));
  return join(BUILDS, entry, `.${hash.digest('hex')}`);
}

async function exportWeb(entry: Entry, folder: string): Promise<void> {
  await buildAssets();
  const stamp = stampOf(entry);
  await expo(['export', '--platform', 'web', '--output-dir', folder], {
    cwd: join(ROOT, ENTRIES[entry].project),
    env: { EXPO_PUBLIC_CATALOG_URL: `${HOST_PREFIX}/catalog.json` },
  });
  writeFileSync(stamp, '');
}

/** The folder of the entry's web export. One process builds it, and only when a source has changed. */
export async function webBuild(entry: Entry): Promise<string> {
  const folder = join(BUILDS, entry);
  if (existsSync(stampOf(entry))) return folder;

  mkdirSync(BUILDS, { recursive: true });
  const unlock = await lock(BUILDS, { stale: 30_000, retries: { forever: true, maxTimeout: 1000 } });
  try {
    if (!existsSync(stampOf(entry))) await exportWeb(entry, folder);
  } finally {
    await unlock();
  }
  return folder;
}
