/** Translates the text of the search field to substrings of a species' search keys. */
import {
  foldPartialRomaji,
  hasNonAscii,
  isPossibleRomaji,
  normalizeSearchText,
  romanizeKana,
} from '@yamabiko/schema';

export type SearchKeyName = 'japanese' | 'ascii' | 'romaji';

interface KeySubstring {
  keyName: SearchKeyName;
  text: string;
}

interface Spelling extends KeySubstring {
  /** Only a spelling of the whole query can rank a match above the lowest rank. */
  isRanked: boolean;
}

interface SearchQuery {
  /** The whole query, normalized. */
  phrase: string;
  /** A species matches if its keys contain one of these spellings of the query or its first word. */
  spellings: Spelling[];
  /** A match must also contain at least one substring of every condition. */
  conditions: KeySubstring[][];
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
  const romajiSpellings = romajiSubstrings.filter(
    (romaji) => romaji.text !== text && isPossibleRomaji(romaji.text),
  );
  return [getLiteralSubstring(text), ...romajiSpellings];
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
  const terms = [...new Set(phrase.split(' '))];
  const [termSpellings, ...conditions] = terms.flatMap(listTermConditions);
  const phraseSpellings = listSpellings(phrase, listRomajiSubstrings(phrase).slice(0, 1));
  const spellings = phraseSpellings.map(({ keyName, text }) => ({ keyName, text, isRanked: true }));
  for (const { keyName, text } of termSpellings) {
    if (!spellings.some((spelling) => spelling.keyName === keyName && spelling.text === text))
      spellings.push({ keyName, text, isRanked: false });
  }
  return { phrase, spellings, conditions };
}
