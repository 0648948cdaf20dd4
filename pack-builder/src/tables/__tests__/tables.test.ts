import Encoding from 'encoding-japanese';
import { expect, test } from 'vitest';

import { buildPack } from '../..';
import {
  collectProblemMessages,
  CONTENT_FILES,
  createBuildOptions,
  replaceInFile,
} from '../../__tests__/contentFixture';
import { INVALID_CELL, monthsCell } from '../cellTypes';

test.each([
  ['4-6', [4, 5, 6]],
  ['11〜2', [1, 2, 11, 12]],
  ['5-6,10', [5, 6, 10]],
  ['４月～６月', [4, 5, 6]],
  ['13', INVALID_CELL],
  ['4月9日', INVALID_CELL],
  ['', INVALID_CELL],
])('parses the months %j', (text, expected) => {
  expect(monthsCell.parse(text)).toEqual(expected);
});

test.each([
  ['a BOM and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  [
    'Shift_JIS',
    (text) => Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' })),
  ],
])('tables with %s give the same content', async (_name, encodeTable) => {
  const encodedTables = Object.entries(CONTENT_FILES)
    .filter(([path]) => path.endsWith('.csv'))
    .map(([path, text]) => [path, encodeTable(text)]);
  const expected = await buildPack(await createBuildOptions());
  const actual = await buildPack(await createBuildOptions(Object.fromEntries(encodedTables)));
  expect(actual.content).toEqual(expected.content);
});

test('the beacons and messages tables are optional', async () => {
  const { content } = await buildPack(
    await createBuildOptions({ 'beacons.csv': undefined, 'messages.csv': undefined }),
  );
  expect(content.areas[0].hasBeacons).toBe(false);
});

test.each([
  ['species.csv', 'nameKana', 'reading', 'row 1: expected exactly one column named nameKana'],
  ['species.csv', 'memo', 'family', 'row 1: expected exactly one column named family'],
  [
    'species.csv',
    'susuki,plant,ススキ',
    '\nsusuki,plant,',
    'row 4, column nameJa: expected text, received an empty cell',
  ],
  [
    'park.csv',
    'Kodama Highlands',
    'Kodama, Highlands',
    "row 2: expected no cell after the header's 2 columns",
  ],
  ['park.csv', 'Kodama', '"Kodama', 'row 2: expected a closing quotation mark'],
  [
    'areas.csv',
    ',30',
    ',0x1e',
    'row 2, column durationMin: expected minutes as a positive integer',
  ],
  ['messages.csv', 'species', 'bird', 'row 2, column targetType: expected one of poi, species'],
  ['survey.csv', ',3,', ',high,', 'row 3, column initialValue: expected an integer from 1 to 5'],
])(
  '%s with %j changed to %j has one error',
  async (path, searchText, replacementText, expected) => {
    const options = await createBuildOptions(replaceInFile(path, searchText, replacementText));
    expect(await collectProblemMessages(options)).toEqual([
      expect.stringContaining(`${path}, ${expected}`),
    ]);
  },
);
