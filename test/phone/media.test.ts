import { audioSession, received, screenState } from './doubles/media';
import { resetPhone, setAppState, storage } from './doubles/io';
import fs from 'node:fs';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { createElement } from 'react';
import { Platform, Share } from 'react-native';
import { useLessonRecording } from '@/features/recording/hooks/useLessonRecording';
import { ServicesContext } from '@/lib/services';
import { createMedia } from '@/platform/media';
import { internal } from '../contract/support';
import { memoryKeyValue } from '../support/memoryKeyValue';
import { createRig } from './rig';

jest.mock('@/shared', () => ({ toast: jest.fn() }));
jest.mock('@/theme', () => ({ useColors: () => ({}) }));
jest.mock('@/features/notes', () => jest.requireActual('@/features/notes/lib/notes'));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const { volumes, files } = createRig();
const media = createMedia(volumes, files);
const { recorder, sharer } = media;
const FILE = internal('recording/a/lesson.mp4');

const filesIn = (folder) =>
  fs.readdirSync(folder, { recursive: true }).filter((name) => fs.statSync(`${folder}/${name}`).isFile());

beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
  received.length = 0;
  Object.assign(audioSession, { microphoneBusy: false, recorder: null });
  Object.assign(screenState, { consents: true, onCall: false, failed: false, movie: null });
});

describe.each(['video', 'voice'])('a %s recording', (mode) => {
  test('takes its name only once it can be played', async () => {
    const capture = await recorder.start(mode, FILE);
    expect([capture.isInterrupted(), await files.stat(FILE)]).toEqual([false, null]);

    await capture.stop();

    expect(await files.readText(FILE)).toMatch(new RegExp(`^${mode} .*moov$`));
    expect(filesIn(storage.documents)).toEqual([FILE.path]);
    expect(audioSession).toMatchObject({ allowsRecording: false, recorder: null });
  });

  test('is interrupted by a call, and does not start during one', async () => {
    const capture = await recorder.start(mode, FILE);
    screenState.onCall = true;

    expect(capture.isInterrupted()).toBe(true);
    await capture.stop();
    await expect(recorder.start(mode, FILE)).rejects.toThrow('call');
  });
});

describe('video', () => {
  test('comes to nearly 400 MB in half an hour', async () => {
    await recorder.start('video', FILE);
    const { videoBitRate, audioBitRate } = screenState.movie.quality;
    expect(((videoBitRate + audioBitRate) * 1800) / 8 / 400e6).toBeCloseTo(1, 1);
  });

  test("does not start when the user declines the system's question", async () => {
    screenState.consents = false;
    expect(await recorder.start('video', FILE)).toBeNull();
  });

  test('from a failed encoder is not passed off as playable', async () => {
    const capture = await recorder.start('video', FILE);
    screenState.failed = true;

    expect(capture.isInterrupted()).toBe(true);
    await expect(capture.stop()).rejects.toThrow();
    expect(await files.stat(FILE)).toBeNull();
  });
});

describe('voice', () => {
  test('is AAC, and clears what a killed recording left', async () => {
    await recorder.start('voice', FILE);
    await recorder.start('voice', FILE);

    const aac =
      Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { outputFormat: 'mpeg4', audioEncoder: 'aac' };
    expect(audioSession.recorder.options).toMatchObject(aac);
    expect(filesIn(storage.documents)).toHaveLength(1);
  });

  test.each([
    ['pauses it', (native) => (native.isRecording = false)],
    ['reports an error', (native) => native.emit('recordingStatusUpdate', { hasError: true })],
  ])('is interrupted when the system %s', async (_, interrupt) => {
    const capture = await recorder.start('voice', FILE);
    interrupt(audioSession.recorder);
    expect(capture.isInterrupted()).toBe(true);
  });

  test('lets go of a microphone that would not start', async () => {
    audioSession.microphoneBusy = true;
    await expect(recorder.start('voice', FILE)).rejects.toThrow('prepare');
    expect(audioSession).toMatchObject({ allowsRecording: false, recorder: null });
  });
});

describe('sharing', () => {
  test('names a copy after the title, and keeps only the last copy', async () => {
    await files.write(FILE, 'lesson');
    await sharer.shareFile(FILE, 'الكسور 1/2');
    await sharer.shareFile(FILE, '../../Documents/100%');

    expect(received).toEqual([
      { name: 'الكسور 1 2.mp4', size: 6 },
      { name: 'Documents 100.mp4', size: 6 },
    ]);
    expect(filesIn(storage.cache)).toEqual(['shared/Documents 100.mp4']);
    expect(filesIn(storage.documents)).toEqual([FILE.path]);
  });

  test('a long video needs no free space', async () => {
    await files.write(FILE, '');
    fs.truncateSync(`${storage.documents}/${FILE.path}`, 400e6);
    storage.freeBytes = 0;

    await sharer.shareFile(FILE, 'Fractions');

    expect(received).toEqual([{ name: 'lesson.mp4', size: 400e6 }]);
  });

  test('text goes as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await sharer.shareText('F = ma', 'Force');
    expect(share).toHaveBeenCalledWith({ message: 'F = ma', title: 'Force' }, { subject: 'Force' });
  });
});

describe('in the Reader', () => {
  function openReader() {
    const services = { volumes, files, keyValue: memoryKeyValue(), ...media };
    const page = { book: { bookId: 'b', title: 'Math' }, page: 3, snapshot: async () => new Uint8Array(9) };
    const wrapper = ({ children }) => createElement(ServicesContext, { value: services }, children);
    const { result, unmount } = renderHook(() => useLessonRecording(page), { wrapper });
    const stored = () => [...services.keyValue.rows.values()].map((row) => JSON.parse(row));
    return { result, unmount, stored };
  }
  const eventually = (check) => waitFor(check, { timeout: 30_000, interval: 5 });

  test('a voice note asks for no camera, and is kept when the Reader closes', async () => {
    const { result, unmount, stored } = openReader();
    await act(async () => result.current.begin());
    await act(async () => result.current.start('voice'));
    await eventually(() => expect(audioSession.recorder.isRecording).toBe(true));

    unmount();

    await eventually(() => expect(stored()).toMatchObject([{ type: 'recording', page: 3, hasVideo: false }]));
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a video ends and is kept when the app leaves the screen', async () => {
    const { result, stored } = openReader();
    await act(async () => result.current.start('video'));
    await eventually(() => expect(screenState.movie).not.toBeNull());

    act(() => setAppState(Platform.OS === 'ios' ? 'inactive' : 'background'));

    await eventually(() => expect(result.current.sheet).toEqual({ name: 'stopped', reason: 'interrupted' }));
    expect([screenState.movie, stored()]).toMatchObject([null, [{ type: 'recording', hasVideo: true }]]);
  });

  test.each([
    ['microphone', requestRecordingPermissionsAsync, (recording) => recording.begin()],
    ['camera', Camera.requestCameraPermissionsAsync, (recording) => recording.start('video')],
  ])('a denied %s starts nothing', async (device, request, press) => {
    request.mockResolvedValueOnce({ granted: false, canAskAgain: false });
    const { result, stored } = openReader();

    await act(async () => press(result.current));

    expect(result.current).toMatchObject({ active: false, sheet: { name: 'denied', device } });
    expect([stored(), screenState.movie, audioSession.recorder]).toEqual([[], null, null]);
  });
});
