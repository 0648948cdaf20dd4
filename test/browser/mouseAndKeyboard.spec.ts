import { expect, test } from './fixtures';
import { getButton, getText, openTab } from './fixtures/locators';

test('a double click does not press the control that replaces its target', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Get started').dblclick({ delay: 50 });
  await expect(getText(page, 'See where you are')).toBeVisible();

  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await getButton(page, 'Skip').click();
  await openTab(page, 'Birds');
  await getButton(page, 'Download').dblclick({ delay: 50 });
  await expect(getButton(page, 'Filters')).toBeVisible();
});

test('the map receives the pointer between the scale and the camera buttons', async ({
  page,
  simulator,
}) => {
  await page.goto('/');
  await simulator.completeSetup();
  await openTab(page, 'Maps');
  await getButton(page, /^Pond Loop/).click();

  await expect
    .poll(() =>
      getButton(page, 'Show the whole route').evaluate((button) => {
        const { left, bottom } = button.getBoundingClientRect();
        return (
          document.elementFromPoint(left - 40, bottom - 10)!.closest('.leaflet-container') !== null
        );
      }),
    )
    .toBe(true);
});

test('the mouse wheel and keyboard focus expand the map panel', async ({ page, simulator }) => {
  await page.goto('/');
  await simulator.completeSetup();
  await openTab(page, 'Maps');
  await getButton(page, /^Pond Loop/).click();
  const toggle = getButton(page, 'Route details');

  await getButton(page, 'Start walk').hover();
  await page.mouse.wheel(0, 100);
  await expect(toggle).toHaveAttribute('aria-expanded', 'true');
  await toggle.click();
  await expect(toggle).toHaveAttribute('aria-expanded', 'false');

  const pointRow = getButton(page, /^2\. /);
  await expect(pointRow).not.toBeInViewport();
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await page.keyboard.press('Tab');
  await expect(toggle).toHaveAttribute('aria-expanded', 'true');
});

test('Escape closes the simulator, then the sighting form beneath it', async ({
  page,
  simulator,
}) => {
  await page.goto('/');
  await simulator.completeSetup();
  await openTab(page, 'Birds');
  await getButton(page, /^Japanese Bush Warbler/).click();
  await getButton(page, 'Mark as seen').click();
  await getButton(page, 'Simulator').click();

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Back to app')).toBeHidden();
  await expect(getButton(page, 'Save')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Save')).toBeHidden();
});
