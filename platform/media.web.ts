import type { FileStore, MediaDevice, MediaServices, Volumes } from '@/lib/services';
import { createRecorder, release } from './web/recorder';
import { createSharer } from './web/sharer';

async function request(device: MediaDevice): Promise<boolean> {
  try {
    release(await navigator.mediaDevices.getUserMedia({ [device === 'camera' ? 'video' : 'audio']: true }));
    return true;
  } catch (error) {
    if ((error as Error).name === 'NotAllowedError') return false;
    throw error;
  }
}

export function createMedia(volumes: Volumes, files: FileStore): MediaServices {
  return {
    permissions: { request, openSettings: null },
    recorder: createRecorder(files),
    sharer: createSharer(volumes),
  };
}
