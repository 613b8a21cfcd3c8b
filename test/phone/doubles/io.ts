// Import this before any app code: it puts a phone's storage, network and services in place.
import { storage } from './storage';
import { setAppState, setConnection } from './system';
import { setCardMounted } from './volumesModule';

jest.mock('expo-crypto', () => jest.requireActual('./expoCrypto'));
jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./expoFileSystemLegacy'));
jest.mock('react-native-blob-util', () => jest.requireActual('./blobUtil'));
jest.mock('@/modules/volumes', () => jest.requireActual('./volumesModule'));

export function resetPhone() {
  storage.reset();
  setCardMounted(true);
  setConnection('wifi');
  setAppState('active');
}

resetPhone();
afterAll(storage.erase);

export { tasks } from './expoFileSystemLegacy';
export { foregroundService } from './system';
export { setAppState, setCardMounted, setConnection, storage };
