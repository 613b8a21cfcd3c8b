export { ReaderView as default } from '@/features/reader';
