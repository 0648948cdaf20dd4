/** Substring search over many rows. One scan of their joined text avoids a call for each row. */

export interface TextColumn {
  rows: readonly string[];
  text: string;
  rowEndOffsets: number[];
  /** For each block of `text`, the index of the row in which the block starts. */
  blockRowIndexes: number[];
}

/** A block is 128 code units. */
const BLOCK_SHIFT = 7;

/** Each row must end with a character that no searched substring contains. */
export function buildTextColumn(rows: readonly string[]): TextColumn {
  const blockRowIndexes: number[] = [];
  let blockCount = 0;
  let endOffset = 0;
  const rowEndOffsets = rows.map((row, rowIndex) => {
    endOffset += row.length;
    while (blockCount << BLOCK_SHIFT < endOffset) blockRowIndexes[blockCount++] = rowIndex;
    return endOffset;
  });
  return { rows, text: rows.join(''), rowEndOffsets, blockRowIndexes };
}

/** Lists the indexes of the rows that contain `substring`, in ascending order. */
export function findRowIndexes(
  { text, rowEndOffsets, blockRowIndexes }: TextColumn,
  substring: string,
): number[] {
  const rowIndexes: number[] = [];
  let offset = text.indexOf(substring);
  while (offset !== -1) {
    let rowIndex = blockRowIndexes[offset >> BLOCK_SHIFT];
    while (rowEndOffsets[rowIndex] <= offset) rowIndex++;
    rowIndexes.push(rowIndex);
    offset = text.indexOf(substring, rowEndOffsets[rowIndex]);
  }
  return rowIndexes;
}

/** The union of two ascending lists of row indexes. */
export function mergeRowIndexes(first: number[], second: number[]): number[] {
  const merged: number[] = [];
  let position = 0;
  for (const rowIndex of second) {
    while (first[position] < rowIndex) merged.push(first[position++]);
    if (first[position] !== rowIndex) merged.push(rowIndex);
  }
  return merged.concat(first.slice(position));
}
