import { join } from 'node:path';

import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

import { readOptionalFile } from '../fileSystem';
import type { ProblemCollector } from '../problems';
import type { RawTable } from './tableRow';

/** Returns undefined when `file` does not exist. */
export async function readCsvTable(
  contentDirectory: string,
  file: string,
  problems: ProblemCollector,
): Promise<RawTable | undefined> {
  const bytes = await readOptionalFile(join(contentDirectory, file));
  if (!bytes) return undefined;
  const { data, errors } = Papa.parse<string[]>(
    Encoding.convert(bytes, { to: 'UNICODE', type: 'string' }),
  );
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    problems.addError(
      { file, row: (quoteError.row ?? 0) + 1 },
      'a closing quotation mark at the end of the quoted cell',
    );
  }
  return { file, rows: data };
}
