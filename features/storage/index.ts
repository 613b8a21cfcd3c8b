export { StorageGroup } from './components/StorageGroup';
export { useUnfinishedMove } from './hooks/useUnfinishedMove';
export { CleanupView } from './views/CleanupView';
export { CopyFilesView } from './views/CopyFilesView';
export { MoveView } from './views/MoveView';
