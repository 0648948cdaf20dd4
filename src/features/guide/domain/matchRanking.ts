/** Lower is better. */
export const MATCH_RANKS = {
  exactName: 0,
  exactWord: 1,
  namePrefix: 2,
  wordPrefix: 3,
  substring: 4,
} as const;

/** Returns a value of `MATCH_RANKS` for a row that matches the query. */
export type RowRanking = (rowIndex: number) => number;

/** Ranks each of the search keys in `rows` by where `phrase` occurs in its names. */
export function createRowRanking(rows: readonly string[], phrase: string): RowRanking {
  const { exactName, exactWord, namePrefix, wordPrefix, substring } = MATCH_RANKS;
  const wordStart = ` ${phrase}`;
  return (rowIndex) => {
    const key = rows[rowIndex];
    let bestRank: number = substring;
    for (
      let start = key.indexOf(wordStart);
      start !== -1;
      start = key.indexOf(wordStart, start + 1)
    ) {
      const end = start + wordStart.length;
      const isNameStart = key[start - 1] === '\n';
      let rank: number = isNameStart ? namePrefix : wordPrefix;
      if (key[end] === ' ') rank = isNameStart && key[end + 1] === '\n' ? exactName : exactWord;
      if (rank < bestRank) bestRank = rank;
    }
    return bestRank;
  };
}

export function combineRankings(first: RowRanking, second: RowRanking): RowRanking {
  return (rowIndex) => Math.min(first(rowIndex), second(rowIndex));
}
