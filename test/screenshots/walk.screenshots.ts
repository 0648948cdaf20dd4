import { defineScenario, expect } from './harness';
import { findBirdGuidance } from '../browser/fixtures';

defineScenario('walk', async (context) => {
  const { page, server, simulator, getButton, getAreaButton, captureState } = context;
  const { area, beacon } = findBirdGuidance(await server.readContent());
  await page.goto('/');
  await simulator.completeSetup();

  await getButton(/^Walking Maps/, /^散策マップ/).click();
  const areaButton = getAreaButton(area);
  await expect(areaButton).toBeVisible();
  await captureState('area-list');

  await areaButton.click();
  await simulator.setLocation({ lat: beacon.lat, lon: beacon.lon, accuracyM: 8 });
  await getButton('Start walk', '散策を開始').click();
  await expect(getButton('Stop', '終了')).toBeVisible();
  await captureState('area-map');

  await simulator.emitBeacon({
    uuid: beacon.uuid,
    major: beacon.major,
    minor: beacon.minor,
    rssi: -60,
  });
  await page.getByTestId('simulator-notification').click();
  const guideButton = getButton('Open in the guide', '図鑑で見る');
  await expect(guideButton).toBeVisible();
  await captureState('notification-detail');

  await guideButton.click();
  await expect(getButton(/^Play /, /を再生$/).first()).toBeVisible();
  await captureState('species-detail');
});
