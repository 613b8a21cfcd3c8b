export { ReaderView } from './views/ReaderView';
