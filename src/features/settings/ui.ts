export { LicencesScreen } from './screens/LicencesScreen';
export { MediaCreditsScreen } from './screens/MediaCreditsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
