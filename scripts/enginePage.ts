import { build, type BuildOptions } from 'esbuild';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const ENGINE_WASM = {
  pdfium: require.resolve('@embedpdf/pdfium/pdfium.wasm'),
  unrar: require.resolve('node-unrar-js/esm/js/unrar.wasm'),
};

export const BUNDLING = {
  bundle: true,
  minify: true,
  write: false,
  target: 'es2020',
  // PDFium's loader is written as a module, and these workers are classic scripts.
  define: { 'import.meta.url': 'location.href' },
} satisfies BuildOptions;

async function bundle(name: string): Promise<string> {
  const entry = require.resolve(`../modules/engine/page/${name}.ts`);
  const { outputFiles } = await build({ ...BUNDLING, entryPoints: [entry] });
  return outputFiles.map(({ text }) => text).join('');
}

/** The whole engine as one file for a phone's WebView. Its policy allows no network address. */
export async function buildEnginePage(): Promise<string> {
  const [page, worker] = await Promise.all([bundle('page'), bundle('worker')]);
  const policy = [
    "default-src 'none'",
    // UnRAR's bindings are made with `new Function`.
    `script-src 'sha256-${createHash('sha256').update(page).digest('base64')}' 'unsafe-eval'`,
    'worker-src blob:',
    'connect-src file: blob: data:',
  ];
  const embed = (id: string, text: string) => `<script type="text/plain" id="${id}">${text}</script>`;
  return [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">`,
    embed('worker', worker),
    ...Object.entries(ENGINE_WASM).map(([id, path]) =>
      embed(id, `data:application/wasm;base64,${readFileSync(path, 'base64')}`),
    ),
    `<script>${page}</script>`,
  ].join('\n');
}
