/** The questionnaire and its queue, against the real server and its database. */
import { expect, test } from './fixtures';
import { getButton, getText } from './fixtures/locators';

const VISIT_COUNT_LABEL = 'How often have you visited this park?';
const RATING_LABEL = 'How would you rate your visit?';
const ERROR_COLOR = 'rgb(185, 28, 28)';

const getItem = (page, name) => page.getByRole('group', { name });
const listAnswers = (server) => server.database.query('SELECT answers FROM survey_responses');

async function restartApp(page) {
  await page.reload();
  await getButton(page, /^Questionnaire/).click();
}

test.beforeEach(async ({ page, simulator }) => {
  await page.goto('/');
  await simulator.completeSetup();
  await getButton(page, /^Questionnaire/).click();
});

test('acceptance 10: Questionnaire defaults and validation', async ({ page, server }) => {
  for (const name of ['First visit', 'Walking', '3 out of 5']) {
    await expect(page.getByLabel(name, { exact: true })).toBeChecked();
  }
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(2);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await expect(page.getByRole('textbox')).toHaveValue('');
  await expect(getButton(page, /^Clear/)).toHaveCount(5);

  await getButton(page, `Clear: ${RATING_LABEL}`).click();
  await getButton(page, `Clear: ${VISIT_COUNT_LABEL}`).click();
  await getButton(page, 'Submit').click();

  for (const item of [getItem(page, VISIT_COUNT_LABEL), getItem(page, RATING_LABEL)]) {
    await expect(item.getByRole('alert')).toContainText('An answer is required');
    await expect(item.locator('> div')).toHaveCSS('border-top-color', ERROR_COLOR);
  }
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect(getItem(page, VISIT_COUNT_LABEL)).toBeInViewport({ ratio: 1 });
  expect(await listAnswers(server)).toEqual([]);
});

test('acceptance 11: Offline questionnaire', async ({ page, server, simulator }) => {
  await simulator.setNetworkState('offline');
  await page.getByRole('checkbox', { name: 'Birdwatching' }).click();
  await page.getByRole('textbox').fill('カワセミ 🐦');

  await getButton(page, 'Submit').dblclick();
  await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeVisible();
  await expect(getText(page, 'Queued')).toBeVisible();
  await restartApp(page);
  await expect(getText(page, 'Queued')).toBeVisible();
  expect(await listAnswers(server)).toEqual([]);

  await simulator.setNetworkState('online');
  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await listAnswers(server)).toEqual([
    {
      answers: {
        'visit-count': 'はじめて',
        activities: ['散策', '野鳥観察'],
        satisfaction: 3,
        transport: null,
        comment: 'カワセミ 🐦',
      },
    },
  ]);
});

test('a database outage fails a response after five attempts, and Resend delivers it', async ({
  page,
  server,
  simulator,
  errorMonitor,
}) => {
  errorMonitor.allowError(/status of 503/);
  const statuses = [];
  page.on('response', (response) => {
    if (response.url().endsWith('/survey')) statuses.push(response.status());
  });
  await server.database.setReachable(false);

  await getButton(page, 'Submit').click();
  await expect(async () => {
    await simulator.advanceClock(600_000);
    expect(await getText(page, 'Failed').isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
  await server.database.setReachable(true);
  await getButton(page, 'Resend').click();

  await expect(getText(page, 'Sent')).toBeVisible();
  expect(statuses).toEqual([503, 503, 503, 503, 503, 200]);
  expect(await listAnswers(server)).toHaveLength(1);
});

test("a captive portal's page does not count as sent", async ({ page, server }) => {
  await page.route('**/survey', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });

  await getButton(page, 'Submit').click();

  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await listAnswers(server)).toHaveLength(1);
});

test('a response is stored once when the app closes before the 200 arrives', async ({
  page,
  server,
}) => {
  await page.route('**/survey', (route) => route.fetch());
  await getButton(page, 'Submit').click();
  await expect.poll(() => listAnswers(server)).toHaveLength(1);
  await expect(getText(page, 'Queued')).toBeVisible();
  await page.route('**/survey', (route) => route.continue());

  await restartApp(page);

  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await listAnswers(server)).toHaveLength(1);
});

test('the text field stays in view when a keyboard shortens the page', async ({ page }) => {
  await page.getByRole('textbox').click();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
});
