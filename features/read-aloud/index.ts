export { ReadAloudBar } from './components/ReadAloudBar';
export { ReadAloudSettings } from './components/ReadAloudSettings';
export { SelectionMarks } from './components/SelectionMarks';
export { useReadAloud } from './hooks/useReadAloud';
