export { DownloadsView as default } from '@/features/downloads';
