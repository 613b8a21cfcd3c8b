export { ReadAloudBar } from './components/ReadAloudBar';
export { ReadAloudSettings } from './components/ReadAloudSettings';
export { SelectionMarks } from './components/SelectionMarks';
export { useReadAloud, type ReadAloud } from './hooks/useReadAloud';
