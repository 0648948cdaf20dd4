import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { expect, test } from './fixtures';
import { getButton, openTab } from './fixtures/locators';
import { buildSightingInsertSql } from './fixtures/sightingSql';
import { FIXED_PACK_CONTENT } from '../../dev/pack-server';

const [UGUISU] = FIXED_PACK_CONTENT.species;
const ROW_LABEL = 'Japanese Bush Warbler, Horornis diphone';

const getField = (page: Page, label: string) => page.getByLabel(label, { exact: true });

async function openNewForm(page: Page) {
  await openTab(page, 'Birds');
  await getButton(page, ROW_LABEL).click();
  await getButton(page, 'Mark as seen').click();
}

async function saveForm(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Note')).toBeHidden();
}

test.beforeEach(async ({ page, simulator }) => {
  // In UTC and in Los Angeles it is still 14 May.
  await page.clock.setSystemTime('2027-05-15T00:30:00+09:00');
  await page.goto('/');
  await simulator.completeSetup();
});

test('acceptance 8: Sighting lifecycle', async ({ page }) => {
  await openNewForm(page);
  await expect(getField(page, 'Date')).toHaveValue('2027-05-15');
  await saveForm(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, `${ROW_LABEL}, Seen`)).toBeVisible();

  await openTab(page, 'Sightings');
  await getButton(page, /^Delete sighting/).click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete sighting: Japanese Bush Warbler, Sat, 15 May 2027').click();
  await getButton(page, 'Delete').click();
  await expect(
    page.getByText('No sightings yet — mark a species as seen from the guide.'),
  ).toBeVisible();
  await openTab(page, 'Birds');
  await expect(getButton(page, ROW_LABEL)).toBeVisible();
});

test('acceptance 9: Future date rejected', async ({ page }) => {
  await openNewForm(page);
  await getField(page, 'Date').fill('2027-05-16');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Correct the highlighted field to save.')).toBeVisible();
  await expect(page.getByText('Date cannot be in the future')).toBeVisible();
  await expect(page.getByText('Your sightings')).toBeHidden();

  await getField(page, 'Date').fill('2027-05-14');
  await saveForm(page);
  await expect(page.getByText('Fri, 14 May 2027')).toBeVisible();
});

test('a double tap on Save stores one sighting and closes the form', async ({ page }) => {
  await openNewForm(page);
  await getButton(page, 'Save').dblclick();
  await expect(getButton(page, /^Edit sighting/)).toHaveCount(1);
  await expect(getField(page, 'Note')).toBeHidden();
});

test.describe('after a flight west', () => {
  // With no time zone of the context's own, the test can override it.
  test.use({ timezoneId: '' });

  test('a date saved in Tokyo is unchanged in Los Angeles, and its note can be edited', async ({
    page,
  }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await openNewForm(page);
    await saveForm(page);

    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await page.reload();
    expect(await page.evaluate(() => new Date().getDate())).toBe(14);
    await openTab(page, 'Sightings');
    await getButton(page, /^Edit sighting/).click();
    await getField(page, 'Note').fill('Added at home');
    await saveForm(page);
    await expect(page.getByText('Added at home')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Sat, 15 May 2027' })).toBeVisible();
  });
});

test('the note and Save stay visible when the keyboard reduces the height', async ({ page }) => {
  await openNewForm(page);
  await getField(page, 'Note').click();
  await page.setViewportSize({ width: 320, height: 340 });
  await expect(getField(page, 'Note')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('the export downloads a CSV file in which the note stays text', async ({ page }) => {
  const note = '=1+1, "ホーホケキョ"\n<b>やぶの中</b>';
  await openNewForm(page);
  await getButton(page, 'Area, No area').click();
  await page.getByRole('radio', { name: 'Pond Loop' }).click();
  await getField(page, 'Note').fill(note);
  await saveForm(page);
  await page.reload();
  await openTab(page, 'Sightings');
  await expect(page.getByText(note)).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export as CSV').click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('yamabiko-sightings-2027-05-15.csv');
  expect(text[0]).toBe('\uFEFF');
  expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Date: '2027-05-15', 'Japanese name': 'ウグイス', Area: 'Pond Loop', Note: `'${note}` },
  ]);
});

test('scrolling reaches the oldest of many sightings, and a deletion keeps the position', async ({
  page,
  simulator,
}) => {
  const sightings = Array.from({ length: 230 }, (_value, index) => ({
    species: UGUISU,
    seenOn: '2027-05-01',
    note: `Record ${index}.`,
  }));
  await simulator.executeSql(buildSightingInsertSql(sightings));
  await page.reload();
  await openTab(page, 'Sightings');
  await expect(async () => {
    await page
      .getByTestId('sighting-list')
      .evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Record 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page
    .getByText('Record 1.')
    .locator('..')
    .getByLabel(/^Delete sighting/)
    .click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Record 1.')).toBeHidden();
  await expect(page.getByText('Record 0.')).toBeInViewport();
});
