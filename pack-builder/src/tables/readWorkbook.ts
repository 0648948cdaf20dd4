/** The patch of read-excel-file returns a formula error as its code, such as `#REF!`, not as empty. */
import { join } from 'node:path';

import { InvalidContentError } from '../problems';
import { cleanCellText } from './normalizeText';
import type { RawCell, RawTable } from './tableRow';

function convertCell(value: unknown): RawCell {
  if (value instanceof Date) return value;
  // Excel writes a Boolean to CSV in upper case.
  return typeof value === 'boolean'
    ? String(value).toUpperCase()
    : cleanCellText(String(value ?? ''));
}

/** @throws InvalidContentError when `file` is not a workbook, since no table can then be checked. */
export async function readWorkbook(contentDirectory: string, file: string): Promise<RawTable[]> {
  const { default: readXlsxFile } = await import('read-excel-file/node');
  const sheets = await readXlsxFile(join(contentDirectory, file)).catch((error: Error) => {
    const expectation = `an Excel workbook (.xlsx) without a password (${error.message})`;
    throw new InvalidContentError([{ severity: 'error', file, expectation }]);
  });
  return sheets.map(({ sheet, data }) => ({
    source: { file, sheet },
    rows: data.map((values) => values.map(convertCell)),
  }));
}
