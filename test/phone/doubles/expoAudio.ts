import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { isAndroid, storage } from './storage';

export const { RecordingPresets } = jest.requireActual(
  '../../../node_modules/expo-audio/build/RecordingConstants',
);

export const audioSession = { allowsRecording: false, microphoneBusy: false, recorder: null };

export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));

export async function setAudioModeAsync({ allowsRecording = false, playsInSilentMode = false }) {
  if (!isAndroid && allowsRecording && !playsInSilentMode) throw new Error('Impossible audio mode');
  audioSession.allowsRecording = allowsRecording;
}

/** The native class reads one system's options, flat, and ignores the `android` and `ios` groups. */
class AudioRecorder extends EventEmitter {
  isRecording = false;
  prepared = false;

  constructor(options) {
    super();
    const root = options.directory === 'document' ? storage.documents : storage.cache;
    const folder = `${root}/${isAndroid ? 'Audio' : 'ExpoAudio'}`;
    fs.mkdirSync(folder, { recursive: true });
    const path = `${folder}/recording-${randomUUID()}${options.extension}`;
    audioSession.recorder = Object.assign(this, { options, path, uri: pathToFileURL(path).href });
  }

  async prepareToRecordAsync() {
    if (audioSession.microphoneBusy) throw new Error('Failed to prepare recorder');
    this.prepared = true;
  }

  record() {
    if (!isAndroid && !audioSession.allowsRecording) throw new Error('Recording not allowed on iOS');
    this.isRecording = this.prepared;
    if (this.prepared) fs.writeFileSync(this.path, 'voice '.repeat(1000));
  }

  async stop() {
    if (!this.uri) throw new Error('Cannot use shared object that was already released');
    this.isRecording = false;
    fs.appendFileSync(this.path, 'moov');
  }

  release() {
    this.uri = audioSession.recorder = null;
  }
}

export const AudioModule = { AudioRecorder };
