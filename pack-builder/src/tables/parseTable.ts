import type { ProblemCollector } from '../problems';
import { INVALID_CELL } from './cellTypes';
import type { CellType } from './cellTypes';
import { locateCell } from './tableRow';
import type { RawTable, TableRow } from './tableRow';

type Columns = Record<string, CellType<unknown>>;

function validateHeader(
  file: string,
  header: string[],
  columns: Columns,
  problems: ProblemCollector,
): boolean {
  const invalidColumns = Object.keys(columns).filter((column) => {
    const occurrenceCount = header.filter((name) => name === column).length;
    return occurrenceCount > 1 || (occurrenceCount === 0 && !columns[column].isColumnOptional);
  });
  for (const column of invalidColumns) {
    problems.addError({ file, row: 1 }, `exactly one column named ${column}`);
  }
  return invalidColumns.length === 0;
}

function parseRow(
  source: Pick<TableRow, 'file' | 'rowNumber' | 'cells'>,
  columns: Columns,
  problems: ProblemCollector,
): TableRow {
  const row: TableRow<Record<string, unknown>> = { ...source, values: {}, invalidColumns: [] };
  for (const [column, cellType] of Object.entries(columns)) {
    const value = cellType.parse(row.cells[column] ?? '');
    row.values[column] = value === INVALID_CELL ? cellType.placeholder : value;
    if (value === INVALID_CELL) {
      row.invalidColumns.push(column);
      problems.addError(locateCell(row, column), cellType.expectation);
    }
  }
  return row;
}

/** Reports every invalid cell. Returns undefined when the header is invalid. */
export function parseTable(
  { file, rows }: RawTable,
  columns: Columns,
  problems: ProblemCollector,
): TableRow[] | undefined {
  const [header = [], ...dataRows] = rows.map((texts) => texts.map((text) => text.trim()));
  if (!validateHeader(file, header, columns, problems)) return undefined;

  return dataRows.flatMap((texts, index) => {
    if (!texts.some(Boolean)) return [];
    const rowNumber = index + 2;
    const extraText = texts.slice(header.length).find(Boolean);
    if (extraText) {
      problems.addError(
        { file, row: rowNumber, value: extraText },
        `no cell after the header's ${header.length} columns (quote text that has a comma)`,
      );
    }
    const cells = Object.fromEntries(
      header.map((name, columnIndex) => [name, texts[columnIndex] ?? '']),
    );
    return parseRow({ file, rowNumber, cells }, columns, problems);
  });
}
