import { defineScenario } from './harness';

defineScenario('onboarding', async ({ page, selectText, captureState }) => {
  const getButton = (english: string, japanese: string) =>
    page.getByRole('button', { name: selectText(english, japanese), exact: true });

  await page.goto('/');
  await getButton('Get started', 'はじめる').waitFor();
  await captureState('welcome');

  await getButton('Get started', 'はじめる').click();
  for (const permissionName of ['location', 'bluetooth', 'notifications']) {
    await captureState(permissionName);
    await getButton('Skip', 'スキップ').click();
  }
});
