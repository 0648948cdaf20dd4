import { randomUUID } from 'node:crypto';

import { expect, test } from './fixtures';
import { FIXED_PACK_CONTENT } from '../../dev/pack-server';

test('the server starts with the fixed pack, and publishes the next version', async ({
  request,
  server,
}) => {
  expect(await server.readContent()).toEqual(FIXED_PACK_CONTENT);

  await server.publishPack({ content: { ...FIXED_PACK_CONTENT, survey: [] } });

  expect(await (await request.get('/pack/manifest')).json()).toMatchObject({ version: 2 });
  expect((await server.readContent()).survey).toEqual([]);
});

test('the server stores a response in the database of the test', async ({ request, server }) => {
  const id = randomUUID();

  await request.post('/survey', { data: { id, answers: {}, createdAt: '2026-05-03T01:15:00Z' } });

  expect(await server.database.query('SELECT id FROM survey_responses')).toEqual([{ id }]);
});

test('the error monitor reports each kind of error until it is allowed', async ({
  page,
  errorMonitor,
}) => {
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/');

  await page.addScriptTag({
    content: `console.error('injected');
      fetch('http://injected.invalid/', { mode: 'no-cors' });
      throw new Error('injected');`,
  });

  await expect
    .poll(() =>
      errorMonitor
        .listUnexpectedErrors()
        .map((error) => error.split(':')[0])
        .sort(),
    )
    .toEqual(['console error', 'page error', 'request to another origin']);
  errorMonitor.allowError(/injected/);
});
