import { createHash } from 'node:crypto';
import { closeSync, openSync, readSync, statSync } from 'node:fs';

/** Bytes that are read a chunk at a time, so that a large file never sits whole in memory. */
export interface Content {
  size: number;
  /** From `start` up to, but not including, `end`. */
  read(start: number, end: number): Iterable<Uint8Array>;
}

/** Bytes, or the path of a file. */
export type Source = Uint8Array | string | Content;

const CHUNK = 512 * 1024;

function* readFile(path: string, start: number, end: number): Iterable<Uint8Array> {
  const descriptor = openSync(path, 'r');
  try {
    for (let position = start; position < end; position += CHUNK) {
      const chunk = Buffer.allocUnsafe(Math.min(CHUNK, end - position));
      yield chunk.subarray(0, readSync(descriptor, chunk, { position }));
    }
  } finally {
    closeSync(descriptor);
  }
}

export function contentOf(source: Source): Content {
  if (typeof source === 'string') {
    return { size: statSync(source).size, read: (start, end) => readFile(source, start, end) };
  }
  return 'read' in source
    ? source
    : { size: source.length, read: (start, end) => [source.subarray(start, end)] };
}

export function sliced(content: Content, from: number, to = content.size): Content {
  return {
    size: Math.min(to, content.size) - from,
    read: (start, end) => content.read(from + start, from + end),
  };
}

export function joined(sources: Source[]): Content {
  const parts = sources.map(contentOf);
  return {
    size: parts.reduce((sum, part) => sum + part.size, 0),
    *read(start, end) {
      let offset = 0;
      for (const part of parts) {
        const from = Math.max(0, start - offset);
        const to = Math.min(part.size, end - offset);
        if (from < to) yield* part.read(from, to);
        offset += part.size;
      }
    },
  };
}

export const chunksOf = (content: Content) => content.read(0, content.size);

export const bytesOf = (content: Content) => Buffer.concat([...chunksOf(content)]);

export function sha256Of(source: Source): string {
  const hash = createHash('sha256');
  for (const chunk of chunksOf(contentOf(source))) hash.update(chunk);
  return hash.digest('hex');
}
