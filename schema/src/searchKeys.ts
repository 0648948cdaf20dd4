/** Search and sort keys of a species, which the pack builder precomputes. */
import { z } from 'zod';

import { buildLetterRanks } from './matchRanks';
import { foldRomaji, romanizeKana } from './romaji';

/**
 * A search key holds one value a line. A name is padded with a space at each end, so that a
 * substring test finds an exact or prefix match; a value that is not a name has no space.
 */
const searchKeysSchema = z.object({
  /** The values that contain a character outside ASCII. */
  japanese: z.string(),
  /** The ASCII text of every value, and the lines of `romaji`. */
  ascii: z.string(),
  /** The reading and the family in folded romaji. */
  romaji: z.string(),
  /** The ranks of the queries "a" to "z", which match nearly every species, several times each. */
  letterRanks: z
    .string()
    .regex(/^[0-5]{26}$/)
    .optional(),
  /** The species' index among the pack's species, in each sort order. */
  gojuonIndex: z.uint32(),
  alphabeticalIndex: z.uint32(),
});

export const searchFieldsSchema = z.object({
  /** The reading in Hepburn romanization, shown in English when `nameEn` is absent. */
  nameRomaji: z.string().optional(),
  searchKeys: searchKeysSchema.optional(),
});

export type SearchKeys = z.infer<typeof searchKeysSchema>;
type SearchFields = Required<z.infer<typeof searchFieldsSchema>>;
type TextKeys = Omit<SearchKeys, 'gojuonIndex' | 'alphabeticalIndex'>;

interface SpeciesNames {
  nameJa: string;
  nameKana: string;
  nameEn?: string;
  scientificName: string;
  family: string;
  familyEn?: string;
}

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
const VOWEL_KANA: Record<string, string> = { a: 'あ', i: 'い', u: 'う', e: 'え', o: 'お' };

/** Latin diacritics and apostrophes. */
const IGNORED_PATTERN = /[\u0300-\u036f'‘’]/g;
/** A detached voicing mark (゛ or ゜) decomposes to a space and a combining mark. */
const SPACE_BEFORE_VOICING_PATTERN = / (?=[\u3099\u309a])/g;
const SEPARATOR_PATTERN = /[\s\-‐-―−_.,"“”()×・、。]+/g;

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

/** Folds case, width, diacritics and kana script, and reduces punctuation to single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(/[ァ-ヶ]/g, (katakana) => shiftCharacter(katakana, -KATAKANA_OFFSET))
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(SPACE_BEFORE_VOICING_PATTERN, '')
    .normalize('NFC')
    .trim();
}

export function romanizeReading(nameKana: string): string {
  const romaji = romanizeKana(normalizeSearchText(nameKana));
  return romaji.charAt(0).toUpperCase() + romaji.slice(1);
}

/** As in a dictionary, ー counts as its vowel, and voicing and kana size only break ties. */
function buildGojuonKey(reading: string): string {
  const baseKana = reading
    .normalize('NFD')
    .replace(/[\u3099\u309a ]/g, '')
    .replace(/[ぁぃぅぇぉっゃゅょゎ]/g, (smallKana) => shiftCharacter(smallKana, 1))
    .replace(
      /(.)ー/g,
      (_match, kana: string) => kana + (VOWEL_KANA[romanizeKana(kana).slice(-1)] ?? ''),
    );
  return baseKana === reading ? reading : `${baseKana} ${reading}`;
}

export function hasNonAscii(text: string): boolean {
  return /[^ -~]/.test(text);
}

function extractAscii(text: string): string {
  return text.replace(/[^!-~]+/g, ' ').trim();
}

function joinValues(names: string[], otherValues: string[]): string {
  const nameLines = names.filter(Boolean).map((name) => ` ${name} `);
  const otherLines = otherValues.flatMap((value) => value.split(' ')).filter(Boolean);
  return `\n${[...new Set([...nameLines, ...otherLines])].join('\n')}\n`;
}

/** Folding reads "ou" as a long vowel, but its "u" may start a word, as in "shiroutsugi". */
function listSuffixesInsideLongVowels(romaji: string): string[] {
  return [...romaji.matchAll(/ou/g)].map(({ index }) => romaji.slice(index + 1));
}

function buildTextKeys(species: SpeciesNames, nameRomaji: string): TextKeys {
  const { nameJa, nameKana, nameEn = '', scientificName, family, familyEn = '' } = species;
  const names = [nameKana, nameJa, nameEn, scientificName].map(normalizeSearchText);
  const families = [family, familyEn].map(normalizeSearchText);
  const romaji = nameRomaji.toLowerCase();
  const familyRomaji = (families[0].match(/[ぁ-ゖー]+/g) ?? []).map(romanizeKana);
  const foldedName = foldRomaji(extractAscii(romaji));
  const otherRomaji = [...listSuffixesInsideLongVowels(romaji), ...familyRomaji]
    .map(extractAscii)
    .map(foldRomaji);
  const asciiKey = joinValues(
    [...names.map(extractAscii), foldedName],
    [...families.map(extractAscii), ...otherRomaji],
  );
  const romajiKey = joinValues([foldedName], otherRomaji);
  return {
    japanese: joinValues(names.filter(hasNonAscii), families.filter(hasNonAscii)),
    ascii: asciiKey,
    romaji: romajiKey,
    letterRanks: buildLetterRanks(asciiKey, romajiKey),
  };
}

/** Maps each key to its index in code unit order. Equal keys share an index. */
function computeSortIndexes(sortKeys: string[]): number[] {
  const sortIndexes = new Map([...sortKeys].sort().map((sortKey, index) => [sortKey, index]));
  return sortKeys.map((sortKey) => sortIndexes.get(sortKey) ?? 0);
}

/** The sort indexes are relative to `species`, so pass the whole list in one call. */
export function addSearchFields<Names extends SpeciesNames>(
  species: readonly Names[],
): (Names & SearchFields)[] {
  const romajiNames = species.map(({ nameKana }) => romanizeReading(nameKana));
  const gojuonIndexes = computeSortIndexes(
    species.map(({ nameKana }) => buildGojuonKey(normalizeSearchText(nameKana))),
  );
  const alphabeticalIndexes = computeSortIndexes(
    species.map(({ nameEn }, index) => normalizeSearchText(nameEn || romajiNames[index])),
  );
  return species.map((record, index) => ({
    ...record,
    nameRomaji: romajiNames[index],
    searchKeys: {
      ...buildTextKeys(record, romajiNames[index]),
      gojuonIndex: gojuonIndexes[index],
      alphabeticalIndex: alphabeticalIndexes[index],
    },
  }));
}
