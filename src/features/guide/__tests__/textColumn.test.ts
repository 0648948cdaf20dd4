import fc from 'fast-check';

import { buildTextColumn, findRowIndexes, mergeRowIndexes } from '../domain/textColumn';

const unit = fc.constantFrom('a', 'b', 'c', 'う');
const row = fc.string({ unit, maxLength: 300, size: 'max' }).map((text) => `${text}\n`);
const substring = fc.string({ unit, minLength: 1, maxLength: 5 });

test('merged scans find the same rows as a test of each row', () => {
  const property = fc.property(
    fc.array(row),
    fc.tuple(substring, substring),
    (rows, substrings) => {
      const column = buildTextColumn(rows);
      const rowIndexes = substrings
        .map((text) => findRowIndexes(column, text))
        .reduce(mergeRowIndexes);
      expect(rowIndexes).toEqual(
        [...rows.keys()].filter((index) => substrings.some((text) => rows[index].includes(text))),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});
