export { BookUnavailable } from './components/BookUnavailable';
export { DownloadPrompt } from './components/DownloadPrompt';
export { useMissingBooks, useReadyBook, useReadyBooks } from './hooks/useBooks';
export { useDownloadBooks } from './hooks/useDownloadBooks';
export { useDownloadCount, useDownloadQueue } from './hooks/useDownloadQueue';
export * from './lib';
export { DownloadsView } from './views/DownloadsView';
export { causeOf } from './wording/problem';
export { percentOf } from './wording/progress';
