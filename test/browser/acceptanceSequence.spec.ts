/** The 11 acceptance checks in order on the sample, using only controls that a newcomer can see. */
import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { expect, finishOnboarding, startAudioMonitor, test } from './fixtures';
import { getButton, getText, openTab } from './fixtures/locators';

const BIRD_ROW_LABEL = 'Japanese Bush Warbler, Horornis diphone';

test.use({ packSource: 'sample' });

async function pressSimulatorControl(page: Page, label: string, expectedResult?: RegExp) {
  const panel = page.getByRole('dialog', { name: 'Simulator' });
  await page.getByTestId('simulator-handle').click();
  await panel.getByLabel(label, { exact: true }).click();
  if (expectedResult) await expect(panel.getByText(expectedResult)).toBeVisible();
  await getButton(panel, 'Back to app').click();
}

test('the 11 acceptance checks pass in order with visible controls', async ({ page, server }) => {
  test.slow();
  const positionDot = page.getByTestId('map-marker-position');
  const notificationCard = page.getByTestId('simulator-notification');
  await page.goto('/');
  await finishOnboarding(page);

  await test.step('1: First-launch guides', async () => {
    await getButton(page, /^Birds, /).click();
    await expect(getText(page, 'Download content to use the guides')).toBeVisible();
    await getButton(page, /^Download/).click();
    await expect(getButton(page, /^Blue-and-white Flycatcher, /)).toBeVisible({ timeout: 90_000 });
  });

  await test.step('2: Offline guides', async () => {
    await pressSimulatorControl(page, 'Network', /^Offline$/);
    await openTab(page, 'Plants');
    await getButton(page, /^Balloon Flower, /).click();
    const { species } = await server.readContent();
    await expect(
      getText(page, species.find(({ id }) => id === 'kikyo')!.descriptionEn!),
    ).toBeVisible();
    await expect(page.getByTestId('photo-pager').locator('img').first()).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await getButton(page, 'Back').click();
  });

  await test.step('3: Bird call playback', async () => {
    const audioMonitor = await startAudioMonitor(page);
    const listAdvancingStates = async () =>
      (await audioMonitor.listPlayers()).map(
        ({ isPlaying, positionSec }) => isPlaying && positionSec > 0,
      );
    await openTab(page, 'Birds');
    await page.getByRole('searchbox').fill('うぐいす');
    await getButton(page, BIRD_ROW_LABEL).click();
    await getButton(page, /^Play /)
      .nth(-2)
      .click();
    await expect.poll(listAdvancingStates).toEqual([true]);
    await getButton(page, /^Play /)
      .last()
      .click();
    await expect.poll(listAdvancingStates).toEqual([false, true]);
    await getButton(page, 'Back').click();
  });

  await test.step('4: Current position', async () => {
    await openTab(page, 'Maps');
    await getButton(page, /^Himenoga Pond/).click();
    await pressSimulatorControl(page, 'Into the area');
    await expect(async () => {
      const dot = (await positionDot.boundingBox())!;
      const route = (await page.locator('.map-line-base').boundingBox())!;
      expect(Math.abs(dot.x + dot.width / 2 - route.x - route.width / 2)).toBeLessThanOrEqual(
        route.width / 2,
      );
      expect(Math.abs(dot.y + dot.height / 2 - route.y - route.height / 2)).toBeLessThanOrEqual(
        route.height / 2,
      );
    }).toPass({ timeout: 15_000 });
  });

  await test.step('5: Location denied', async () => {
    await pressSimulatorControl(page, 'Location: Deny');
    await expect(getText(page, 'Location is off')).toBeVisible();
    await expect(positionDot).toHaveCount(0);
    await pressSimulatorControl(page, 'Location: Allow');
  });

  await test.step('6: Beacon notification and cooldown', async () => {
    await getButton(page, 'Start walk').click();
    await expect(getText(page, 'Guidance is on')).toBeVisible();
    await page.getByTestId('simulator-handle').click();
    await getButton(page, 'Emit beacon').click();
    await notificationCard.click();
    await getButton(page, 'Open in the guide').click();
    await expect(getText(page, 'Horornis diphone').last()).toBeVisible();
    await pressSimulatorControl(page, 'Emit beacon', /^The app received it/);
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    expect(await notificationCard.count()).toBe(0);
  });

  await test.step('7: Walk required for beacons', async () => {
    await pressSimulatorControl(page, '+1 h');
    await getButton(page, 'Stop').click();
    await getButton(page, 'End walk').click();
    await getButton(page, 'Done').click();
    await pressSimulatorControl(page, 'Emit beacon', /scans only during a walk/);
    expect(await notificationCard.count()).toBe(0);
  });

  await test.step('8: Sighting lifecycle', async () => {
    await openTab(page, 'Birds');
    await getButton(page, BIRD_ROW_LABEL).click();
    await getButton(page, 'Mark as seen').click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await expect(getButton(page, `${BIRD_ROW_LABEL}, Seen`)).toBeVisible();
    await openTab(page, 'Sightings');
    await getButton(page, /^Delete sighting/).click();
    await getButton(page, 'Delete').click();
    await expect(
      getText(page, 'No sightings yet — mark a species as seen from the guide.'),
    ).toBeVisible();
    await openTab(page, 'Birds');
    await expect(getButton(page, BIRD_ROW_LABEL)).toBeVisible();
  });

  await test.step('9: Future date rejected', async () => {
    await getButton(page, BIRD_ROW_LABEL).click();
    await getButton(page, 'Mark as seen').click();
    const dateField = page.getByLabel('Date', { exact: true });
    const today = await dateField.inputValue();
    await dateField.fill(dayjs(today).add(1, 'day').format('YYYY-MM-DD'));
    await getButton(page, 'Save').click();
    await expect(getText(page, 'Date cannot be in the future')).toBeVisible();
    await dateField.fill(today);
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Back').click();
  });

  await test.step('10: Questionnaire defaults and validation', async () => {
    await openTab(page, 'Home');
    await getButton(page, /^Questionnaire/).click();
    for (const label of [
      'This is my first visit',
      'Take a walk',
      '3 out of 5',
      'Walking maps',
      'Bird guide',
    ]) {
      await expect(page.getByLabel(label, { exact: true }).first()).toBeChecked();
    }
    await getButton(page, 'Clear: What did you come to do?').click();
    await getButton(page, 'Submit').click();
    await expect(
      page.getByRole('group', { name: 'What did you come to do?' }).getByRole('alert'),
    ).toBeInViewport();
  });

  await test.step('11: Offline questionnaire', async () => {
    await page.getByRole('checkbox', { name: 'Watch birds' }).click();
    await getButton(page, 'Submit').click();
    await expect(getText(page, 'Queued')).toBeVisible();
    await pressSimulatorControl(page, 'Network', /^Online$/);
    await expect(getText(page, 'Sent')).toBeVisible();
    expect(await server.database.query('SELECT answers FROM survey_responses')).toMatchObject([
      { answers: { purposes: ['野鳥の観察'] } },
    ]);
  });
});
