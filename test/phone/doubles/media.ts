// Import this before any app code: it puts a phone's recorders, permissions and share sheet in place.
import './io';

jest.mock('expo-audio', () => jest.requireActual('./expoAudio'));
jest.mock('expo-sharing', () => jest.requireActual('./expoSharing'));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
}));
jest.mock('@/modules/window-recorder', () => jest.requireActual('./windowRecorderModule'));

export { audioSession } from './expoAudio';
export { received } from './expoSharing';
export { screenState } from './windowRecorderModule';
