import type { Services, Volumes } from '@/lib/services';
import { createFileStore } from './fileStore';
import { createBackground } from './phone/background';
import { trimBackup } from './phone/backup';
import { disk } from './phone/disk';
import { createNetwork } from './phone/network';
import { createTransfer } from './phone/transfer';

export { createVolumes } from './phone/volumes';

export function createIo(volumes: Volumes) {
  trimBackup(volumes).catch((error) => console.warn('Books may be backed up.', error));
  return {
    files: createFileStore(volumes, disk),
    transfer: createTransfer(volumes),
    network: createNetwork(),
    background: createBackground(),
  } satisfies Partial<Services>;
}
