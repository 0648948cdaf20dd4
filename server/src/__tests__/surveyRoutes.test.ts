import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createSubmission, createTestDatabase, createTestServer } from './serverFixtures';
import { createTemporaryDatabase } from '../../../dev/scripts/postgres/temporaryDatabase';

const database = await createTemporaryDatabase();
const listRows = () => database.query('SELECT * FROM survey_responses');

beforeEach(async () => {
  await database.query('DELETE FROM survey_responses');
});
afterAll(() => database.drop());

describe('POST /survey', () => {
  it('commits the row before it answers 200, and stores nothing about the client', async () => {
    const { postSurvey } = await createTestServer(database.url);
    const submission = createSubmission();

    expect((await postSurvey(submission)).statusCode).toBe(200);
    expect(await listRows()).toEqual([
      {
        id: submission.id,
        answers: submission.answers,
        created_at: new Date('2026-05-03T01:15:00Z'),
        received_at: expect.any(Date),
      },
    ]);
  });

  it('keeps the first row when an id is repeated, concurrently or later', async () => {
    const { postSurvey } = await createTestServer(database.url);
    const submission = createSubmission();

    const responses = await Promise.all([1, 2, 3].map(() => postSurvey(submission)));
    responses.push(
      await postSurvey({ ...submission, id: submission.id.toUpperCase(), answers: {} }),
    );

    expect(responses.map((response) => response.statusCode)).toEqual([200, 200, 200, 200]);
    expect(await listRows()).toMatchObject([{ answers: submission.answers }]);
  });

  it.each([
    ['1,000 emoji', '🐦'.repeat(1000)],
    ['NUL', 'a\u0000b'],
    ['lone surrogates', '\udc26 and \ud83d'],
    ['quotes and backslashes', `'); -- "\\u0000\\`],
  ])('stores text with %s unchanged', async (_description, comment) => {
    const { postSurvey } = await createTestServer(database.url);

    expect((await postSurvey(createSubmission({ answers: { comment } }))).statusCode).toBe(200);
    expect(await listRows()).toMatchObject([{ answers: { comment } }]);
  });

  it.each(['0000-06-01T00:00:00Z', '2026-05-03T10:15:00+23:00'])(
    'stores createdAt %s, which PostgreSQL rejects as text',
    async (createdAt) => {
      const { postSurvey } = await createTestServer(database.url);

      expect((await postSurvey(createSubmission({ createdAt }))).statusCode).toBe(200);
    },
  );

  it.each([
    ['malformed JSON', '{"id":', 400, /^Body is not valid JSON/],
    ['an array', [], 400, /^body:/],
    ['an invalid id', createSubmission({ id: '17' }), 400, /^id:/],
    ['February 30', createSubmission({ createdAt: '2026-02-30T00:00:00Z' }), 400, /^createdAt:/],
    ['missing answers', createSubmission({ answers: undefined }), 400, /^answers:/],
    ['rating 0', createSubmission({ answers: { score: 0 } }), 400, /^answers\.score:.*1/],
    ['rating 6', createSubmission({ answers: { score: 6 } }), 400, /^answers\.score:.*5/],
    ['rating 2.5', createSubmission({ answers: { score: 2.5 } }), 400, /^answers\.score:/],
    [
      '1,001 characters',
      createSubmission({ answers: { note: 'あ'.repeat(1001) } }),
      400,
      /^answers\.note:.*1000/,
    ],
    [
      'a body over 256 kB',
      createSubmission({ padding: 'x'.repeat(256_000) }),
      413,
      /^body:.*256000/,
    ],
  ])('refuses %s and names the field', async (_description, body, statusCode, messagePattern) => {
    const { postSurvey } = await createTestServer(database.url);

    const response = await postSurvey(body);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json().message).toMatch(messagePattern);
    expect(await listRows()).toEqual([]);
  });

  it('answers 503 during a database outage, logs no address, and recovers', async () => {
    const outageDatabase = await createTestDatabase();
    const { server, postSurvey, logLines } = await createTestServer(outageDatabase.url);
    const getStatusCodes = async () => [
      (await postSurvey(createSubmission(), { remoteAddress: '203.0.113.7' })).statusCode,
      (await server.inject({ url: '/health', remoteAddress: '203.0.113.7' })).statusCode,
    ];

    expect(await getStatusCodes()).toEqual([200, 200]);
    await outageDatabase.setReachable(false);
    expect(await getStatusCodes()).toEqual([503, 503]);
    await outageDatabase.setReachable(true);
    expect(await getStatusCodes()).toEqual([200, 200]);
    expect(logLines.join('')).toContain('insert failed');
    expect(logLines.join('')).not.toContain('203.0.113.7');
  });
});

describe('rate limit', () => {
  it('admits 60 passengers with three requests each from one address by default', async () => {
    const { postSurvey } = await createTestServer(database.url);
    const submissions = Array.from({ length: 60 }, () => createSubmission());

    for (let attempt = 0; attempt < 3; attempt++) {
      const responses = await Promise.all(submissions.map((body) => postSurvey(body)));
      expect(new Set(responses.map((response) => response.statusCode))).toEqual(new Set([200]));
    }
  });

  it('answers 503 with Retry-After past the limit, for that route only', async () => {
    const { server, postSurvey } = await createTestServer(database.url, { rateLimitPerMinute: 1 });
    await postSurvey(createSubmission());

    const response = await postSurvey(createSubmission());

    expect(response.statusCode).toBe(503);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    expect((await server.inject('/health')).statusCode).toBe(200);
  });

  it.each([
    ['separates the clients of a trusted proxy', '192.0.2.1', [200, 200, 503]],
    ['ignores X-Forwarded-For from another peer', '198.51.100.1', [200, 503, 503]],
  ])('%s', async (_description, remoteAddress, expectedStatusCodes) => {
    const { postSurvey } = await createTestServer(database.url, {
      rateLimitPerMinute: 1,
      trustedProxies: '192.0.2.0/24',
    });

    const statusCodes = [];
    for (const clientAddress of ['203.0.113.1', '203.0.113.2', '203.0.113.1']) {
      const headers = { 'x-forwarded-for': clientAddress };
      statusCodes.push(
        (await postSurvey(createSubmission(), { remoteAddress, headers })).statusCode,
      );
    }

    expect(statusCodes).toEqual(expectedStatusCodes);
  });
});
