import type { ProblemCollector } from '../problems';
import { type ContentTables, locateCell } from '../tables';

/** Warns of a bird without a call. */
export function checkCalls({ calls, species }: ContentTables, problems: ProblemCollector): void {
  const speciesIdsWithCalls = new Set(calls.map(({ values }) => values.speciesId));
  for (const row of species) {
    const isBird = row.values.kind === 'bird' && !row.invalidColumns.includes('kind');
    if (isBird && row.values.id && !speciesIdsWithCalls.has(row.values.id)) {
      problems.addWarning(locateCell(row, 'id'), 'a row in calls for this bird');
    }
  }
}
