export interface LocaleProvider {
  /** The ISO 639 code of the device's first language, such as `ja`. */
  getLanguageCode(): string | null;
}
