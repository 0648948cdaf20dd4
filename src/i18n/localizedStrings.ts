import { type Language, usePreference } from '@/preferences';

type LocalizedStrings<Strings> = Record<Language, Strings>;

/** English defines the shape, so a missing translation is a type error. */
export function defineStrings<Strings>(strings: {
  en: Strings;
  ja: NoInfer<Strings>;
}): LocalizedStrings<Strings> {
  return strings;
}

export function useLanguage(): Language {
  return usePreference('language');
}

export function useLocalizedStrings<Strings>(strings: LocalizedStrings<Strings>): Strings {
  return strings[useLanguage()];
}

/** Reads a text field of a pack record: `<field>En` in English when present, else the Japanese. */
export function localizeField<
  Field extends string,
  PackRecord extends { [Key in Field | `${Field}En`]?: string },
>(record: PackRecord, field: Field, language: Language): PackRecord[Field] {
  const englishText = language === 'en' ? record[`${field}En`] : undefined;
  return (englishText || record[field]) as PackRecord[Field];
}
