/** Answers a one-letter query from the ranks that the pack stores, without a scan. */
import { RANKED_LETTERS } from '@yamabiko/schema';

import { createRankGroups, type RankGroups } from './rankGroups';

/**
 * `table` is the `letterRanks` of `items`, joined. Returns null when `phrase` is not one letter,
 * or when an item has no `letterRanks`.
 */
export function lookUpLetter<Item>(
  table: string,
  phrase: string,
  items: readonly Item[],
): RankGroups<Item> | null {
  const letterIndex = phrase.length === 1 ? RANKED_LETTERS.indexOf(phrase) : -1;
  const rowLength = RANKED_LETTERS.length;
  if (letterIndex === -1 || table.length !== items.length * rowLength) return null;
  const groups = createRankGroups<Item>();
  items.forEach((item, rowIndex) => groups[+table[rowIndex * rowLength + letterIndex]].push(item));
  return groups;
}
