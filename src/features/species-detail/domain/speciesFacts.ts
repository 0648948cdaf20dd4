/** The text that Species Detail derives from pack records. */
import type { Photo, Species } from '@yamabiko/schema';

import { getRomanizedName, getSpeciesName } from '@/features/content-pack';
import { formatMonth, type Language, localizeField } from '@/i18n';

import { SPECIES_DETAIL_STRINGS } from '../strings';

export const MONTHS: readonly number[] = Array.from({ length: 12 }, (_, index) => index + 1);

const CM_PER_METER = 100;

const getNextMonth = (month: number): number => (month % MONTHS.length) + 1;

/** Names each run of consecutive months. A run continues from December into January. */
export function formatSeason(seasonMonths: readonly number[], language: Language): string {
  const strings = SPECIES_DETAIL_STRINGS[language];
  const months = MONTHS.filter((month) => seasonMonths.includes(month));
  if (months.length === MONTHS.length) return strings.allYear;
  return months
    .filter((month) => !months.map(getNextMonth).includes(month))
    .map((firstMonth) => {
      let lastMonth = firstMonth;
      while (months.includes(getNextMonth(lastMonth))) lastMonth = getNextMonth(lastMonth);
      const firstName = formatMonth(firstMonth, language, 'long');
      if (lastMonth === firstMonth) return firstName;
      return strings.formatMonthRange(firstName, formatMonth(lastMonth, language, 'long'));
    })
    .join(strings.listSeparator);
}

/** Field guides give a bird's length in centimetres, and a tall plant's height in metres. */
export function formatSize({ kind, sizeCm }: Pick<Species, 'kind' | 'sizeCm'>): string {
  if (!sizeCm) return '';
  return kind === 'plant' && sizeCm >= CM_PER_METER
    ? `${Math.round(sizeCm) / CM_PER_METER} m`
    : `${sizeCm} cm`;
}

/** Every common name and reading except the title, without repeats. */
export function listOtherNames(species: Species, language: Language): string[] {
  const { nameJa, nameKana, nameEn = '' } = species;
  const names = new Set([nameJa, nameKana, language === 'en' ? getRomanizedName(species) : nameEn]);
  return [...names].filter((name) => name !== '' && name !== getSpeciesName(species, language));
}

export function formatPhotoCaption(photo: Photo, language: Language): string {
  const month = photo.takenMonth && formatMonth(photo.takenMonth, language, 'long');
  return [localizeField(photo, 'credit', language), month].filter(Boolean).join(' · ');
}
