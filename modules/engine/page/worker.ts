import { serve, type WasmUrls } from '../worker/serve';
import type { Disk } from '../worker/disk';
import { createBridgeSink } from './bridgeSink';
import { fileSource } from './fileSource';

const disk: Disk = {
  openShared: fileSource,
  open: fileSource,
  create: async (_folder, name) => createBridgeSink(name),
};

addEventListener('message', ({ data }: MessageEvent<WasmUrls>) => serve(disk, data), { once: true });
