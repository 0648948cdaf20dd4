import type { Page } from '@playwright/test';

import { expect, finishOnboarding, test } from './fixtures';
import { generateSpecies } from './fixtures/generateSpecies';
import { getButton, openTab } from './fixtures/locators';
import { FIXED_PACK_CONTENT } from '../../dev/pack-server';

const getRows = (page: Page) => page.getByRole('button').and(page.getByTestId('species-row'));

/** The names of the rows in the viewport, from top to bottom. Recycling shuffles the DOM order. */
function listVisibleNames(page: Page) {
  return getRows(page).evaluateAll((rows) =>
    rows
      .map((row) => ({ top: row.getBoundingClientRect().top, label: row.ariaLabel! }))
      .filter(({ top }) => top > 0 && top < innerHeight)
      .sort((first, second) => first.top - second.top)
      .map(({ label }) => label.split(',')[0]),
  );
}

async function openLargeGuide({ page, server, simulator }) {
  const species = [...FIXED_PACK_CONTENT.species, ...generateSpecies(300)];
  await server.publishPack({ content: { ...FIXED_PACK_CONTENT, species } });
  await page.goto('/');
  await simulator.completeSetup();
  await openTab(page, 'Birds');
}

test('acceptance 1: First-launch guides', async ({ page }) => {
  await page.goto('/');
  await finishOnboarding(page, 'skip');
  await getButton(page, /^Birds, /).click();
  await expect(page.getByText('Download content to use the guides')).toBeVisible();
  await getButton(page, /^Download/).click();
  await expect
    .poll(() => listVisibleNames(page))
    .toEqual([
      'Blue-and-white Flycatcher',
      'Japanese Bush Warbler',
      'Japanese Tit',
      'Tsugumi',
      'Varied Tit',
    ]);
});

test('acceptance 2: Offline guides', async ({ context, page, simulator }) => {
  await page.goto('/');
  await simulator.completeSetup();
  await page.reload();
  await page.getByRole('tab', { name: 'Plants' }).waitFor();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await openTab(page, 'Plants');
  await getButton(page, /^Rabbit-ear Iris, /).click();
  await expect(page.getByText(/^Grows in shallow water/)).toBeVisible();
  const photo = page.locator('img[src^="blob:"]').filter({ visible: true }).first();
  await expect(photo).toHaveJSProperty('naturalWidth', 160);
});

test('an input method keeps its composition while the rows update', async ({ page, simulator }) => {
  await page.goto('/');
  await simulator.completeSetup();
  await openTab(page, 'Birds');
  await page.getByRole('searchbox').click();
  const devTools = await page.context().newCDPSession(page);
  for (const text of ['うg', 'うぐ', 'うぐい', 'うぐいｓ', 'うぐいす', 'ｳｸﾞｲｽ']) {
    await devTools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(page.getByRole('searchbox')).toHaveValue(text);
    await expect.poll(() => listVisibleNames(page)).toEqual(['Japanese Bush Warbler']);
  }
  await getButton(page, 'Clear text').click();
  await expect(getRows(page)).toHaveCount(5);
});

test('search, filters and scroll position survive a visit to Species Detail', async ({
  page,
  server,
  simulator,
}) => {
  await openLargeGuide({ page, server, simulator });
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Forest' }).click();
  await getButton(page, /^Show/).click();
  await page.getByRole('searchbox').fill('a');
  const list = page.getByTestId('species-list');
  await list.evaluate((element) => (element.scrollTop = 5000));
  await expect.poll(async () => (await listVisibleNames(page)).length).toBeGreaterThan(7);
  const expectedNames = await listVisibleNames(page);

  await getButton(page, new RegExp(`^${expectedNames[3]}, `)).click();
  await getButton(page, 'Mark as seen').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your sightings')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('a');
  await expect(getButton(page, /, Seen$/)).toBeInViewport();
  await expect.poll(() => listVisibleNames(page)).toEqual(expectedNames);
  expect(await getRows(page).count()).toBeLessThan(40);

  await page.getByRole('searchbox').fill('an');
  await expect(getButton(page, 'Remove filter: Forest')).toBeInViewport();
  await expect.poll(async () => (await listVisibleNames(page)).length).toBeGreaterThan(5);
});

test('rows fill a list that has not been scrolled', async ({ page, server, simulator }) => {
  const pollUnfilledHeight = () =>
    expect.poll(() =>
      page.getByTestId('species-list').evaluate((list) => {
        const cells = [...list.querySelectorAll('div:has(> [data-testid="species-row"])')];
        const bottoms = cells.map((cell) => cell.getBoundingClientRect().bottom);
        return list.getBoundingClientRect().bottom - Math.max(...bottoms);
      }),
    );
  await openLargeGuide({ page, server, simulator });
  await pollUnfilledHeight().toBeLessThanOrEqual(0);
  await page.getByRole('searchbox').fill('penguin');
  await getButton(page, 'Clear search').click();
  await pollUnfilledHeight().toBeLessThanOrEqual(0);
  await page.setViewportSize({ width: 390, height: 1300 });
  await pollUnfilledHeight().toBeLessThanOrEqual(0);
});
