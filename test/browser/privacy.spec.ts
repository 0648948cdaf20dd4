import type { Request } from '@playwright/test';

import { expect, test } from './fixtures';
import { getButton, openTab } from './fixtures/locators';

test('a whole walk contacts only the app’s server, and sends no position or sighting', async ({
  context,
  page,
  server,
  simulator,
}) => {
  const requests: Request[] = [];
  const socketUrls: string[] = [];
  context.on('request', (request) => request.url().startsWith('http') && requests.push(request));
  page.on('websocket', (socket) => socketUrls.push(socket.url()));

  await page.goto('/');
  await simulator.completeSetup();
  await openTab(page, 'Maps');
  await getButton(page, /^Pond Loop/).click();
  await getButton(page, 'Start walk').click();
  await getButton(page, 'Stop').waitFor();
  await simulator.replayRoute({ areaId: 'pond-loop', speedFactor: 150 });
  await getButton(page, 'End walk').waitFor({ timeout: 60_000 });

  const notifications = await simulator.listNotifications();
  await simulator.openNotification(
    notifications.find(({ title }) => title === 'Listen for the bush warbler')!.id,
  );
  await getButton(page, 'Open in the guide').click();
  await getButton(page, /^Play /)
    .first()
    .click();
  await getButton(page, 'Mark as seen').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await getButton(page, /^Questionnaire/).click();
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  const { survey } = await server.readContent();
  const appFilePattern = /^GET \/(|favicon\.ico|(assets|_expo)\/[^?]+)$/;
  const serverCalls = requests
    .map((request) => `${request.method()} ${request.url().replace(server.url, '')}`)
    .filter((call) => !appFilePattern.test(call))
    .map((call) => call.replace(/[0-9a-f]{64}/, '<sha256>'));
  expect(new Set(serverCalls)).toEqual(
    new Set(['GET /pack/manifest', 'GET /pack/parts/<sha256>.zip', 'POST /survey']),
  );
  expect(requests.flatMap((request) => request.postDataJSON() ?? [])).toEqual([
    {
      id: expect.any(String),
      createdAt: expect.any(String),
      answers: Object.fromEntries(survey.map(({ id, initialValue }) => [id, initialValue || null])),
    },
  ]);
  expect(socketUrls).toEqual([]);
  expect(await context.cookies()).toEqual([]);
});
