import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { buildAssets, expo, ROOT } from '@/scripts/commands';
import { CACHE, fingerprint } from '@/test/host/cache';

export type Entry = 'production' | 'dev';

/** Builds look for the catalog here, on their own origin, so that one build serves any number of hosts. */
export const HOST_PREFIX = '/ministry';

const BUILDS = join(CACHE, 'web');
const SOURCES = [
  ...['app', 'assets', 'features', 'lib', 'modules', 'platform', 'scripts', 'shared', 'theme'],
  ...['index.ts', 'start.tsx', 'public/index.html', 'app.json', 'package-lock.json'],
  ...['babel.config.js', 'metro.config.js'],
];
const ENTRIES = {
  production: { project: '.', sources: SOURCES, flags: [] },
  dev: { project: 'dev', sources: [...SOURCES, 'dev'], flags: ['--no-minify'] },
};

/** The file whose presence says that the build was made from the sources as they are now. */
const stampOf = (entry: Entry) => join(BUILDS, entry, `.${fingerprint(ENTRIES[entry].sources)}`);

async function exportWeb(entry: Entry, folder: string): Promise<void> {
  const stamp = stampOf(entry);
  await buildAssets();
  await expo(['export', '--platform', 'web', '--output-dir', folder, ...ENTRIES[entry].flags], {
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
