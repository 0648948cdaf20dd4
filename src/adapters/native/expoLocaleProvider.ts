import { getLocales } from 'expo-localization';

import type { LocaleProvider } from '../localeProvider';

export function createExpoLocaleProvider(): LocaleProvider {
  return { getLanguageCode: () => getLocales()[0].languageCode };
}
