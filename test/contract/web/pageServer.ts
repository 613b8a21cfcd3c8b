import { context } from 'esbuild';
import { readdirSync } from 'node:fs';

/** Serves a blank page that runs `entry` beside the app's workers, with no app around them. */
export async function servePage(entry: string) {
  const workers = readdirSync('platform/web').filter((name) => name.endsWith('.worker.ts'));
  const bundler = await context({
    entryPoints: [
      { in: `${__dirname}/index.html`, out: 'index' },
      { in: entry, out: 'page' },
      ...workers.map((name) => ({ in: `platform/web/${name}`, out: `runtime/${name.replace(/\.ts$/, '')}` })),
    ],
    loader: { '.html': 'copy' },
    outdir: '.cache/contract',
    bundle: true,
    write: false,
  });
  const { port } = await bundler.serve({ host: '127.0.0.1', port: 0 });
  return { origin: `http://127.0.0.1:${port}`, close: () => bundler.dispose() };
}
