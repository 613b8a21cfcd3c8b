export { BookSearchSheet } from './components/BookSearchSheet';
export { MatchMarks } from './components/MatchMarks';
export { SearchResults } from './components/SearchResults';
export { TextMarks } from './components/TextMarks';
export { useIndexing } from './hooks/useIndexing';
export { usePageText } from './hooks/usePageText';
