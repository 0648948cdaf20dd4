import { defineScenario, expect } from './harness';
import { buildPackFiles } from '../../dev/pack-server';

defineScenario('content-pack', async ({ page, server, simulator, getButton, captureState }) => {
  const deleteButton = getButton('Delete content', 'コンテンツを削除');
  const captureCard = async (stateName: string, button = deleteButton) => {
    await button.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await captureState(stateName);
  };

  await page.goto('/');
  await simulator.completeSetup();
  await getButton('Settings', '設定').click();
  await captureCard('ready');

  const files = buildPackFiles();
  for (const name of ['a', 'b', 'c']) files.set(`photos/${name}.png`, new Uint8Array(2_500_000));
  await server.publishPack({ files });
  await simulator.setNetworkState('offline');
  await simulator.setNetworkState('online');
  await captureCard('update-available', getButton('Update', '更新'));

  // The third request is never answered, which keeps the download in progress.
  let routeCount = 0;
  await page.route('**/pack/parts/*.zip', (route) => ++routeCount === 3 || route.continue());
  await getButton('Update', '更新').click();
  await expect.poll(() => routeCount).toBe(3);
  await captureCard('updating', getButton('Cancel', 'キャンセル'));

  await simulator.advanceClock(30_000);
  await captureCard('update-failed', getButton('Retry', '再試行'));
  await getButton('Back', '戻る').click();
  await captureState('update-failed-banner');

  await getButton('Settings', '設定').click();
  await deleteButton.click();
  await captureState('delete-confirmation');
  await getButton('Delete', '削除').click();
  await captureCard('not-downloaded', getButton('Download', 'ダウンロード'));
});
