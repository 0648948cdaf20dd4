/** What the builder reports about a content directory. */

export interface ProblemLocation {
  /** Relative to the content directory. */
  file: string;
  sheet?: string;
  /** The row number that a spreadsheet shows, counting the header. */
  row?: number;
  column?: string;
  value?: string;
}

export interface ContentProblem extends ProblemLocation {
  /** An error prevents publishing. */
  severity: 'error' | 'warning';
  /** A noun phrase that follows the word "expected". */
  expectation: string;
}

export interface ProblemCollector {
  addError(location: ProblemLocation, expectation: string): void;
  addWarning(location: ProblemLocation, expectation: string): void;
  /** Sorted by file and row. */
  listProblems(): ContentProblem[];
}

export function createProblemCollector(): ProblemCollector {
  const problems: ContentProblem[] = [];
  return {
    addError: (location, expectation) =>
      problems.push({ severity: 'error', ...location, expectation }),
    addWarning: (location, expectation) =>
      problems.push({ severity: 'warning', ...location, expectation }),
    listProblems: () =>
      problems.toSorted(
        (left, right) =>
          left.file.localeCompare(right.file) ||
          (left.sheet ?? '').localeCompare(right.sheet ?? '') ||
          (left.row ?? 0) - (right.row ?? 0),
      ),
  };
}

export function formatProblem({
  severity,
  file,
  sheet,
  row,
  column,
  value,
  expectation,
}: ContentProblem): string {
  const location = [
    file,
    sheet && `sheet ${sheet}`,
    row && `row ${row}`,
    column && `column ${column}`,
  ]
    .filter(Boolean)
    .join(', ');
  const message = `${severity}: ${location}: expected ${expectation}`;
  if (value === undefined) return message;
  return `${message}, received ${value === '' ? 'an empty cell' : JSON.stringify(value)}`;
}

/** The content has at least one error. `problems` includes the warnings. */
export class InvalidContentError extends Error {
  override readonly name = 'InvalidContentError';

  constructor(readonly problems: ContentProblem[]) {
    super(problems.map(formatProblem).join('\n'));
  }
}

/** A photo, recording or route is unusable. It is reported at the cell that names the file. */
export class InvalidFileError extends Error {
  override readonly name = 'InvalidFileError';

  constructor(
    readonly expectation: string,
    options?: ErrorOptions,
  ) {
    super(`expected ${expectation}`, options);
  }
}
