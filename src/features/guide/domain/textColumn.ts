/** Ranked substring search over many rows. One scan of their joined text avoids a call for each. */
import { MATCH_RANKS, rankOccurrence } from '@yamabiko/schema';

import { createRankGroups, type RankGroups } from './rankGroups';
import { selectScanPattern } from './scanPattern';

/** A block has 64 characters, which is about one row. */
const BLOCK_SHIFT = 6;

export interface TextColumn {
  text: string;
  rowEndOffsets: number[];
  /** For each block of `text`, the index of the row in which it starts. */
  rowIndexesByBlock: Uint32Array;
}

/** Each row is a search key, so it ends with a line feed, which no query contains. */
export function buildTextColumn(rows: readonly string[]): TextColumn {
  const text = rows.join('');
  const rowIndexesByBlock = new Uint32Array((text.length >> BLOCK_SHIFT) + 1);
  const rowEndOffsets = new Array<number>(rows.length);
  for (let rowIndex = 0, endOffset = 0, block = 0; rowIndex < rows.length; rowIndex++) {
    endOffset += rows[rowIndex].length;
    rowEndOffsets[rowIndex] = endOffset;
    while (block << BLOCK_SHIFT < endOffset) rowIndexesByBlock[block++] = rowIndex;
  }
  return { text, rowEndOffsets, rowIndexesByBlock };
}

/**
 * Groups the `items` whose rows contain `substring`, each by its best occurrence, or, unless
 * `isRanked`, all at the lowest rank.
 */
export function scanColumn<Item>(
  { text, rowEndOffsets, rowIndexesByBlock }: TextColumn,
  items: readonly Item[],
  { text: substring, isRanked }: { text: string; isRanked: boolean },
): RankGroups<Item> {
  const { pattern, patternOffset } = selectScanPattern(substring);
  const isPartialPattern = pattern !== substring;
  const groups = createRankGroups<Item>();
  const lowestRank = MATCH_RANKS.substring;
  let rowIndex = 0;
  let rowEndOffset = 0;
  let rowRank = 0;
  let offset = -1;
  while ((offset = text.indexOf(pattern, offset + 1)) !== -1) {
    const start = offset - patternOffset;
    if (isPartialPattern && !text.startsWith(substring, start)) continue;
    const rank =
      isRanked && text[start - 1] === ' '
        ? rankOccurrence(text, start, start + substring.length)
        : lowestRank;
    if (offset >= rowEndOffset) {
      rowIndex = rowIndexesByBlock[offset >> BLOCK_SHIFT];
      while ((rowEndOffset = rowEndOffsets[rowIndex]) <= offset) rowIndex++;
    } else if (rank > rowRank) {
      groups[rowRank].pop();
    } else {
      continue;
    }
    groups[rank].push(items[rowIndex]);
    rowRank = rank;
  }
  return groups;
}
