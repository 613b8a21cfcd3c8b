export { RecordingLayer } from './components/RecordingLayer';
export { UnsavedRecordingHost } from './components/UnsavedRecordingHost';
export { useLessonRecording } from './hooks/useLessonRecording';
