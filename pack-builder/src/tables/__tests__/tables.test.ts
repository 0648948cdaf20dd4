import { expect, test } from 'vitest';

import { buildPack } from '../..';
import {
  collectProblemMessages,
  CONTENT_FILES,
  createBuildOptions,
  replaceInFile,
} from '../../__tests__/contentFixture';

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
  ['species.csv', 'id,kind', 'code,kind', 'row 1: expected exactly one column named id'],
  [
    'species.csv',
    'イネ科',
    '#N/A',
    'row 3, column family: expected text (the formula in this cell has an error)',
  ],
  [
    'areas.csv',
    ',30',
    ',"1,000"',
    'row 2, column durationMin: expected minutes as a positive integer (the comma is ambiguous; write 1000 or 1)',
  ],
  [
    'survey.csv',
    'score,',
    'purpose,',
    'row 3, column id: expected a unique id, received "purpose"',
  ],
  [
    'survey.csv',
    '写真,登山、散策',
    '写真,登山',
    'row 2, column initialValue: expected a subset of the options',
  ],
  [
    'park.csv',
    'Kodama',
    '\x1b[1mKodama',
    'row 2: expected UTF-8 or Shift_JIS text with no control character',
  ],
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

test('a missing table and a missing column hide no other problem and cause none', async () => {
  const options = await createBuildOptions({
    'photos.csv': undefined,
    ...replaceInFile('species.csv', 'family', 'group'),
    ...replaceInFile('points.csv', 'thicket,pond', 'thicket,lake'),
    'routes/pond.geojson': '{"type":"Point","coordinates":[138.3,36.1]}',
    'beacons.csv':
      CONTENT_FILES['beacons.csv'] +
      CONTENT_FILES['beacons.csv'].split('\n')[1].toLowerCase().replace('pond-1', 'pond-2'),
    'survey.csv':
      'id,type,label,options,optionsEn,required\nvisit,single,回数,初めて|2回目,First,\n',
  });
  expect(await collectProblemMessages(options)).toEqual(
    [
      /areas.csv, row 2, column routeFilePath: .*waypoints/,
      /beacons.csv, row 3, column minor: expected a unique combination/,
      /photos.csv: expected this file/,
      /points.csv, row 2, column areaId: expected an id from areas, received "lake"/,
      /species.csv, row 1: expected exactly one column named family/,
      /survey.csv, row 2, column optionsEn: expected as many entries as options/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test('an empty file is an error, also for an optional table', async () => {
  expect(await collectProblemMessages(await createBuildOptions({ 'beacons.csv': '' }))).toEqual([
    expect.stringContaining('beacons.csv: expected a header row with the columns id, uuid'),
  ]);
});
