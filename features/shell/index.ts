export { CrashView } from './views/CrashView';
export { NotFoundView } from './views/NotFoundView';
export { RootLayout } from './views/RootLayout';
export { TabsLayout } from './views/TabsLayout';
