/** Substring search over many rows. One scan of their joined text avoids a call for each row. */

export interface TextColumn {
  rows: readonly string[];
  text: string;
  rowEndOffsets: number[];
  /** For each offset in `text`, the index of its row. */
  rowIndexesByOffset: Uint16Array | Uint32Array;
}

/** Each row must end with a character that no searched substring contains. */
export function buildTextColumn(rows: readonly string[]): TextColumn {
  const text = rows.join('');
  const rowIndexesByOffset = new (rows.length > 0xffff ? Uint32Array : Uint16Array)(text.length);
  let endOffset = 0;
  const rowEndOffsets = rows.map((row, rowIndex) => {
    const startOffset = endOffset;
    endOffset += row.length;
    rowIndexesByOffset.fill(rowIndex, startOffset, endOffset);
    return endOffset;
  });
  return { rows, text, rowEndOffsets, rowIndexesByOffset };
}

/** Lists the indexes of the rows that contain `substring`, in ascending order. */
export function findRowIndexes(
  { text, rowEndOffsets, rowIndexesByOffset }: TextColumn,
  substring: string,
): number[] {
  const rowIndexes: number[] = [];
  let offset = text.indexOf(substring);
  while (offset !== -1) {
    const rowIndex = rowIndexesByOffset[offset];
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
