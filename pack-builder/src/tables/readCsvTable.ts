import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

import type { ProblemCollector } from '../problems';
import { findHeader, MAX_HEADER_ROW_COUNT } from './findHeader';
import { cleanCellText } from './normalizeText';
import type { RawTable } from './tableRow';

const DELIMITERS = [',', ';', '\t'];
const UNPRINTABLE_PATTERN = /[^\P{Cc}\t\n]|\uFFFD/u;

/** Decides by the header, because list cells and prose contain the other delimiters. */
function selectDelimiter(text: string, columnNames: string[]): string {
  const matchCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_COUNT });
    return findHeader(data, columnNames).matchCount;
  });
  return DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))];
}

export async function readCsvTable(
  contentDirectory: string,
  file: string,
  columnNames: string[],
  problems: ProblemCollector,
): Promise<RawTable> {
  const bytes = await readFile(join(contentDirectory, file));
  const text = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' }).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text, columnNames),
    transform: cleanCellText,
  });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    problems.addError(
      { file, row: (quoteError.row ?? 0) + 1 },
      'a closing quotation mark at the end of the quoted cell',
    );
  }
  const isUnprintable = (cell: string): boolean => UNPRINTABLE_PATTERN.test(cell);
  const rowIndex = data.findIndex((cells) => cells.some(isUnprintable));
  if (rowIndex >= 0) {
    problems.addError(
      { file, row: rowIndex + 1, value: data[rowIndex].find(isUnprintable) },
      'UTF-8 or Shift_JIS text with no control character anywhere in the file',
    );
  }
  return { source: { file }, rows: data };
}
