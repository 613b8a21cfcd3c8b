import native from 'expo-speech/build/ExponentSpeech';
import { Platform } from 'react-native';
import { createSpeech } from '@/platform/speech';

// expo-speech's own JavaScript runs; only the native module beneath it is replaced.
jest.mock('expo-speech/build/ExponentSpeech', () => ({}));

const listeners = new Map();
const install = (...languages) =>
  native.getVoices.mockResolvedValue(languages.map((language) => ({ language })));
const emit = (event) => listeners.get(`Exponent.speaking${event}`)({ id: native.speak.mock.lastCall[0] });

async function say() {
  const run = new AbortController();
  const saying = createSpeech().say('Good morning.', { rate: 1.5, signal: run.signal });
  const outcome = saying.catch((error) => error.fault);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, abort: () => run.abort() };
}

jest.useFakeTimers();
beforeEach(() => {
  Object.assign(native, {
    speak: jest.fn(),
    stop: jest.fn(),
    getVoices: jest.fn(),
    addListener: (event, listener) => listeners.set(event, listener),
    removeAllListeners: (event) => listeners.delete(event),
    listenerCount: (event) => Number(listeners.has(event)),
  });
  install('ar-SA', 'en-GB');
});

test('speaks at the rate, naming English in the form that the system reads', async () => {
  const { outcome } = await say();
  const language = Platform.select({ android: 'en', ios: 'en-GB' });
  expect(native.speak.mock.lastCall.slice(1)).toMatchObject(['Good morning.', { language, rate: 1.5 }]);
  emit('Started');
  await jest.advanceTimersByTimeAsync(60_000);
  emit('Done');
  expect(await outcome).toBe(true);
});

test.each([[[]], [['ar-SA']]])('refuses when the voices are %j', async (languages) => {
  install(...languages);
  expect(await (await say()).outcome).toBe('no_voice');
  expect(native.speak).not.toHaveBeenCalled();
});

test('still tries an engine that cannot list its voices', async () => {
  native.getVoices.mockRejectedValue(new Error('Unable to get voices.'));
  const { outcome } = await say();
  emit('Done');
  expect(await outcome).toBe(true);
});

test.each([
  ['Error', 'failed'],
  ['Stopped', false],
])('reports the system’s %s event', async (event, expected) => {
  const { outcome } = await say();
  emit(event);
  expect(await outcome).toBe(expected);
});

test('fails when the system never starts', async () => {
  const { outcome } = await say();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBe('failed');
  expect(native.stop).toHaveBeenCalled();
});

test('stops its own text on request, and not a later one', async () => {
  const finished = await say();
  emit('Done');
  const running = await say();
  finished.abort();
  expect(native.stop).not.toHaveBeenCalled();
  running.abort();
  expect(await running.outcome).toBe(false);
  expect(native.stop).toHaveBeenCalledTimes(1);
});

test('says nothing when stopped while the engine starts', async () => {
  let onReady;
  native.getVoices.mockReturnValue(new Promise((resolve) => (onReady = resolve)));
  const { outcome, abort } = await say();
  abort();
  onReady([{ language: 'en-US' }]);
  expect(await outcome).toBe(false);
  expect(native.speak).not.toHaveBeenCalled();
});
