import fc from 'fast-check';

import { mergeRankGroups } from '../domain/rankGroups';
import { buildTextColumn, scanColumn } from '../domain/textColumn';

const word = fc.string({
  unit: fc.constantFrom('a', 'z', 'aaz', 'う'),
  minLength: 1,
  maxLength: 3,
});
const phrase = fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(' '));
const line = fc.oneof(
  word,
  phrase.map((name) => ` ${name} `),
);
const searchKey = fc
  .array(line, { maxLength: 25, size: 'max' })
  .map((lines) => `\n${lines.join('\n')}\n`);
const spelling = fc.record({ text: phrase, isRanked: fc.boolean() });

function computeExpectedRank(key: string, { text, isRanked }: { text: string; isRanked: boolean }) {
  const patterns = isRanked
    ? [text, ` ${text}`, `\n ${text}`, ` ${text} `, `\n ${text} \n`]
    : [text];
  return patterns.findLastIndex((pattern) => key.includes(pattern)) + 1;
}

test('merged scans list the rows that a test of each row finds, by rank and then by index', () => {
  const property = fc.property(
    fc.array(searchKey, { maxLength: 20, size: 'max' }),
    fc.array(spelling, { minLength: 1, maxLength: 3 }),
    (keys, spellings) => {
      const column = buildTextColumn(keys);
      const rowIndexes = [...keys.keys()];
      const ranks = keys.map((key) =>
        Math.max(...spellings.map((value) => computeExpectedRank(key, value))),
      );
      const scanResults = spellings.map((value) => scanColumn(column, rowIndexes, value));
      expect(mergeRankGroups(scanResults, (left, right) => left - right)).toEqual(
        rowIndexes
          .filter((index) => ranks[index] > 0)
          .sort((left, right) => ranks[right] - ranks[left]),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
