import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildAssets, expo, ROOT } from './commands';

const OUTPUT = join(ROOT, '.cache/release');
const TOOLING = /^\/(dev|test|bench|scripts)\/|\.test\.tsx?$/;

/** The files that went into one platform's bundles, from their source maps. */
async function sourcesOf(platform: string): Promise<string[]> {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const maps = (await readdir(folder)).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(join(folder, name), 'utf8')));
  return texts.flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources);
}

/** Exports the production bundles, and fails if one holds any tooling. */
async function checkBundles(): Promise<void> {
  await buildAssets();
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await expo(['export', '--platform', 'all', '--source-maps', '--output-dir', OUTPUT, ...bytecode]);

  for (const platform of ['android', 'ios', 'web']) {
    const sources = await sourcesOf(platform);
    const tooling = sources.filter((source) => TOOLING.test(source));
    if (!sources.includes('/start.tsx')) throw new Error(`The ${platform} source map does not list the app.`);
    if (tooling.length > 0) throw new Error(`The ${platform} bundle holds ${tooling.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
}

void checkBundles();
