/** Compiles the text of the search field to tests on a species' search keys. */
import {
  foldPartialRomaji,
  normalizeSearchText,
  romanizeKana,
  type SearchKeys,
} from '@yamabiko/schema';

type KeyPredicate = (keys: SearchKeys) => boolean;

export interface SearchQuery {
  /** A species matches if its keys pass every predicate. */
  predicates: KeyPredicate[];
  /** Returns a value of `MATCH_RANKS`. */
  rankMatch(keys: SearchKeys): number;
}

export const MATCH_RANKS = {
  exactName: 0,
  exactWord: 1,
  namePrefix: 2,
  wordPrefix: 3,
  substring: 4,
} as const;

const ROMAJI_PATTERN = /^[a-z ]+$/;
const KANA_PATTERN = /^[ぁ-ゖー]+$/;
/** Japanese text followed by letters that the input method has not converted yet. */
const HALF_CONVERTED_PATTERN = /^(.*[\u3041-\u9fff])[a-z]+$/;

function removeUnconvertedLetters(text: string): string {
  return text.replace(HALF_CONVERTED_PATTERN, '$1');
}

function compileRomajiPredicate(romaji: string): KeyPredicate {
  const spellings = foldPartialRomaji(romaji);
  return (keys) => {
    for (let index = 0; index < spellings.length; index++) {
      if (keys.romaji.includes(spellings[index])) return true;
    }
    return false;
  };
}

function compileTerm(term: string): KeyPredicate[] {
  if (ROMAJI_PATTERN.test(term)) {
    const matchesRomaji = compileRomajiPredicate(term);
    return [(keys) => keys.text.includes(term) || matchesRomaji(keys)];
  }
  const convertedText = removeUnconvertedLetters(term);
  const matchesText: KeyPredicate = (keys) => keys.text.includes(convertedText);
  return convertedText !== term && KANA_PATTERN.test(convertedText)
    ? [matchesText, compileRomajiPredicate(romanizeKana(term))]
    : [matchesText];
}

function compileRanking(phrase: string): (key: string) => number {
  const wordPrefix = ` ${phrase}`;
  const exactWord = ` ${phrase} `;
  const namePrefix = `\n ${phrase}`;
  const exactName = `\n ${phrase} \n`;
  return (key) => {
    if (!key.includes(wordPrefix)) return MATCH_RANKS.substring;
    if (key.includes(exactWord)) {
      return key.includes(exactName) ? MATCH_RANKS.exactName : MATCH_RANKS.exactWord;
    }
    return key.includes(namePrefix) ? MATCH_RANKS.namePrefix : MATCH_RANKS.wordPrefix;
  };
}

/** Returns null when `text` has nothing to search for. */
export function compileSearchQuery(text: string): SearchQuery | null {
  const phrase = normalizeSearchText(text);
  if (phrase === '') return null;
  const predicates = [...new Set(phrase.split(' '))].flatMap(compileTerm);
  const rankText = compileRanking(removeUnconvertedLetters(phrase));
  if (!ROMAJI_PATTERN.test(phrase)) return { predicates, rankMatch: (keys) => rankText(keys.text) };
  const rankRomaji = compileRanking(foldPartialRomaji(phrase)[0]);
  return {
    predicates,
    rankMatch: (keys) => Math.min(rankText(keys.text), rankRomaji(keys.romaji)),
  };
}
