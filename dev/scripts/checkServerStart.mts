/** Starts the server that is installed in the directory given as the argument, and checks it. */
import assert from 'node:assert/strict';

import { createTemporaryDatabase } from './postgres/temporaryDatabase';
import { runNodeProcess } from './runNodeProcess';
import { startServerProcess } from './serverProcess';

const installDirectory = process.argv[2];
assert(installDirectory, 'usage: checkServerStart.mts <installDirectory>');

const database = await createTemporaryDatabase({ isMigrated: false });
const environment = { DATABASE_URL: database.url, PACK_DIRECTORY: installDirectory };
try {
  const server = await startServerProcess('server/src/main.ts', environment, installDirectory);
  try {
    assert.equal((await fetch(`${server.url}/health`)).status, 200);
  } finally {
    await server.stop();
  }
  await runNodeProcess(
    'The survey export',
    [
      '--import',
      'tsx',
      'server/src/exportSurveyCommand.ts',
      '--output',
      `${installDirectory}/responses.csv`,
    ],
    { environment, workingDirectory: installDirectory, isQuiet: true },
  );
  console.log('The server-only install migrates, answers GET /health and exports responses.');
} finally {
  await database.drop();
}
