import type { ToWorker } from '../protocol';
import type { Sink } from '../worker/disk';
import { send } from '../worker/messages';
import { toBase64 } from './bridge';
import { load } from './fileSource';

const CHUNK_BYTES = 384 * 1024;
const CHUNKS_AHEAD = 6;
const POLL_MS = 10;

/**
 * UnRAR writes a whole member without yielding, so this worker hears no message meanwhile, and a page
 * loaded from a file has no shared memory. Each chunk therefore carries a blob address as its ticket.
 * The page revokes it once the app has stored the chunk, and a blocking request can see that.
 */
const TICKET = new Blob(['.']);

function waitUntilRevoked(ticket: string): void {
  for (;;) {
    try {
      load(ticket, 'arraybuffer');
    } catch {
      return;
    }
    for (const until = performance.now() + POLL_MS; performance.now() < until;);
  }
}

const whenStored = (ticket: string) =>
  new Promise<void>((resolve) => {
    addEventListener('message', function listener({ data }: MessageEvent<ToWorker>) {
      if (data.type !== 'stored' || data.ticket !== ticket) return;
      removeEventListener('message', listener);
      resolve();
    });
  });

/** Sends a file to the app, never more than a few chunks ahead of what the app has stored. */
export function createBridgeSink(name: string): Sink {
  const buffer = new Uint8Array(CHUNK_BYTES);
  const tickets: string[] = [];
  let filled = 0;

  function flush(): string {
    const base64 = toBase64(buffer.subarray(0, filled));
    const due = tickets[tickets.length - CHUNKS_AHEAD];
    if (due) waitUntilRevoked(due);
    const ticket = URL.createObjectURL(TICKET);
    send({ type: 'chunk', chunk: { name, isFirst: tickets.length === 0, base64, ticket } });
    tickets.push(ticket);
    filled = 0;
    return ticket;
  }

  return {
    write(bytes) {
      for (let done = 0; done < bytes.length;) {
        if (filled === CHUNK_BYTES) flush();
        const part = bytes.subarray(done, done + CHUNK_BYTES - filled);
        buffer.set(part, filled);
        filled += part.length;
        done += part.length;
      }
    },
    close: () => whenStored(flush()),
  };
}
