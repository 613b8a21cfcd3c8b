import { cached } from '../worker/disk';
import { serve, type WasmUrls } from '../worker/serve';
import { createBridgeSink } from './bridgeSink';
import { fileSource } from './fileSource';

const READ_AHEAD_BYTES = 512 * 1024;

function start({ data: wasm }: MessageEvent<WasmUrls>): void {
  serve(
    {
      openShared: async (file) => fileSource(file),
      open: async (file) => cached(fileSource(file), READ_AHEAD_BYTES),
      create: async (_folder, name) => createBridgeSink(name),
    },
    wasm,
  );
}

addEventListener('message', start, { once: true });
