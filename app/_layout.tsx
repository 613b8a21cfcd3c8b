export { RootLayout as default, CrashView as ErrorBoundary } from '@/features/shell';
