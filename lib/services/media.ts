import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { FileRef } from './files';

export interface Sharer {
  /** Hands a file to the system's share sheet, under a name made from `title`. */
  shareFile(file: FileRef, title: string): Promise<void>;
  shareText(text: string, title: string): Promise<void>;
}

export type MediaDevice = 'microphone' | 'camera';

export interface MediaPermissions {
  /** True when allowed. The system asks the user only while the question is open. */
  request(device: MediaDevice): Promise<boolean>;
  /** Null in a browser, whose settings no page can open. */
  openSettings: (() => Promise<void>) | null;
}

/** `video` is the page, its ink and the camera bubble, with the voice. */
export type RecordingMode = 'video' | 'voice';

export const MP4_EXTENSIONS: Record<RecordingMode, string> = { video: 'mp4', voice: 'm4a' };

/** Half an hour of video comes to 397 MB. Small print needs pixels more than it needs frames. */
export const LESSON_QUALITY = {
  videoBitRate: 1_700_000,
  audioBitRate: 64_000,
  frameRate: 15,
  longSide: 1280,
} as const;

/** What a browser composes its video from. A phone films the app's whole window. */
export interface Scene {
  stage: RefObject<View | null>;
  bubble: RefObject<View | null>;
  backdrop: string;
}

export interface Capture {
  /** True once a call has taken the microphone, or the recorder has failed. */
  isInterrupted(): boolean;
  stop(): Promise<void>;
}

export interface Recorder {
  /** False on Android 7, which cannot copy a window's pixels. */
  canFilm: boolean;
  extensionOf(mode: RecordingMode): string;
  /**
   * Streams to disk. Whatever is at `file`, even after a kill, can be played. Resolves with null when
   * the user declines the system's own question.
   */
  start(mode: RecordingMode, file: FileRef, scene: Scene): Promise<Capture | null>;
}

export interface MediaServices {
  sharer: Sharer;
  permissions: MediaPermissions;
  recorder: Recorder;
}
