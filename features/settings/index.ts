export { GradeView } from './views/GradeView';
export { HelpView } from './views/HelpView';
export { LicencesView } from './views/LicencesView';
export { SettingsView } from './views/SettingsView';
