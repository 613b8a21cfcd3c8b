export { HelpView as default } from '@/features/settings';
