import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import Papa from 'papaparse';
import { describe, expect, it, vi } from 'vitest';

import { createSubmission, createTestDatabase, createTestServer } from './serverFixtures';
import {
  buildPublishedPack,
  buildSurveyItem,
  FIXED_PACK_CONTENT,
  writePackDirectory,
} from '../../../dev/pack-server';
import { exportSurveyResponses } from '../export/exportSurveyResponses';

const FIXED_LABELS = FIXED_PACK_CONTENT.survey.map(({ label }) => label);

async function createExportFixture() {
  const database = await createTestDatabase();
  const { packDirectory, postSurvey } = await createTestServer(database.url);
  const outputDirectory = path.dirname(packDirectory);
  const outputPath = path.join(outputDirectory, 'responses.csv');

  async function publishItems(version, survey) {
    const content = { ...FIXED_PACK_CONTENT, survey };
    await writePackDirectory(packDirectory, await buildPublishedPack({ version, content }));
  }

  async function storeResponse(overrides) {
    const submission = createSubmission({ answers: {}, ...overrides });
    expect((await postSurvey(submission)).statusCode).toBe(200);
    return submission.id;
  }

  async function readRows() {
    const text = await readFile(outputPath, 'utf8');
    return Papa.parse(text, { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;
  }

  async function exportRows() {
    await exportSurveyResponses({ databaseUrl: database.url, packDirectory, outputPath });
    return readRows();
  }

  function runCommand(commandArguments, environment = {}) {
    const entryPath = path.join(__dirname, '../exportSurveyCommand.ts');
    const env = {
      ...process.env,
      DATABASE_URL: database.url,
      PACK_DIRECTORY: packDirectory,
      INIT_CWD: outputDirectory,
      TZ: 'America/Los_Angeles',
      ...environment,
    };
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', entryPath, '--output', 'responses.csv', ...commandArguments],
      { env },
    );
  }

  await publishItems(1, FIXED_PACK_CONTENT.survey);
  const paths = { packDirectory, outputDirectory, outputPath };
  return { ...paths, database, publishItems, storeResponse, readRows, exportRows, runCommand };
}

function insertRows(database, rowCount) {
  return database.query(
    `INSERT INTO survey_responses (id, answers, created_at)
     SELECT gen_random_uuid(), json_build_object('comment', 'row ' || index), to_timestamp(index)
     FROM generate_series(1, $1::int) AS index`,
    [rowCount],
  );
}

it('writes a byte order mark, one header row and a row per response, oldest first', async () => {
  const { outputPath, storeResponse, exportRows } = await createExportFixture();
  const secondId = await storeResponse({
    createdAt: '2026-05-03T15:30:00Z',
    answers: { satisfaction: 4, activities: ['散策', '野鳥観察'], transport: null },
  });
  const firstId = await storeResponse({ answers: { comment: '池で"カワセミ"🐦,\n見ました' } });

  await exportRows();

  expect(await readFile(outputPath, 'utf8')).toBe(
    `\uFEFF回答ID,回答日時（日本時間）,${FIXED_LABELS.join(',')}\r\n` +
      `${firstId},2026-05-03 10:15:00,,,,,"池で""カワセミ""🐦,\n見ました"\r\n` +
      `${secondId},2026-05-04 00:30:00,,散策|野鳥観察,4,,\r\n`,
  );
});

it('has columns for the newest items, then older items, then ids of no pack', async () => {
  const { publishItems, storeResponse, exportRows } = await createExportFixture();
  const buildItems = (labels) =>
    Object.entries(labels).map(([id, label]) => buildSurveyItem({ id, label }));
  await publishItems(1, buildItems({ age: '年代', request: 'ご要望' }));
  await publishItems(9, buildItems({ comment: '感想' }));
  await publishItems(10, buildItems({ comment: 'ご感想', wish: 'ご要望' }));
  await storeResponse({ answers: { removed: 2, age: '30代', comment: 'よい' } });

  expect((await exportRows()).map((row) => row.slice(2))).toEqual([
    ['ご感想', 'ご要望 (wish)', '年代', 'ご要望 (request)', 'removed'],
    ['よい', '', '30代', '', '2'],
  ]);
});

it('keeps the answers past 100 unknown ids in one last column', async () => {
  const { storeResponse, exportRows } = await createExportFixture();
  const entries = Array.from({ length: 102 }, (_value, index) => [`item${index}`, 1]);
  await storeResponse({ answers: Object.fromEntries(entries) });

  expect((await exportRows()).map((row) => row.slice(-2))).toEqual([
    ['item99', 'その他の項目'],
    ['1', '{"item100":1,"item101":1}'],
  ]);
});

it("writes no visitor's text as a formula, and exports what jsonb rejects", async () => {
  const { storeResponse, exportRows } = await createExportFixture();
  await storeResponse({
    answers: { a: '=1+1\n2', b: ['@SUM(A1)', 'x'], '=A1': '＋1', c: 'a\u0000b\ud83d' },
  });

  expect((await exportRows()).map((row) => row.slice(-4))).toEqual([
    ['a', 'b', "'=A1", 'c'],
    ["'=1+1\n2", "'@SUM(A1)|x", "'＋1", 'a\u0000b\uFFFD'],
  ]);
});

it('writes every row of several cursor batches once', async () => {
  const { database, exportRows } = await createExportFixture();
  await insertRows(database, 1499);

  expect((await exportRows()).slice(1).map((row) => row.at(-1))).toEqual(
    Array.from({ length: 1499 }, (_value, index) => `row ${index + 1}`),
  );
});

it('keeps the previous file when the connection is lost', async () => {
  const { database, outputDirectory, outputPath, exportRows } = await createExportFixture();
  await writeFile(outputPath, 'previous');
  await insertRows(database, 1);
  await database.query(
    `ALTER TABLE survey_responses RENAME TO stored_responses;
     CREATE VIEW survey_responses AS SELECT stored_responses.* FROM stored_responses, pg_sleep(60)`,
  );

  const rejection = expect(exportRows()).rejects.toThrow(/connection lost|terminating connection/);
  await vi.waitUntil(async () => {
    const [sleepingQuery] = await database.query(
      `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'`,
    );
    return sleepingQuery;
  }, 30_000);
  await database.setReachable(false);
  await rejection;

  expect(await readFile(outputPath, 'utf8')).toBe('previous');
  expect((await readdir(outputDirectory)).sort()).toEqual(['.packs', 'responses.csv']);
});

it('names an archive that it cannot read', async () => {
  const { packDirectory, exportRows } = await createExportFixture();
  await writeFile(path.join(packDirectory, '2.zip'), 'truncated');

  await expect(exportRows()).rejects.toThrow(/^cannot read the items of .*2\.zip/);
});

describe('npm run survey:export', () => {
  it('selects whole days in Japan, however the dates are typed', async () => {
    const { storeResponse, readRows, runCommand } = await createExportFixture();
    for (const time of ['02T23:59:59.999', '03T00:00:00', '04T23:59:59.999', '05T00:00:00']) {
      await storeResponse({ createdAt: `2026-05-${time}+09:00` });
    }

    const { stdout } = await runCommand(['--from', '2026/5/3', '--to', '２０２６年５月４日']);

    expect(stdout).toMatch(/responses\.csv: 2\n$/);
    expect((await readRows()).slice(1).map((row) => row[1])).toEqual([
      '2026-05-03 00:00:00',
      '2026-05-04 23:59:59',
    ]);
  });

  it.each([
    [['--from', '2026-02-30'], {}, /--from.*2026-02-30.*calendar date/],
    [['--to', '5/3/2026'], {}, /--to.*calendar date/],
    [['--from', '2026-05-04', '--to', '2026-05-03'], {}, /--from 2026-05-04 is after --to/],
    [[], { DATABASE_URL: '' }, /DATABASE_URL: required/],
  ])('refuses %j with %j', async (commandArguments, environment, messagePattern) => {
    const { runCommand } = await createExportFixture();

    await expect(runCommand(commandArguments, environment)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(messagePattern),
    });
  });
});
