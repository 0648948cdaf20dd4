/** Matches grouped by rank. Each group is in list order, so joining them needs no sort. */
import { MATCH_RANKS } from '@yamabiko/schema';

/** Indexed by the values of `MATCH_RANKS`. */
export type RankGroups<Item> = Item[][];

const RANKS = Object.values(MATCH_RANKS);

/** `flat` copies one element at a time, and is several times slower. */
function concatLists<Item>(lists: Item[][]): Item[] {
  return ([] as Item[]).concat(...lists);
}

export function createRankGroups<Item>(): RankGroups<Item> {
  return RANKS.map(() => []);
}

/** Lists the matches, best rank first. */
export function joinRankGroups<Item>(groups: RankGroups<Item>): Item[] {
  return concatLists(groups.slice(MATCH_RANKS.substring).reverse());
}

/** Lists the matches of several scans, best rank first, each once. */
export function mergeRankGroups<Item>(
  scanResults: RankGroups<Item>[],
  compareListOrder: (left: Item, right: Item) => number,
): Item[] {
  const results = scanResults.filter((groups) => groups.some(({ length }) => length > 0));
  if (results.length <= 1) return joinRankGroups(results[0] ?? []);
  const mergedGroups = RANKS.map((rank) =>
    concatLists(results.map((groups) => groups[rank])).sort(compareListOrder),
  );
  return [...new Set(joinRankGroups(mergedGroups))];
}
