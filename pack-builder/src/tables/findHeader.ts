import { normalizeName } from './normalizeText';
import type { RawCell } from './tableRow';

interface TableHeader {
  rowIndex: number;
  /** By column index. An unknown column is undefined. */
  columnNames: (string | undefined)[];
  /** The count of distinct known columns; 0 when no row is a header. */
  matchCount: number;
}

export const MAX_HEADER_ROW_COUNT = 30;

/** Finds the first of the rows that name the most columns, so that a title may precede it. */
export function findHeader(rows: RawCell[][], knownNames: string[]): TableHeader {
  const namesByKey = new Map(knownNames.map((name) => [normalizeName(name), name]));
  let header: TableHeader = { rowIndex: 0, columnNames: [], matchCount: 0 };
  for (const [rowIndex, cells] of rows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const columnNames = cells.map((cell) => namesByKey.get(normalizeName(String(cell))));
    const matchCount = new Set(columnNames.filter(Boolean)).size;
    if (matchCount > header.matchCount) header = { rowIndex, columnNames, matchCount };
  }
  return header;
}
