const MONTH_COUNT = 12;
const MONTH_PATTERN = '0?(1[0-2]|[1-9])月?';
const MONTH_RANGE_PATTERN = new RegExp(
  `^${MONTH_PATTERN}(?:\\s*(?:[-~〜ー]|から)\\s*${MONTH_PATTERN})?$`,
);
const WHOLE_YEAR_PATTERN = /^(通年|周年|一年中|all year)$/i;

const MONTH_NAME_PATTERN = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
/** How Excel saves `4-9` once it has read it as a date: 4月9日, 9-Apr, Apr-09, 2027/4/9 or 46486. */
const DATE_PATTERN = new RegExp(
  [
    '\\d月\\d+日',
    `^\\d+[-. ]+${MONTH_NAME_PATTERN}`,
    `^${MONTH_NAME_PATTERN}[- ]\\d+$`,
    '^\\d+/\\d+$',
    '^\\d+[-/.]\\d+[-/.]\\d+',
    '^\\d{5}$',
  ].join('|'),
  'i',
);

export function isDateText(text: string): boolean {
  return DATE_PATTERN.test(text);
}

/**
 * Expands NFKC-normalized entries such as `5`, `4月~6月` and `11-3` into sorted, distinct months.
 * Returns undefined when `entries` is empty or an entry is invalid.
 */
export function parseMonths(entries: string[]): number[] | undefined {
  const months = new Set<number>();
  for (const entry of entries) {
    const match = MONTH_RANGE_PATTERN.exec(entry.replace(WHOLE_YEAR_PATTERN, `1-${MONTH_COUNT}`));
    if (!match) return undefined;
    const lastMonth = Number(match[2] ?? match[1]);
    for (let month = Number(match[1]); month !== lastMonth; month = (month % MONTH_COUNT) + 1) {
      months.add(month);
    }
    months.add(lastMonth);
  }
  return months.size > 0 ? [...months].sort((left, right) => left - right) : undefined;
}
