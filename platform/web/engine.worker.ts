import { blobSource, type Disk } from '@/modules/engine/worker/disk';
import { serve } from '@/modules/engine/worker/serve';
import { fileAt, onceUnlocked, openExclusive, writeAt } from './opfs';

const disk: Disk = {
  openShared: async ({ address }) => blobSource(await (await fileAt(address)).getFile()),

  async open({ address, size }) {
    const file = await fileAt(address);
    const handle = await onceUnlocked(() => file.createSyncAccessHandle());
    return {
      size,
      read(into, at) {
        if (handle.read(into, { at }) !== into.length) throw new Error('Short read');
      },
      close: () => handle.close(),
    };
  },

  async create(folder, name) {
    const handle = await openExclusive(`${folder}/${name}`);
    handle.truncate(0);
    let size = 0;
    return {
      write(bytes) {
        writeAt(handle, bytes, size);
        size += bytes.length;
      },
      close: async () => handle.close(),
    };
  },
};

void navigator.locks.request(self.name, () => new Promise(() => {}));
serve(disk, JSON.parse(self.name).wasm);
