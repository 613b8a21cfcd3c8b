import {
  LESSON_QUALITY,
  type Capture,
  MP4_EXTENSIONS,
  type FileStore,
  type Recorder,
  type RecordingMode,
} from '@/lib/services';
import { filmScene } from './filmScene';

/** Best first. Browsers write MP4 in fragments, so it has a duration even when cut short. Firefox has only WebM. */
const FORMATS = {
  video: ['video/mp4;codecs=avc1,mp4a.40.2', 'video/mp4;codecs=avc1,opus', 'video/mp4', 'video/webm'],
  voice: ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4', 'audio/webm'],
};

/** The most that waits in memory. A fragment ends only at a key frame. */
const CHUNK_MS = 2000;

const formatOf = (mode: RecordingMode) => FORMATS[mode].find((type) => MediaRecorder.isTypeSupported(type));

function capture(
  stream: MediaStream,
  mode: RecordingMode,
  write: (bytes: Uint8Array) => Promise<void>,
): Capture {
  const options = {
    mimeType: formatOf(mode),
    videoBitsPerSecond: LESSON_QUALITY.videoBitRate,
    audioBitsPerSecond: LESSON_QUALITY.audioBitRate,
    videoKeyFrameIntervalDuration: CHUNK_MS,
  };
  const recorder = new MediaRecorder(stream, options);
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  let written = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    written = written.then(async () => write(new Uint8Array(await data.arrayBuffer())));
    written.catch(() => recorder.stop());
  };
  recorder.start(CHUNK_MS);

  return {
    isInterrupted: () =>
      recorder.state === 'inactive' ||
      stream.getAudioTracks().some(({ readyState }) => readyState === 'ended'),
    async stop() {
      recorder.stop();
      await stopped;
      release(stream);
      await written;
    },
  };
}

export function release(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function createRecorder(files: FileStore): Recorder {
  return {
    canFilm: true,
    extensionOf: (mode) => (formatOf(mode)?.includes('webm') ? 'webm' : MP4_EXTENSIONS[mode]),
    async start(mode, file, scene) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      try {
        if (mode === 'video') for (const track of filmScene(scene).getTracks()) stream.addTrack(track);
        return capture(stream, mode, (bytes) => files.append(file, bytes));
      } catch (error) {
        release(stream);
        throw error;
      }
    },
  };
}
