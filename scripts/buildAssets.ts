import { build } from 'esbuild';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { buildEnginePage, BUNDLING, ENGINE_WASM } from './enginePage';
import { collectLicences } from './licences';

const RUNTIME_FOLDERS = ['public/runtime', 'dev/public/runtime'];
const ENGINE_PAGE = 'modules/engine/dist/engine.html';
const LICENCES = 'assets/dist/licences.json';
const WASM = [...Object.values(ENGINE_WASM), require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')];

/** A running bundler or test sees no change to an unchanged file, and never half of a new one. */
async function update(path: string, content: Uint8Array): Promise<void> {
  const old = await readFile(path).catch(() => null);
  if (old?.equals(content)) return;
  await mkdir(dirname(path), { recursive: true });
  const draft = `${path}.${process.pid}`;
  await writeFile(draft, content);
  await rename(draft, path);
}

const publish = (path: string, content: Uint8Array) =>
  Promise.all(RUNTIME_FOLDERS.map((folder) => update(`${folder}/${basename(path)}`, content)));

/** Builds what the app loads at run time outside its own bundle. */
async function buildAssets(): Promise<void> {
  const sources = await readdir('platform', { recursive: true });
  const { outputFiles } = await build({
    ...BUNDLING,
    entryPoints: sources.filter((name) => name.endsWith('.worker.ts')).map((name) => `platform/${name}`),
    outdir: '.',
  });
  for (const { path, contents } of outputFiles) await publish(path, contents);
  for (const path of WASM) await publish(path, await readFile(path));
  await update(ENGINE_PAGE, Buffer.from(await buildEnginePage()));
  await update(LICENCES, Buffer.from(await collectLicences()));
}

void buildAssets();
