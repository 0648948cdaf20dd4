/** Validation that spans rows and tables. */
import { findReferenceProblems } from '@yamabiko/schema';
import type { PackContent } from '@yamabiko/schema';

import type { ProblemCollector } from '../problems';
import { locateCell } from './tableRow';
import type { ContentTables } from './tableRow';

/** The other columns of its row that a field's rule reads. */
const COLUMN_DEPENDENCIES: Partial<Record<string, string[]>> = {
  minor: ['uuid', 'major'],
  targetId: ['targetType'],
  options: ['type'],
  initialValue: ['type'],
};

/** Each document of `content` has one record for each row of its table, in the same order. */
export function validateRecords(
  tables: ContentTables,
  content: PackContent,
  problems: ProblemCollector,
): void {
  for (const problem of findReferenceProblems(content)) {
    const { field, value, expectation } = problem;
    const row = tables[problem.documentName][problem.recordIndex];
    const columns = [field, ...(COLUMN_DEPENDENCIES[field] ?? [])];
    if (!columns.some((column) => row.invalidColumns.includes(column))) {
      problems.addError({ ...locateCell(row, field), value }, expectation);
    }
  }

  // The pack stores this reference in reverse, as each species' `photoIds`.
  const speciesIds = new Set(content.species.map(({ id }) => id));
  for (const row of tables.photos) {
    if (row.values.speciesId && !speciesIds.has(row.values.speciesId)) {
      problems.addError(locateCell(row, 'speciesId'), 'an id from species');
    }
  }
}
