import { foregroundService, resetPhone, setAppState } from './doubles/io';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import { createBackground } from '@/platform/phone/background';

const isAndroid = Platform.OS === 'android';
const notice = (progress) => ({ title: 'Downloading', detail: '2 books', progress });
const seconds = (count) => jest.advanceTimersByTimeAsync(count * 1000);

jest.useFakeTimers();
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
const askPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

let background;

beforeEach(() => {
  resetPhone();
  askPermission.mockClear();
  background = createBackground();
});

afterEach(async () => {
  background.keepAlive(null);
  await seconds(1);
  expect(foregroundService.notification).toBeNull();
});

test('a data sync service runs while there is a notice, and shows the latest each second', async () => {
  [0.1, 0.2, 0.5].forEach((progress) => background.keepAlive(notice(progress)));
  await seconds(0.5);
  expect(foregroundService.notification).toMatchObject({
    taskTitle: 'Downloading',
    taskDesc: '2 books',
    progressBar: { max: 100, value: 10 },
    foregroundServiceType: ['dataSync'],
  });

  await seconds(0.5);
  expect(foregroundService.notification.progressBar.value).toBe(isAndroid ? 50 : 10);
});

test('a refused notification permission is not asked for again, and stops nothing', async () => {
  for (const next of [notice(0), null, notice(0)]) {
    background.keepAlive(next);
    await seconds(1);
  }

  expect(askPermission).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(foregroundService.notification).not.toBeNull();
});

test('a service wanted from the background starts when the app is back on screen', () => {
  setAppState('background');
  background.keepAlive(notice(0));
  expect(foregroundService.notification).toBeNull();

  setAppState('active');
  expect(foregroundService.notification).not.toBeNull();
});

test('a service whose time is up ends, and starts afresh with the app', async () => {
  background.keepAlive(notice(0));
  setAppState('background');

  if (isAndroid) jest.setSystemTime(Date.now() + 5.95 * 3600 * 1000);
  else DeviceEventEmitter.emit('expiration');
  await seconds(1);
  expect(foregroundService.notification).toBeNull();

  setAppState('active');
  expect(foregroundService.notification).not.toBeNull();
});

test('only iOS suspends an app that has left the screen', () => {
  const seen = [];
  const unsubscribe = background.subscribe(() => seen.push(background.isSuspending()));

  ['inactive', 'background', 'active'].forEach((state) => setAppState(state));
  unsubscribe();

  expect(seen).toEqual([false, !isAndroid, false]);
});
