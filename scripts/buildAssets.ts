import { build } from 'esbuild';
import { cp, readdir, rm } from 'node:fs/promises';

const RUNTIME = 'public/runtime';

/** Builds what the app loads at run time outside its own bundle. */
async function buildAssets(): Promise<void> {
  await rm(RUNTIME, { recursive: true, force: true });
  const sources = await readdir('platform', { recursive: true });
  await build({
    entryPoints: sources.filter((name) => name.endsWith('.worker.ts')).map((name) => `platform/${name}`),
    entryNames: '[name]',
    outdir: RUNTIME,
    bundle: true,
    minify: true,
  });
  await cp(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), `${RUNTIME}/canvaskit.wasm`);
  await cp('public', 'dev/public', { recursive: true });
}

void buildAssets();
