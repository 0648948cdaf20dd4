import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { formatCsvRows } from '../spreadsheetCsv';

describe('formatCsvRows', () => {
  it('terminates every row with CRLF', () => {
    expect(
      formatCsvRows([
        ['ウグイス', 3],
        [null, -1],
      ]),
    ).toBe('ウグイス,3\r\n,-1\r\n');
  });

  it('returns an empty string for no rows', () => {
    expect(formatCsvRows([])).toBe('');
  });

  it.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    '\t1',
    '\r1',
    '=1\n+1',
    '＝1',
    '＋1',
    '－1',
    '＠A',
    ' =1',
    '\n=1',
  ])('prefixes the formula %j with an apostrophe', (cell) => {
    expect(formatCsvRows([[cell]])).toBe(`"'${cell}"\r\n`);
  });

  it('round-trips commas, quotes and line breaks', () => {
    const unit = fc.constantFrom(',', '"', '\n', '\r\n', ' ', '=', '鶯', '𠮷');
    const cell = fc.string({ unit }).map((text) => `a${text}`);
    const property = fc.property(fc.array(fc.tuple(cell, cell)), (rows) => {
      const options = { delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
      expect(Papa.parse(formatCsvRows(rows), options).data).toEqual(rows);
    });
    fc.assert(property, { seed: 1 });
  });
});
