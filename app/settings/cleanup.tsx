export { CleanupView as default } from '@/features/storage';
