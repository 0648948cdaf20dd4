/** CSV output that Excel and other spreadsheets open as text, for the app and the server. */
import Papa from 'papaparse';

/** Starts a CSV file. Without it, Japanese Excel decodes UTF-8 as Shift_JIS. */
export const CSV_BYTE_ORDER_MARK = '\uFEFF';

const ROW_TERMINATOR = '\r\n';

/**
 * Matches text that a spreadsheet may evaluate. Papa's default pattern misses multi-line cells,
 * full-width operators and operators after leading whitespace.
 */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** `null` is an empty cell. */
export type CsvCell = string | number | null;

/**
 * Formats `rows` with CRLF after each, so that results can be concatenated.
 * A string that could run as a formula is prefixed with an apostrophe.
 */
export function formatCsvRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  const text = Papa.unparse(rows, { newline: ROW_TERMINATOR, escapeFormulae: FORMULA_PATTERN });
  return text + ROW_TERMINATOR;
}
