import { defineScenario } from './harness';

defineScenario('onboarding', async ({ page, getButton, captureState }) => {
  await page.goto('/');
  await getButton('Get started', 'はじめる').waitFor();
  await captureState('welcome');

  await getButton('Get started', 'はじめる').click();
  for (const permissionName of ['location', 'bluetooth', 'notifications']) {
    await captureState(permissionName);
    await getButton('Skip', 'スキップ').click();
  }
});
