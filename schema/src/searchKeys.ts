/** Search fields of a species, which the pack builder precomputes. */
import { toHiragana, toRomaji } from 'wanakana';
import { z } from 'zod';

export const searchFieldsSchema = z.object({
  /** The reading in Hepburn romanization, shown in English when `nameEn` is absent. */
  nameRomaji: z.string().optional(),
  searchKeys: z.object({ text: z.string(), romaji: z.string() }).optional(),
});

export type SearchFields = z.infer<typeof searchFieldsSchema>;

export interface SpeciesNames {
  nameJa: string;
  nameKana: string;
  nameEn?: string;
  scientificName: string;
  family: string;
  familyEn?: string;
}

/** Folds case, width and kana script. */
export function normalizeSearchText(text: string): string {
  const foldedText = text.normalize('NFKC').toLowerCase().trim();
  return toHiragana(foldedText, { passRomaji: true, convertLongVowelMark: false });
}

export function romanizeReading(nameKana: string): string {
  const romaji = toRomaji(nameKana.normalize('NFKC'));
  return romaji.charAt(0).toUpperCase() + romaji.slice(1);
}

export function buildSearchFields(names: SpeciesNames): Required<SearchFields> {
  const { nameJa, nameKana, nameEn, scientificName, family, familyEn } = names;
  const nameRomaji = romanizeReading(nameKana);
  const text = [nameJa, nameKana, nameEn, scientificName, family, familyEn].join('\n');
  return {
    nameRomaji,
    searchKeys: { text: normalizeSearchText(text), romaji: nameRomaji.toLowerCase() },
  };
}
