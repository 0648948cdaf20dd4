const MONTH_COUNT = 12;
const MONTH_PATTERN = '0?(1[0-2]|[1-9])月?';
const MONTH_RANGE_PATTERN = new RegExp(`^${MONTH_PATTERN}(?:\\s*[-~〜]\\s*${MONTH_PATTERN})?$`);

/**
 * Expands NFKC-normalized entries such as `5`, `4月~6月` and `11-3` into sorted, distinct months.
 * Returns undefined when `entries` is empty or an entry is invalid.
 */
export function parseMonths(entries: string[]): number[] | undefined {
  const months = new Set<number>();
  for (const entry of entries) {
    const match = MONTH_RANGE_PATTERN.exec(entry);
    if (!match) return undefined;
    const lastMonth = Number(match[2] ?? match[1]);
    for (let month = Number(match[1]); month !== lastMonth; month = (month % MONTH_COUNT) + 1) {
      months.add(month);
    }
    months.add(lastMonth);
  }
  return months.size > 0 ? [...months].sort((left, right) => left - right) : undefined;
}
