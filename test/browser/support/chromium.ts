import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { width: 390, height: 844 };

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

const QUIET_NETWORK = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost, EXCLUDE *.localhost',
];

function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = (chosen ? [chosen] : onPath).find((path) => existsSync(path));
  if (found) return found;
  throw new Error(
    chosen
      ? `CHROMIUM_PATH names ${chosen}, which does not exist.`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}

export const launchOptions = (...flags: string[]) => ({
  executablePath: findChromium(),
  args: [...QUIET_NETWORK, ...flags],
});
