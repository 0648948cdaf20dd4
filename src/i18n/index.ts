export type { Language } from '@/preferences';
export { COMMON_STRINGS } from './commonStrings';
export {
  formatDate,
  formatEnglishCount,
  formatInteger,
  formatKilometers,
  formatMegabytes,
  formatMonth,
  formatTimeOfDay,
} from './formatters';
export { defineStrings, localizeField, useLanguage, useLocalizedStrings } from './localizedStrings';
