/** Translates the text of the search field to substrings of a species' search keys. */
import {
  foldPartialRomaji,
  hasNonAscii,
  normalizeSearchText,
  romanizeKana,
} from '@yamabiko/schema';

export type SearchKeyName = 'japanese' | 'ascii' | 'romaji';

export interface KeySubstring {
  keyName: SearchKeyName;
  text: string;
}

interface SearchQuery {
  /** A species matches if its keys contain at least one substring of every condition. */
  conditions: KeySubstring[][];
  /** Spellings of the whole query, which rank the matches. */
  phrases: KeySubstring[];
}

const ROMAJI_PATTERN = /^[a-z ]+$/;
const KANA_PATTERN = /^[ぁ-ゖー]+$/;
/** A Japanese character followed by letters that the input method has not converted yet. */
const HALF_CONVERTED_PATTERN = /([\u3041-\u9fff])[a-z]+$/;

function getLiteralSubstring(text: string): KeySubstring {
  return {
    keyName: hasNonAscii(text) ? 'japanese' : 'ascii',
    text: text.replace(HALF_CONVERTED_PATTERN, '$1'),
  };
}

function listRomajiSubstrings(romaji: string): KeySubstring[] {
  if (!ROMAJI_PATTERN.test(romaji)) return [];
  return foldPartialRomaji(romaji).map((text) => ({ keyName: 'romaji', text }));
}

/** The `ascii` key includes the romaji, so the literal text needs no second search there. */
function listSpellings(text: string, romajiSubstrings: KeySubstring[]): KeySubstring[] {
  return [getLiteralSubstring(text), ...romajiSubstrings.filter((romaji) => romaji.text !== text)];
}

function listTermConditions(term: string): KeySubstring[][] {
  const spellings = listSpellings(term, listRomajiSubstrings(term));
  const convertedText = spellings[0].text;
  const isHalfConvertedKana = convertedText !== term && KANA_PATTERN.test(convertedText);
  const romaji = isHalfConvertedKana ? listRomajiSubstrings(romanizeKana(term)) : [];
  return romaji.length > 0 ? [spellings, romaji] : [spellings];
}

/** Returns null when `text` has nothing to search for. */
export function parseSearchQuery(text: string): SearchQuery | null {
  const phrase = normalizeSearchText(text);
  if (phrase === '') return null;
  return {
    conditions: [...new Set(phrase.split(' '))].flatMap(listTermConditions),
    phrases: listSpellings(phrase, listRomajiSubstrings(phrase).slice(0, 1)),
  };
}
