/** Warns of Japanese text that visitors who chose English would see. */
import type { ProblemCollector } from '../problems';
import {
  type ContentTables,
  locateCell,
  TABLE_COLUMNS,
  TABLE_NAMES,
  type TableRow,
} from '../tables';

const JAPANESE_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const ENGLISH_SUFFIX = 'En';

/** A column with no English at all gets one warning instead of one for each row. */
function checkColumn(rows: TableRow[], englishColumn: string, problems: ProblemCollector): void {
  const column = englishColumn.slice(0, -ENGLISH_SUFFIX.length);
  const untranslatedRows = rows.filter(
    ({ cells }) =>
      !cells[englishColumn] && JAPANESE_PATTERN.test(cells[column] ?? cells[`${column}Ja`] ?? ''),
  );
  if (untranslatedRows.length > 1 && !rows.some(({ cells }) => cells[englishColumn])) {
    problems.addWarning(
      { ...rows[0].source, column: englishColumn },
      `English text, which all ${untranslatedRows.length} rows with Japanese text lack`,
    );
    return;
  }
  for (const row of untranslatedRows)
    problems.addWarning(locateCell(row, englishColumn), 'English text');
}

export function checkTranslations(tables: ContentTables, problems: ProblemCollector): void {
  for (const name of TABLE_NAMES) {
    for (const column of Object.keys(TABLE_COLUMNS[name])) {
      if (column.endsWith(ENGLISH_SUFFIX)) checkColumn(tables[name], column, problems);
    }
  }

  const seenHabitats = new Set(tables.habitats.map(({ values }) => values.name));
  for (const row of tables.species) {
    for (const value of row.values.habitats) {
      if (!seenHabitats.has(value) && JAPANESE_PATTERN.test(value))
        problems.addWarning(
          { ...locateCell(row, 'habitats'), value },
          'a name with English text in habitats',
        );
      seenHabitats.add(value);
    }
  }
}
