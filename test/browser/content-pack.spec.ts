import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { getButton, getText } from './fixtures/locators';
import { FIXED_PACK_CONTENT } from '../../dev/pack-server';

const RENAMED_CONTENT = {
  ...FIXED_PACK_CONTENT,
  park: { ...FIXED_PACK_CONTENT.park, nameEn: 'Kodama Plateau' },
};

function recordArchiveRequests(page: Page) {
  const paths: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('.zip')) paths.push(new URL(request.url()).pathname);
  });
  return paths;
}

test.beforeEach(async ({ page, simulator }) => {
  await page.goto('/');
  await simulator.completeSetup();
});

test('a text edit is offered on reconnect, downloads one part and reaches the open screen', async ({
  page,
  server,
  simulator,
}) => {
  const requestedPaths = recordArchiveRequests(page);
  const { parts } = await server.publishPack({ content: RENAMED_CONTENT });
  await simulator.setNetworkState('offline');
  await simulator.setNetworkState('online');
  await expect(getText(page, /Update available/)).toBeVisible();
  expect(requestedPaths).toEqual([]);

  await getButton(page, 'Update').click();
  await expect(getText(page, /Kodama Plateau/)).toBeVisible();
  expect(requestedPaths).toEqual([parts![0].url]);
  await expect(page.locator('img[src^="blob:"]').first()).not.toHaveJSProperty('naturalWidth', 0);
});

test('a sign-in page instead of the manifest keeps the old pack and names the cause', async ({
  page,
  server,
}) => {
  await server.publishPack({ content: RENAMED_CONTENT });
  await page.reload();
  await expect(getButton(page, 'Update')).toBeVisible();
  await page.route('**/pack/manifest', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<html>Sign in</html>' }),
  );
  await getButton(page, 'Update').click();
  await expect(getText(page, /This Wi-Fi may need you to sign in/)).toBeVisible();
  await expect(getText(page, /Kodama Highlands/)).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getText(page, /Kodama Plateau/)).toBeVisible();
});

test('Delete removes every file, and a stalled download resumes after a reload', async ({
  page,
  simulator,
}) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete content').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, /Content not downloaded/)).toBeVisible();
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual([]);

  const requestedPaths = recordArchiveRequests(page);
  let routeCount = 0;
  await page.route('**/pack/parts/*.zip', (route) => ++routeCount === 2 || route.continue());
  await getButton(page, 'Download').click();
  await expect.poll(() => routeCount).toBe(2);
  await expect(getText(page, /MB \/ [\d.]+\sMB · \d+%/)).toBeVisible();
  await simulator.advanceClock(30_000);
  await expect(getText(page, /The connection stalled/)).toBeVisible();

  await page.reload();
  await getButton(page, 'Download').click();
  await expect(getText(page, /Kodama Highlands/)).toBeVisible();
  expect(requestedPaths.slice(2)).toEqual([requestedPaths[1]]);
});
