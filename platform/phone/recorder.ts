import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import {
  LESSON_QUALITY,
  MP4_EXTENSIONS,
  type Capture,
  type FileRef,
  type FileStore,
  type Recorder,
  type Volumes,
} from '@/lib/services';
import { windowRecorder } from '@/modules/window-recorder';
import { pathOf } from '../locate';
import { disk, makeParent } from './disk';
import { toPath } from './uris';

/** Where expo-audio records to. What a kill leaves there cannot be played. */
const VOICE_FOLDER: FileRef = { root: 'internal', path: Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio' };

const allowRecording = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

async function recordVoice(path: string): Promise<Capture> {
  const { extension, sampleRate, android, ios } = RecordingPresets.HIGH_QUALITY;
  // eslint-disable-next-line import/namespace -- It is a native object, which the rule takes for a namespace.
  const recorder = new AudioModule.AudioRecorder({
    ...(Platform.OS === 'ios' ? ios : android),
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: LESSON_QUALITY.audioBitRate,
    // A phone that runs low on space empties its caches, even of files in use.
    directory: 'document',
  });
  let failed = false;
  recorder.addListener('recordingStatusUpdate', ({ hasError }) => (failed ||= hasError));
  const release = () => allowRecording(false).finally(() => recorder.release());

  try {
    await allowRecording(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await release();
    throw error;
  }
  return {
    isInterrupted: () => failed || !recorder.isRecording || windowRecorder.isOnCall(),
    stop: () =>
      recorder
        .stop()
        .then(() => disk.rename(toPath(recorder.uri ?? ''), path))
        .finally(release),
  };
}

async function recordWindow(path: string): Promise<Capture | null> {
  const unfinished = `${path}.part`;
  await makeParent(path);
  if (!(await windowRecorder.start(unfinished, LESSON_QUALITY))) return null;
  return {
    isInterrupted: () => windowRecorder.hasFailed() || windowRecorder.isOnCall(),
    stop: () => windowRecorder.stop().then(() => disk.rename(unfinished, path)),
  };
}

export function createRecorder(volumes: Volumes, files: FileStore): Recorder {
  return {
    canFilm: Platform.OS !== 'android' || Platform.Version >= 26,
    extensionOf: (mode) => MP4_EXTENSIONS[mode],
    async start(mode, file) {
      // Android would record silence without a word.
      if (windowRecorder.isOnCall()) throw new Error('A call has the microphone.');
      await files.remove(VOICE_FOLDER);
      const path = await pathOf(volumes, file);
      return mode === 'video' ? recordWindow(path) : recordVoice(path);
    },
  };
}
