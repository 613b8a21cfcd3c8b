export { MoveView as default } from '@/features/storage';
