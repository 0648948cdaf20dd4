/** Two server processes on one database. `SURVEY_RESPONSE_COUNT=10000` runs it at full size. */
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { expect, it, onTestFinished } from 'vitest';

import { createPackDirectory, createSubmission, createTestDatabase } from './serverFixtures';
import { startServerProcess } from '../../../dev/scripts/serverProcess';

const RESPONSE_COUNT = Number(process.env.SURVEY_RESPONSE_COUNT ?? 400);
const CLIENT_COUNT = 20;
const RETRY_DELAY_MS = 50;

async function startInstance(databaseUrl) {
  const instance = await startServerProcess(path.join(__dirname, '../main.ts'), {
    DATABASE_URL: databaseUrl,
    PACK_DIRECTORY: await createPackDirectory(),
    RATE_LIMIT_PER_MINUTE: '100000000',
  });
  onTestFinished(async () => void (await instance.stop('SIGKILL')));
  return instance;
}

async function postSubmission({ url }, submission) {
  try {
    const response = await fetch(`${url}/survey`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(submission),
    });
    await response.arrayBuffer();
    return response.status;
  } catch {
    return 'no response';
  }
}

it('stores each response once through a killed process and dropped connections', async ({
  annotate,
  signal,
}) => {
  const database = await createTestDatabase();
  const instances = await Promise.all([startInstance(database.url), startInstance(database.url)]);
  const submissions = Array.from({ length: RESPONSE_COUNT }, (_value, index) =>
    createSubmission({ answers: { comment: `response ${index}` } }),
  );
  const statusCounts = {};

  async function sendThreeTimes(submission) {
    signal.throwIfAborted();
    const statuses = await Promise.all(
      [0, 1, 2].map((index) => postSubmission(instances[index % instances.length], submission)),
    );
    for (const status of statuses) statusCounts[status] = (statusCounts[status] ?? 0) + 1;
    return statuses;
  }

  async function dropConnections() {
    const previousCount = statusCounts[503];
    await database.setReachable(false);
    while (statusCounts[503] === previousCount) await sendThreeTimes(submissions[0]);
    await database.setReachable(true);
  }

  // A fault starts after each quarter of the responses, while the clients keep sending.
  const faults = [dropConnections, () => instances[1].stop('SIGKILL'), dropConnections];
  const faultInterval = Math.floor(RESPONSE_COUNT / 4);
  let faultCompletion = Promise.resolve();
  const queue = submissions.entries();

  /** As the app does, a client repeats a response only until it receives one 200. */
  async function runClient() {
    for (const [index, submission] of queue) {
      const injectFault = faults[index / faultInterval - 1];
      if (injectFault) faultCompletion = faultCompletion.then(injectFault);
      while (!(await sendThreeTimes(submission)).includes(200)) await setTimeout(RETRY_DELAY_MS);
    }
  }

  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  await faultCompletion;

  const rows = await database.query('SELECT id, answers FROM survey_responses');
  const listEntries = (records) => records.map(({ id, answers }) => id + answers.comment).sort();
  await annotate(`${rows.length} rows; statuses ${JSON.stringify(statusCounts)}`);
  expect(listEntries(rows)).toEqual(listEntries(submissions));
  expect(Object.keys(statusCounts)).toEqual(['200', '503', 'no response']);
  expect(await instances[0].stop()).toBe(0);
}, 600_000);
