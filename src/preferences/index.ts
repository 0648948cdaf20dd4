export { createPreferencesService } from './preferencesService';
export type { Language, PreferencesService } from './preferencesService';
export { usePreference } from './usePreference';
