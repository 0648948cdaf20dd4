import { defineScenario, expect } from './harness';
import { finishOnboarding } from '../browser/fixtures';

defineScenario('home', async ({ page, server, simulator, getButton, captureState }) => {
  await page.goto('/');
  await finishOnboarding(page);
  await expect(getButton('Download', 'ダウンロード')).toBeVisible();
  await captureState('no-content');

  // A handler that never answers keeps the download in progress.
  await page.route('**/pack/**/*.zip', () => undefined);
  await getButton('Download', 'ダウンロード').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState('downloading');

  await simulator.setNetworkState('offline');
  await expect(getButton('Retry', '再試行')).toBeVisible();
  await captureState('download-failed');

  await page.unrouteAll();
  await simulator.setNetworkState('online');
  await simulator.completeSetup();
  await captureState('ready');

  await server.publishPack();
  await page.reload();
  await expect(getButton('Update', '更新')).toBeVisible();
  await captureState('update-available');
});
