import type { ProblemLocation } from '../problems';
import type { CellType } from './cellTypes';
import type { TABLE_COLUMNS, TableName } from './tableColumns';

export type TableSource = Pick<ProblemLocation, 'file' | 'sheet'>;

/** Only a workbook has date cells. */
export type RawCell = string | Date;

/** A table as its file stores it, with any title, the header and any empty rows. */
export interface RawTable {
  source: TableSource;
  rows: RawCell[][];
}

export interface TableRow<Values = unknown> {
  source: TableSource;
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
  return { ...row.source, row: row.rowNumber, column, value: row.cells[column] ?? '' };
}
