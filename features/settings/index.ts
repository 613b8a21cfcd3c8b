export { GradeView } from './views/GradeView';
export { SettingsView } from './views/SettingsView';
