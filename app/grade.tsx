export { GradeView as default } from '@/features/settings';
