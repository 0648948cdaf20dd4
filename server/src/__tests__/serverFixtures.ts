import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/scripts/postgres/temporaryDatabase';
import { createServer, type ServerOptions } from '../createServer';

export function createSubmission(overrides = {}) {
  return {
    id: randomUUID(),
    answers: { satisfaction: 4, purposes: ['野鳥', '植物'], comment: 'よかった', age: null },
    createdAt: '2026-05-03T10:15:00.000+09:00',
    ...overrides,
  };
}

export async function createTestDatabase(options?: { isMigrated: boolean }) {
  const database = await createTemporaryDatabase(options);
  onTestFinished(() => database.drop());
  return database;
}

/** The parent directory is temporary too, so a test can put a file outside the pack directory. */
export async function createPackDirectory() {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'yamabiko-server-'));
  onTestFinished(() => rm(parentDirectory, { recursive: true }));
  const packDirectory = path.join(parentDirectory, '.packs');
  await mkdir(path.join(packDirectory, 'parts'), { recursive: true });
  return packDirectory;
}

export async function createTestServer(databaseUrl: string, options: Partial<ServerOptions> = {}) {
  const packDirectory = await createPackDirectory();
  const logLines: string[] = [];
  const server = createServer({
    databaseUrl,
    packDirectory,
    logLevel: 'trace',
    logStream: { write: (line) => logLines.push(line) },
    ...options,
  });
  onTestFinished(() => server.close());

  function postSurvey(body: unknown, { remoteAddress = '127.0.0.1', headers = {} } = {}) {
    return server.inject({
      method: 'POST',
      url: '/survey',
      remoteAddress,
      headers: { 'content-type': 'application/json', ...headers },
      payload: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  return { server, packDirectory, logLines, postSurvey };
}
