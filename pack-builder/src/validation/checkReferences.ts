import { findReferenceProblems, type PackContent } from '@yamabiko/schema';

import type { ProblemCollector } from '../problems';
import { type ContentTables, locateCell, type TableName } from '../tables';

/** The other columns of its row that a field's rule reads. */
const COLUMN_DEPENDENCIES: Partial<Record<string, string[]>> = {
  minor: ['uuid', 'major'],
  targetId: ['targetType'],
  options: ['type'],
  initialValue: ['type'],
};

/**
 * Each document of `content` has one record for each row of its table, in the same order. References
 * to `unavailableNames` are not checked, since every one of them would be reported.
 */
export function checkReferences(
  tables: ContentTables,
  content: PackContent,
  unavailableNames: TableName[],
  problems: ProblemCollector,
): void {
  for (const problem of findReferenceProblems(content)) {
    const { field, value, expectation, targetName } = problem;
    if (targetName && unavailableNames.includes(targetName)) continue;
    const row = tables[problem.documentName][problem.recordIndex];
    const columns = [field, ...(COLUMN_DEPENDENCIES[field] ?? [])];
    if (!columns.some((column) => row.invalidColumns.includes(column))) {
      problems.addError({ ...locateCell(row, field), value }, expectation);
    }
  }

  if (unavailableNames.includes('species')) return;
  // The pack stores this reference in reverse, as each species' `photoIds`.
  const speciesIds = new Set(content.species.map(({ id }) => id));
  for (const row of tables.photos) {
    if (row.values.speciesId && !speciesIds.has(row.values.speciesId)) {
      problems.addError(locateCell(row, 'speciesId'), 'an id from species');
    }
  }
}
