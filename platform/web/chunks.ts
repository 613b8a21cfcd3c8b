export const CHUNK_BYTES = 1024 * 1024;

/** Chromium collects a file's stream that only a pending read refers to, and that read never ends. */
const readersInUse = new Set<ReadableStreamBYOBReader>();

/** Reads a byte stream through one reused buffer, so each chunk is valid only until the next. */
export async function* chunksOf(stream: ReadableStream<Uint8Array>): AsyncGenerator<Uint8Array, void> {
  const reader = stream.getReader({ mode: 'byob' });
  readersInUse.add(reader);
  let buffer = new ArrayBuffer(CHUNK_BYTES);
  try {
    for (;;) {
      const { done, value } = await reader.read(new Uint8Array(buffer));
      if (done) return;
      yield value;
      buffer = value.buffer;
    }
  } finally {
    readersInUse.delete(reader);
    await reader.cancel();
  }
}
