import { expect, test } from '@playwright/test';

import {
  listAxeViolations,
  listUnreachableControls,
} from '../screenshots/harness/accessibilityInspector';

test('the accessibility inspector reports unlabelled, small and clipped controls', async ({
  page,
}) => {
  await page.setContent(`
    <button style="width: 44px; height: 44px"></button>
    <button aria-label="small" style="width: 44px; height: 30px"></button>
    <button aria-label="clipped" style="position: fixed; left: -20px; width: 44px; height: 44px"></button>`);

  expect(await listAxeViolations(page)).toContainEqual(expect.stringMatching(/^button-name: /));
  expect(await listUnreachableControls(page)).toEqual([
    expect.stringMatching(/^small: 44 x 30/),
    'clipped: 44 x 44 at x = -20',
  ]);
});
