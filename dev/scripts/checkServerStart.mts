/** Starts the server that is installed in the directory given as the argument, and checks it. */
import assert from 'node:assert/strict';

import { createTemporaryDatabase } from './postgres/temporaryDatabase';
import { startServerProcess } from './serverProcess';

const installDirectory = process.argv[2];
assert(installDirectory, 'usage: checkServerStart.mts <installDirectory>');

const database = await createTemporaryDatabase({ isMigrated: false });
try {
  const server = await startServerProcess(
    'server/src/main.ts',
    { DATABASE_URL: database.url, PACK_DIRECTORY: installDirectory },
    installDirectory,
  );
  try {
    assert.equal((await fetch(`${server.url}/health`)).status, 200);
  } finally {
    await server.stop();
  }
  console.log('The server-only install starts, migrates and answers GET /health.');
} finally {
  await database.drop();
}
