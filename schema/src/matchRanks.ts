/** How well a phrase matches a search key. `searchKeys.ts` describes the layout of a key. */
import { foldPartialRomaji } from './romaji';

/** Higher is better. Packs store these numbers in `letterRanks`. */
export const MATCH_RANKS = {
  none: 0,
  substring: 1,
  wordPrefix: 2,
  namePrefix: 3,
  exactWord: 4,
  exactName: 5,
} as const;

export const RANKED_LETTERS = 'abcdefghijklmnopqrstuvwxyz';

const { none, substring, wordPrefix, namePrefix, exactWord, exactName } = MATCH_RANKS;

/** Ranks the occurrence from `start` to `end` in `text`, which is one key or several joined. */
export function rankOccurrence(text: string, start: number, end: number): number {
  if (text[start - 1] !== ' ') return substring;
  const isNameStart = text[start - 2] === '\n';
  if (text[end] !== ' ') return isNameStart ? namePrefix : wordPrefix;
  return isNameStart && text[end + 1] === '\n' ? exactName : exactWord;
}

const LETTER_SPELLINGS = [...RANKED_LETTERS].map(foldPartialRomaji);

/** One digit for each of `RANKED_LETTERS`: the rank that a query of only that letter gets. */
export function buildLetterRanks(asciiKey: string, romajiKey: string): string {
  const ranks: number[] = LETTER_SPELLINGS.map((spellings) =>
    spellings.some((spelling) => romajiKey.includes(spelling)) ? substring : none,
  );
  for (let offset = 0; offset < asciiKey.length; offset++) {
    const letterIndex = RANKED_LETTERS.indexOf(asciiKey[offset]);
    if (letterIndex === -1) continue;
    ranks[letterIndex] = Math.max(ranks[letterIndex], rankOccurrence(asciiKey, offset, offset + 1));
  }
  return ranks.join('');
}
