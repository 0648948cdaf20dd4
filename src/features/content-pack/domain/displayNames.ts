import { type Park, romanizeReading, type Species } from '@yamabiko/schema';

import { type Language, localizeField } from '@/i18n';

type SpeciesNames = Pick<Species, 'nameJa' | 'nameKana' | 'nameEn' | 'nameRomaji'>;

export function getRomanizedName({ nameKana, nameRomaji }: SpeciesNames): string {
  return nameRomaji || romanizeReading(nameKana);
}

/** In English, a species without `nameEn` shows its romanized reading. */
export function getSpeciesName(species: SpeciesNames, language: Language): string {
  return language === 'en'
    ? species.nameEn || getRomanizedName(species) || species.nameJa
    : species.nameJa;
}

export function getHabitatName(park: Park, name: string, language: Language): string {
  return localizeField(
    park.habitats?.find((habitat) => habitat.name === name) ?? { name },
    'name',
    language,
  );
}
