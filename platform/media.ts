import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { FileStore, MediaServices, Volumes } from '@/lib/services';
import { createRecorder } from './phone/recorder';
import { createSharer } from './phone/sharer';

const REQUESTS = {
  microphone: requestRecordingPermissionsAsync,
  camera: Camera.requestCameraPermissionsAsync,
};

export function createMedia(volumes: Volumes, files: FileStore): MediaServices {
  return {
    permissions: { request: async (device) => (await REQUESTS[device]()).granted, openSettings },
    recorder: createRecorder(volumes, files),
    sharer: createSharer(volumes),
  };
}
