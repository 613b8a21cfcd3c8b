import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { launchOptions } from '../browser/support/chromium';

/** Chromium with nothing but its DevTools pipe. Playwright would record each of the engine's many file reads. */
export function launchChromium(...flags: string[]) {
  const profile = mkdtempSync(`${tmpdir()}/kurrasa-chromium-`);
  const { executablePath, args } = launchOptions(
    ...['--headless', '--disable-gpu', '--disable-dev-shm-usage', '--no-startup-window'],
    ...['--remote-debugging-pipe', `--user-data-dir=${profile}`],
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
    ...flags,
  );
  const child = spawn(executablePath, args, { stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  const [, , , commands, replies] = child.stdio;
  const events = new EventEmitter();
  let lastId = 0;
  let unfinished = '';

  replies.setEncoding('utf8').on('data', (text) => {
    const messages = text.split('\0');
    messages[0] = unfinished + messages[0];
    unfinished = messages.pop();
    for (const message of messages.map((json) => JSON.parse(json))) {
      events.emit(message.id ?? `${message.sessionId} ${message.method}`, message);
    }
  });

  async function send(method: string, params = {}, sessionId?: string) {
    commands.write(`${JSON.stringify({ id: ++lastId, method, params, sessionId })}\0`);
    const [{ result, error }] = await once(events, lastId);
    if (error) throw new Error(`${method}: ${error.message}`);
    return result;
  }

  return {
    send,
    on: (sessionId, method, listener) =>
      events.on(`${sessionId} ${method}`, ({ params }) => listener(params)),
    async close() {
      void send('Browser.close');
      await exited;
      rmSync(profile, { recursive: true, maxRetries: 5 });
    },
  };
}
