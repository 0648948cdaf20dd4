import type { TextColumn } from './textColumn';

/** Lower is better. */
export const MATCH_RANKS = {
  exactName: 0,
  exactWord: 1,
  namePrefix: 2,
  wordPrefix: 3,
  substring: 4,
} as const;

/** Above this fraction of the rows, one scan of the column is faster than a scan of each row. */
const COLUMN_SCAN_FRACTION = 0.15;

/** Lowers `ranks` for at least the rows in `rowIndexes`, by where `phrase` occurs in their names. */
export function rankRows(
  column: TextColumn,
  phrase: string,
  rowIndexes: readonly number[],
  ranks: Uint8Array,
): void {
  const { exactName, exactWord, namePrefix, wordPrefix } = MATCH_RANKS;
  const { rows, rowEndOffsets, rowIndexesByOffset } = column;
  const wordStart = ` ${phrase}`;

  function rankText(text: string, columnOffset: number): void {
    let start = text.indexOf(wordStart);
    while (start !== -1) {
      const end = start + wordStart.length;
      const isNameStart = text[start - 1] === '\n';
      let rank: number = isNameStart ? namePrefix : wordPrefix;
      if (text[end] === ' ') rank = isNameStart && text[end + 1] === '\n' ? exactName : exactWord;
      const rowIndex = rowIndexesByOffset[columnOffset + start];
      if (rank < ranks[rowIndex]) ranks[rowIndex] = rank;
      start = text.indexOf(wordStart, start + 1);
    }
  }

  if (rowIndexes.length > rows.length * COLUMN_SCAN_FRACTION) return rankText(column.text, 0);
  for (const rowIndex of rowIndexes) {
    rankText(rows[rowIndex], rowEndOffsets[rowIndex] - rows[rowIndex].length);
  }
}
