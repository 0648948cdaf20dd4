import type { Park, Species } from '@yamabiko/schema';

import { type Language, localizeField } from '@/i18n';

/** In English, a species without `nameEn` shows its romanized reading. */
export function getSpeciesName(
  { nameJa, nameEn, nameRomaji }: Pick<Species, 'nameJa' | 'nameEn' | 'nameRomaji'>,
  language: Language,
): string {
  return language === 'en' ? nameEn || nameRomaji || nameJa : nameJa;
}

export function getHabitatName(park: Park, name: string, language: Language): string {
  return localizeField(
    park.habitats?.find((habitat) => habitat.name === name) ?? { name },
    'name',
    language,
  );
}
