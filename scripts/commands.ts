import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export const ROOT = resolve(__dirname, '..');

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** By default the output is kept, and shown only if the command fails. */
  stdio?: StdioOptions;
  signal?: AbortSignal;
}

async function run(command: string, args: string[], { env, ...options }: RunOptions = {}): Promise<void> {
  const child = spawn(process.execPath, [require.resolve(command), ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
    ...options,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${command} ${args.join(' ')} failed.\n${output}`);
}

export const buildAssets = () => run('tsx/cli', ['scripts/buildAssets.ts']);

/** Runs Expo's command line without its calls to the network. */
export const expo = (args: string[], options: RunOptions = {}) =>
  run('expo/bin/cli', args, {
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
