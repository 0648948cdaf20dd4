import { expect, it, onTestFinished, vi } from 'vitest';

import { replaceDatabaseName, runQuery } from '../postgres/connection';
import { prepareDevelopmentDatabase } from '../postgres/developmentDatabase';
import { diagnoseDatabaseError } from '../postgres/diagnoseDatabaseError';
import { createTemporaryDatabase } from '../postgres/temporaryDatabase';

it.each([
  [
    'postgresql://park:p%2Fw@db:5433/live?ssl=true',
    'postgresql://park:p%2Fw@db:5433/test?ssl=true',
  ],
  ['postgresql://park@/live?host=/run/postgresql', 'postgresql://park@/test?host=/run/postgresql'],
  ['postgres://localhost', 'postgres://localhost/test'],
])('replaces the database name in %s', (databaseUrl, expectedUrl) => {
  expect(replaceDatabaseName(databaseUrl, 'test')).toBe(expectedUrl);
});

it('diagnoses a stopped server', async () => {
  const databaseUrl = 'postgresql:///none?host=/nonexistent';
  const error = await runQuery(databaseUrl, 'SELECT 1').catch((reason) => reason);

  expect(diagnoseDatabaseError(error, databaseUrl, 'linux')).toMatch(
    /not running.*sudo service postgresql start/s,
  );
  expect(diagnoseDatabaseError(error, databaseUrl, 'darwin')).toContain('brew services start');
});

it.each([
  ['28000', 'InitializeSessionUserId', 'sudo -u postgres createuser --createdb ranger'],
  ['42501', 'createdb', 'ALTER ROLE "ranger" CREATEDB'],
  ['28000', 'auth_failed', 'set DATABASE_URL'],
])('diagnoses SQLSTATE %s from %s without the password', (code, routine, expectedAdvice) => {
  const error = Object.assign(new Error('refused'), { code, routine });

  const diagnosis = diagnoseDatabaseError(error, 'postgresql://ranger:s3cret@db/park', 'linux');

  expect(diagnosis).toContain(expectedAdvice);
  expect(diagnosis).not.toContain('s3cret');
});

it('creates and migrates a missing development database', async () => {
  const database = await createTemporaryDatabase({ isMigrated: false });
  onTestFinished(() => database.drop());
  await database.drop();
  const reportStatus = vi.fn();

  await prepareDevelopmentDatabase(database.url, reportStatus);

  expect(await database.query('SELECT * FROM survey_responses')).toEqual([]);
  expect(reportStatus).not.toHaveBeenCalled();
});

it('reports an unreachable development database, and migrates it when it is reachable', async () => {
  const database = await createTemporaryDatabase({ isMigrated: false });
  onTestFinished(() => database.drop());
  await database.setReachable(false);
  const messages: string[] = [];

  await prepareDevelopmentDatabase(database.url, (message) => messages.push(message));
  expect(messages).toEqual([expect.stringContaining('POST /survey answers 503')]);

  await database.setReachable(true);
  await vi.waitFor(() => expect(messages[1]).toContain('is reachable'), 60_000);
  expect(await database.query('SELECT * FROM survey_responses')).toEqual([]);
});
