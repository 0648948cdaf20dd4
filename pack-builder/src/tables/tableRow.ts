import type { ProblemLocation } from '../problems';
import type { CellType } from './cellTypes';
import type { TABLE_COLUMNS, TableName } from './tableColumns';

/** A table as its file stores it, with the header and any empty rows. */
export interface RawTable {
  file: string;
  rows: string[][];
}

export interface TableRow<Values = unknown> {
  file: string;
  rowNumber: number;
  /** The text of each cell, by column name. */
  cells: Record<string, string>;
  values: Values;
  /** The columns whose entry in `values` is a placeholder. */
  invalidColumns: string[];
}

type RowValues<Columns> = {
  [Column in keyof Columns]: Columns[Column] extends CellType<infer Value> ? Value : never;
};

export type ContentTables = {
  [Name in TableName]: TableRow<RowValues<(typeof TABLE_COLUMNS)[Name]>>[];
};

export function locateCell(row: TableRow, column: string): ProblemLocation {
  return { file: row.file, row: row.rowNumber, column, value: row.cells[column] };
}
