import type { ProblemCollector } from '../problems';
import { parseTable } from './parseTable';
import { readCsvTable } from './readCsvTable';
import { OPTIONAL_TABLE_NAMES, TABLE_COLUMNS, TABLE_NAMES } from './tableColumns';
import type { TableName } from './tableColumns';
import type { ContentTables, TableRow } from './tableRow';

async function readTable(
  contentDirectory: string,
  name: TableName,
  problems: ProblemCollector,
): Promise<TableRow[] | undefined> {
  const file = `${name}.csv`;
  const rawTable = await readCsvTable(contentDirectory, file, problems);
  if (!rawTable) {
    if (OPTIONAL_TABLE_NAMES.includes(name)) return [];
    problems.addError({ file }, 'this table in the content directory');
    return undefined;
  }
  const rows = parseTable(rawTable, TABLE_COLUMNS[name], problems);
  if (name === 'park' && rows && rows.length !== 1) {
    problems.addError({ file }, `exactly 1 row below the header, not ${rows.length}`);
    return undefined;
  }
  return rows;
}

/**
 * Returns undefined when a required table or column is missing, since every reference to it would
 * be reported as unknown.
 */
export async function readTables(
  contentDirectory: string,
  problems: ProblemCollector,
): Promise<ContentTables | undefined> {
  const entries = await Promise.all(
    TABLE_NAMES.map(
      async (name) => [name, await readTable(contentDirectory, name, problems)] as const,
    ),
  );
  return entries.every(([, rows]) => rows)
    ? (Object.fromEntries(entries) as ContentTables)
    : undefined;
}
