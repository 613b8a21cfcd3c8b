import type { Background, Services, Volumes } from '@/lib/services';
import { createFileStore } from './fileStore';
import { createDisk } from './web/disk';
import type { FilesWorker } from './web/files.worker';
import { createNetwork } from './web/network';
import { startWorker } from './web/startWorker';
import { createTransfer } from './web/transfer';

export { createVolumes } from './web/volumes';

/** A hidden tab's workers carry on by themselves. */
const background: Background = { keepAlive() {}, isSuspending: () => false, subscribe: () => () => {} };

export function createIo(volumes: Volumes) {
  const inWorker = startWorker<FilesWorker>('files');
  return {
    files: createFileStore(volumes, createDisk(inWorker)),
    transfer: createTransfer(volumes, inWorker),
    network: createNetwork(),
    background,
  } satisfies Partial<Services>;
}
