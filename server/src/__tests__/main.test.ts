import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { createPackDirectory, createSubmission, createTestDatabase } from './serverFixtures';
import { startServerProcess } from '../../../dev/scripts/serverProcess';
import { readServerConfig } from '../config';
import { migrateDatabase } from '../database/migrateDatabase';

const ENTRY_PATH = path.join(__dirname, '../main.ts');

it('exits with an error that names each missing setting', async () => {
  await expect(
    startServerProcess(ENTRY_PATH, { DATABASE_URL: '', PACK_DIRECTORY: '' }),
  ).rejects.toThrow(/code 1.*DATABASE_URL: required.*PACK_DIRECTORY: required/s);
});

it.each([
  ['DATABASE_URL', 'localhost'],
  ['PACK_DIRECTORY', '/nonexistent'],
  ['PORT', 'http'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', '127.0.0.1, proxy'],
])('rejects %s=%s', (name, value) => {
  const environment = { DATABASE_URL: 'postgresql:///park', PACK_DIRECTORY: '.', [name]: value };

  expect(() => readServerConfig(environment)).toThrow(new RegExp(`^${name}:`));
});

it('applies each migration once when several instances start together', async () => {
  const database = await createTestDatabase({ isMigrated: false });

  const results = await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(database.url)));

  expect(results.filter((migrationNames) => migrationNames.length > 0)).toHaveLength(1);
  expect(await database.query('SELECT * FROM survey_responses')).toEqual([]);
});

it('migrates at start, and finishes a request in progress on SIGTERM', async () => {
  const database = await createTestDatabase({ isMigrated: false });
  const server = await startServerProcess(ENTRY_PATH, {
    DATABASE_URL: database.url,
    PACK_DIRECTORY: await createPackDirectory(),
  });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const submission = createSubmission();
  const pendingRequest = request(`${server.url}/survey`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue', connection: 'close' },
  });
  await once(pendingRequest, 'continue');

  const exitCode = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 5000);
  const [response] = await once(pendingRequest.end(JSON.stringify(submission)), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
  expect(await database.query('SELECT id FROM survey_responses')).toEqual([{ id: submission.id }]);
});
