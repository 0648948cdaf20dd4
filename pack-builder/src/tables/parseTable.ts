import type { ProblemCollector } from '../problems';
import { type CellType, DATE_CONVERSION_HINT, INVALID_CELL } from './cellTypes';
import { findHeader } from './findHeader';
import { locateCell, type RawCell, type RawTable, type TableRow } from './tableRow';

type Columns = Record<string, CellType<unknown>>;

const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|SPILL|CALC|ERROR|DIV\/0)!)$/;

/** Names a change by the spreadsheet program that makes a cell invalid in any column. */
function findSpreadsheetHint(rawCell: RawCell): string | undefined {
  if (rawCell instanceof Date) return DATE_CONVERSION_HINT;
  return FORMULA_ERROR_PATTERN.test(rawCell) ? 'the formula in this cell has an error' : undefined;
}

function formatRawCell(rawCell: RawCell): string {
  return rawCell instanceof Date ? rawCell.toISOString().replace('T00:00:00.000Z', '') : rawCell;
}

/** `rawCells` has no key for a column that the header lacks. That is reported once, at the header. */
function parseRow(
  location: Pick<TableRow, 'source' | 'rowNumber'>,
  rawCells: Map<string, RawCell>,
  columns: Columns,
  problems: ProblemCollector,
): TableRow {
  const cells = Object.fromEntries(
    [...rawCells].map(([column, rawCell]) => [column, formatRawCell(rawCell)]),
  );
  const row: TableRow<Record<string, unknown>> = {
    ...location,
    cells,
    values: {},
    invalidColumns: [],
  };
  for (const [column, cellType] of Object.entries(columns)) {
    const text = cells[column] ?? '';
    const spreadsheetHint = findSpreadsheetHint(rawCells.get(column) ?? '');
    const value = spreadsheetHint ? INVALID_CELL : cellType.parse(text);
    row.values[column] = value === INVALID_CELL ? cellType.placeholder : value;
    if (value !== INVALID_CELL) continue;
    row.invalidColumns.push(column);
    if (!rawCells.has(column)) continue;
    const hint = spreadsheetHint ?? cellType.findHint?.(text, cells);
    problems.addError(locateCell(row, column), cellType.expectation + (hint ? ` (${hint})` : ''));
  }
  return row;
}

/** Reports every invalid column and cell. Returns undefined when the table has no header. */
export function parseTable(
  { source, rows }: RawTable,
  columns: Columns,
  problems: ProblemCollector,
): TableRow[] | undefined {
  const { rowIndex: headerIndex, columnNames, matchCount } = findHeader(rows, Object.keys(columns));
  const requiredNames = Object.keys(columns).filter((name) => !columns[name].isColumnOptional);
  if (matchCount === 0) {
    problems.addError(source, `a header row with the columns ${requiredNames.join(', ')}`);
    return undefined;
  }
  for (const name of Object.keys(columns)) {
    const occurrenceCount = columnNames.filter((columnName) => columnName === name).length;
    if (occurrenceCount > 1 || (occurrenceCount === 0 && requiredNames.includes(name))) {
      problems.addError(
        { ...source, row: headerIndex + 1 },
        `exactly one column named ${name}, not ${occurrenceCount}`,
      );
    }
  }

  return rows.flatMap((rawCells, rowIndex) => {
    const isRepeatedHeader = rows[headerIndex].every((cell, index) => cell === rawCells[index]);
    if (rowIndex < headerIndex || isRepeatedHeader) return [];
    const rowNumber = rowIndex + 1;
    const extraCell = rawCells.slice(columnNames.length).find(Boolean);
    if (extraCell) {
      problems.addError(
        { ...source, row: rowNumber, value: formatRawCell(extraCell) },
        `no cell after the header's ${columnNames.length} columns (quote text that has a comma)`,
      );
    }
    const cellsByColumn = new Map(
      columnNames.flatMap((name) =>
        name ? [[name, rawCells[columnNames.indexOf(name)] ?? ''] as const] : [],
      ),
    );
    // A row is empty despite a row number or a memo, or a lookup that is filled down past the data.
    if ([...cellsByColumn.values()].every((cell) => cell === '' || cell === '#N/A')) return [];
    return parseRow({ source, rowNumber }, cellsByColumn, columns, problems);
  });
}
