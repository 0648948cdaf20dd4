export { createPreferencesService } from './preferencesService';
export type { Language, Preferences, PreferencesService } from './preferencesService';
export { usePreference } from './usePreference';
