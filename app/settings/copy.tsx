export { CopyFilesView as default } from '@/features/storage';
