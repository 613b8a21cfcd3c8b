import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { chunksOf } from './content';
import type { Reply } from './reply';

export interface Gate {
  /** Resolves once a reply has sent every byte before the gate. */
  reached: Promise<void>;
  /** Removes the gate, and lets the replies it holds go on. */
  release(): void;
  /** Removes the gate, and drops the connections it holds. */
  cut(): void;
}

interface Barrier {
  bookId: string;
  offset: number;
  wait(response: ServerResponse): Promise<void>;
}

const THROTTLED_WRITES_A_SECOND = 20;

/** The line between the host and its clients: it can be slow, held at a byte, or down. */
export function createLink() {
  const barriers = new Set<Barrier>();
  const sending = new Set<ServerResponse>();
  let bytesPerSecond = Infinity;
  let offline = false;

  /** Holds every reply for the book just before the byte at `offset` of its file. */
  function hold(bookId: string, offset: number): Gate {
    const held = new Map<ServerResponse, () => void>();
    let arrive: () => void;
    const barrier: Barrier = {
      bookId,
      offset: Math.floor(offset),
      wait: (response) =>
        new Promise((resume) => {
          held.set(response, resume);
          arrive();
        }),
    };
    barriers.add(barrier);
    const release = () => {
      barriers.delete(barrier);
      for (const resume of held.values()) resume();
    };
    return {
      reached: new Promise((resolve) => (arrive = resolve)),
      release,
      cut() {
        for (const response of held.keys()) response.destroy();
        release();
      },
    };
  }

  const nextBarrier = (bookId: string | null, position: number) =>
    [...barriers]
      .filter((barrier) => barrier.bookId === bookId && barrier.offset >= position)
      .sort((a, b) => a.offset - b.offset)[0];

  /** The body in pieces, each given up only when the gates and the throttle allow. */
  async function* paced(response: ServerResponse, reply: Reply, bookId: string | null) {
    let position = reply.offset ?? Infinity;
    for (let rest of chunksOf(reply.body)) {
      while (rest.length > 0 && !response.destroyed) {
        const barrier = nextBarrier(bookId, position);
        if (barrier?.offset === position) {
          await barrier.wait(response);
          continue;
        }
        const room = barrier ? barrier.offset - position : Infinity;
        const piece = rest.subarray(0, Math.min(room, Math.ceil(bytesPerSecond / THROTTLED_WRITES_A_SECOND)));
        if (bytesPerSecond < Infinity) await sleep((1000 * piece.length) / bytesPerSecond);
        yield piece;
        position += piece.length;
        rest = rest.subarray(piece.length);
      }
    }
  }

  async function send(
    response: ServerResponse,
    reply: Reply,
    entry: { bookId: string | null; bytesSent: number },
  ): Promise<void> {
    sending.add(response);
    response.once('close', () => sending.delete(response));
    if (reply.delivery === 'silent') return;

    const { status, headers, length = reply.body.size } = reply;
    response.writeHead(status, length === null ? headers : { ...headers, 'content-length': length });
    response.flushHeaders();
    for await (const piece of paced(response, reply, entry.bookId)) {
      if (response.destroyed) return;
      entry.bytesSent += piece.length;
      await new Promise((flushed) => response.write(piece, flushed));
    }
    if (reply.delivery === 'cut') response.destroy();
    else response.end();
  }

  return {
    send,
    isOffline: () => offline,
    controls: {
      hold,
      /** Limits each reply, running ones too. Infinity lifts the limit. */
      throttle(limit: number): void {
        bytesPerSecond = limit;
      },
      /** While offline, running replies are dropped and so is each new request. */
      setOffline(down: boolean): void {
        offline = down;
        if (down) for (const response of sending) response.destroy();
      },
    },
  };
}
