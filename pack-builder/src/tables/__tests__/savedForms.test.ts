/** Each way of saving the fixture's tables must give the pack that the clean files give. */
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { createWorkbook } from './createWorkbook';
import { BEACON_UUID } from '../../../../dev/pack-server';
import {
  collectProblemMessages,
  computePackHash,
  CONTENT_FILES,
  createBuildOptions,
  replaceInFile,
} from '../../__tests__/contentFixture';

const CSV_PATHS = Object.keys(CONTENT_FILES).filter((path) => path.endsWith('.csv'));
const parseRows = (text) => Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;
const mapTables = (mapText) =>
  Object.fromEntries(CSV_PATHS.map((path) => [path, mapText(CONTENT_FILES[path])]));
const mapRows = (transformRows, options) =>
  mapTables((text) => Papa.unparse(transformRows(parseRows(text)), options));

async function convertToWorkbook(editSheets = () => undefined) {
  const convertCell = (text) =>
    ({ TRUE: true, FALSE: false })[text] ?? (/^[\d.]+$/.test(text) ? Number(text) : text);
  const sheets = Object.fromEntries(
    CSV_PATHS.map((path) => [
      path.replace('.csv', '').toUpperCase(),
      [[], ['一覧'], [], ...parseRows(CONTENT_FILES[path]).map((cells) => cells.map(convertCell))],
    ]),
  );
  editSheets(sheets);
  return {
    ...mapTables(() => undefined),
    'content.xlsx': await createWorkbook({ メモ: [], ...sheets }),
  };
}

test.each([
  [
    'a BOM, quotes and CRLF',
    mapTables((text) => `\uFEFF${Papa.unparse(parseRows(text), { quotes: true })}`),
  ],
  [
    'Shift_JIS',
    mapTables((text) =>
      Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' })),
    ),
  ],
  ['semicolons', mapRows((rows) => rows, { delimiter: ';' })],
  [
    'tabs below a title with commas',
    mapRows((rows) => [['Guide, 2027, draft'], ...rows], { delimiter: '\t' }),
  ],
  [
    'a title and empty rows',
    mapRows((rows) => [['一覧'], ...rows.flatMap((cells) => [['', ' '], cells])]),
  ],
  ['mixed line endings', mapTables((text) => text.replace('\n', '\r\n'))],
  [
    'headers in upper case with spaces',
    mapRows(([header, ...rows]) => [
      header.map((name) => ` ${name.replace(/[A-Z]/g, ' $&').toUpperCase()}`),
      ...rows,
    ]),
  ],
  [
    'reversed columns and numbered spare rows',
    mapRows((rows) => [
      ...rows.map((cells, index) => [index || 'No.', ...cells.toReversed()]),
      [99],
    ]),
  ],
  ['a repeated header', mapRows((rows) => [...rows, rows[0]])],
  ['a file name in upper case', { 'park.csv': undefined, 'Park.CSV': CONTENT_FILES['park.csv'] }],
  [
    'full-width digits and minus signs',
    replaceInFile('beacons.csv', /[\d.-]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) + 0xfee0),
    ),
  ],
  [
    'a UUID without hyphens',
    replaceInFile('beacons.csv', BEACON_UUID.toUpperCase(), BEACON_UUID.replaceAll('-', '')),
  ],
  [
    'Japanese kinds',
    replaceInFile('species.csv', /bird|plant/g, (kind) => (kind === 'bird' ? '鳥' : '植物')),
  ],
  [
    '○ and an empty cell',
    replaceInFile('survey.csv', /TRUE|FALSE/g, (value) => (value === 'TRUE' ? '○' : '')),
  ],
  ['backslashes', mapTables((text) => text.replaceAll('/', '\\'))],
  [
    'a path in another case',
    replaceInFile('photos.csv', 'photos/uguisu.png', '.¥Photos¥UGUISU.PNG'),
  ],
  ...[
    ['NFC', 'NFD'],
    ['NFD', 'NFC'],
  ].map(([cellForm, fileForm]) => [
    `a path in ${cellForm} for a file in ${fileForm}`,
    {
      ...replaceInFile(
        'photos.csv',
        'photos/uguisu.png',
        'がぞう/ウグイス.png'.normalize(cellForm),
      ),
      ['がぞう/ウグイス.png'.normalize(fileForm)]: CONTENT_FILES['photos/uguisu.png'],
    },
  ]),
  ['one workbook', convertToWorkbook()],
  [
    'a lookup filled down past the last row, and a formula error in a memo',
    convertToWorkbook(({ SPECIES }) => {
      SPECIES[4][9] = new Error('#DIV/0!');
      SPECIES.push(['', '', '', '', '', new Error('#N/A')]);
    }),
  ],
])('tables with %s give the same pack', async (_name, fileOverrides) => {
  expect(await computePackHash(await fileOverrides)).toBe(await computePackHash());
});

test('a date and a formula error in a workbook are reported at their sheet and row', async () => {
  const files = await convertToWorkbook(({ SPECIES }) => {
    SPECIES[4][6] = new Date(Date.UTC(2027, 3, 9));
    SPECIES[5][5] = new Error('#REF!');
  });
  expect(await collectProblemMessages(await createBuildOptions(files))).toEqual([
    expect.stringMatching(
      /content.xlsx, sheet SPECIES, row 5, column seasonMonths: .*into a date.*received "2027-04-09"/,
    ),
    expect.stringContaining('sheet SPECIES, row 6, column family: expected text'),
  ]);
});

test.each(['#N/A', '#REF!', '#CALC!'])(
  '%s in an optional column of a workbook is an error',
  async (errorCode) => {
    const files = await convertToWorkbook(({ SPECIES }) => {
      SPECIES[3][9] = 'nameEn';
      SPECIES[4][9] = new Error(errorCode);
    });
    expect(await collectProblemMessages(await createBuildOptions(files))).toContainEqual(
      expect.stringMatching(
        /^error: .*row 5, column nameEn: .*the formula in this cell has an error/,
      ),
    );
  },
);

test('a table that is both a file and a sheet is an error', async () => {
  const files = { ...(await convertToWorkbook()), 'species.csv': CONTENT_FILES['species.csv'] };
  expect(await collectProblemMessages(await createBuildOptions(files))).toEqual([
    'error: content.xlsx, sheet SPECIES: expected one species table, but species.csv also has it',
  ]);
});

test('a file that is not a workbook is an error', async () => {
  expect(
    await collectProblemMessages(await createBuildOptions({ 'content.xlsx': 'text' })),
  ).toEqual([expect.stringContaining('content.xlsx: expected an Excel workbook')]);
});
