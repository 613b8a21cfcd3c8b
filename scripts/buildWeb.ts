import { buildAssets, expo } from './commands';

async function buildWeb(): Promise<void> {
  await buildAssets();
  await expo(['export', '--platform', 'web', ...process.argv.slice(2)], { stdio: 'inherit' });
}

void buildWeb();
