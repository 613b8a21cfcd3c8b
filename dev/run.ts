import getPort, { portNumbers } from 'get-port';
import { parseArgs } from 'node:util';
import { buildAssets, expo } from '@/scripts/commands';
import { startHost } from '@/test/host';
import { sampleBooks } from '@/test/host/samples';
import { addPanelRoutes } from './panelRoutes';

/** Slow enough that a large sample can be watched and paused. */
const BYTES_PER_SECOND = 2e6;

const portFrom = (first: number) => getPort({ port: portNumbers(first, first + 100) });

async function run(): Promise<void> {
  const { localhost } = parseArgs({ options: { localhost: { type: 'boolean' } } }).values;
  const assets = buildAssets();
  const books = sampleBooks();
  await assets;

  const hostPort = await portFrom(8700);
  const host = await startHost({ port: hostPort, address: localhost ? '127.0.0.1' : '0.0.0.0' });
  for (const book of books) host.publish(book);
  addPanelRoutes(host, BYTES_PER_SECOND);

  const appPort = await portFrom(8081);
  const catalogUrl = `http://localhost:${hostPort}/catalog.json`;
  console.log(`\nThe stand-in host has ${books.length} sample books at ${catalogUrl}`);
  console.log(`Open Kurrasa at http://localhost:${appPort} (the first load takes about a minute)\n`);

  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop.abort());
  try {
    await expo(
      ['start', '--dev-client', localhost ? '--localhost' : '--lan', '--port', `${appPort}`, 'dev'],
      {
        env: { EXPO_PUBLIC_CATALOG_URL: catalogUrl },
        stdio: 'inherit',
        signal: stop.signal,
      },
    );
  } catch (error) {
    if (!stop.signal.aborted) throw error;
  } finally {
    await host.close();
  }
}

void run();
