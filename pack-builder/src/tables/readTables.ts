import { readdir } from 'node:fs/promises';

import type { ProblemCollector } from '../problems';
import { normalizeName } from './normalizeText';
import { parseTable } from './parseTable';
import { readCsvTable } from './readCsvTable';
import { readWorkbook } from './readWorkbook';
import { OPTIONAL_TABLE_NAMES, TABLE_COLUMNS, TABLE_NAMES, type TableName } from './tableColumns';
import type { ContentTables, RawTable, TableRow } from './tableRow';

interface TableSet {
  tables: ContentTables;
  /** The tables whose ids are unknown, because the table or its id column has an error. */
  unavailableNames: TableName[];
}

const WORKBOOK_FILE_NAME = 'content.xlsx';

/** `candidates` are the files and sheets that have the table's name. */
function parseCandidates(
  name: TableName,
  candidates: RawTable[],
  problems: ProblemCollector,
): TableRow[] | undefined {
  const [rawTable, duplicateTable] = candidates;
  if (duplicateTable) {
    problems.addError(
      duplicateTable.source,
      `one ${name} table, but ${rawTable.source.file} also has it`,
    );
    return undefined;
  }
  if (!rawTable) {
    if (OPTIONAL_TABLE_NAMES.includes(name)) return [];
    problems.addError(
      { file: `${name}.csv` },
      `this file, or a sheet named ${name} in ${WORKBOOK_FILE_NAME}`,
    );
    return undefined;
  }
  const rows = parseTable(rawTable, TABLE_COLUMNS[name], problems);
  if (name === 'park' && rows && rows.length !== 1) {
    problems.addError(rawTable.source, `exactly 1 row below the header, not ${rows.length}`);
  }
  return rows;
}

/** A table that cannot be read has no rows, so that the same run checks the others. */
export async function readTables(
  contentDirectory: string,
  problems: ProblemCollector,
): Promise<TableSet> {
  const fileNames = await readdir(contentDirectory);
  const findFiles = (name: string): string[] =>
    fileNames.filter((fileName) => fileName.toLowerCase() === name);
  const workbooks = await Promise.all(
    findFiles(WORKBOOK_FILE_NAME).map((file) => readWorkbook(contentDirectory, file)),
  );

  const tables: Partial<Record<TableName, TableRow[]>> = {};
  const unavailableNames: TableName[] = [];
  for (const name of TABLE_NAMES) {
    const csvTables = await Promise.all(
      findFiles(`${name}.csv`).map((file) =>
        readCsvTable(contentDirectory, file, Object.keys(TABLE_COLUMNS[name]), problems),
      ),
    );
    const sheets = workbooks
      .flat()
      .filter(({ source }) => normalizeName(source.sheet ?? '') === name);
    const rows = parseCandidates(name, [...csvTables, ...sheets], problems);
    tables[name] = rows ?? [];
    const lacksIdColumn =
      'id' in TABLE_COLUMNS[name] && rows?.some(({ cells }) => !('id' in cells));
    if (!rows || lacksIdColumn) unavailableNames.push(name);
  }
  return { tables: tables as ContentTables, unavailableNames };
}
