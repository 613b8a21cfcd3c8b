export { LibraryView } from './views/LibraryView';
