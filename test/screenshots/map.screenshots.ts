import { defineScenario, expect, type ScenarioContext } from './harness';
import { walkAlongRoute } from '../browser/fixtures/walkAlongRoute';

async function openAreaList({ page, server, simulator, getButton }: ScenarioContext) {
  await page.goto('/');
  await simulator.completeSetup();
  await getButton(/^Walking Maps/, /^散策マップ/).click();
  return server.readContent();
}

defineScenario('map', async (context) => {
  const { page, simulator, selectText, getButton, getAreaButton, captureState } = context;
  const { areas, points } = await openAreaList(context);
  await captureState('area-list');

  await simulator.setGpsSignalEnabled(false);
  await getAreaButton(areas[0]).click();
  await captureState('finding-position');

  await simulator.setGpsSignalEnabled(true);
  await expect(page.getByTestId('map-marker-position')).toBeVisible();
  await captureState('overview');

  await getButton('Route details', 'コースの詳細').click();
  await captureState('panel-expanded');

  await page.getByRole('button', { name: /^1\. / }).click();
  await captureState('point-sheet');

  await getButton('Show on the map', '地図で見る').click();
  await captureState('point-centered');

  await getButton('Show the whole route', 'コース全体を表示').click();
  await simulator.setLocation({ lat: points[0].lat + 0.2, lon: points[0].lon, accuracyM: 10 });
  await captureState('outside-area');

  await simulator.setPermission('location', 'denied');
  await expect(
    page.getByText(selectText('Location is off', '位置情報がオフです'), { exact: true }),
  ).toBeVisible();
  await captureState('location-off');
});

defineScenario('map-walk', async (context) => {
  const { page, simulator, getButton, getAreaButton, openTab, captureState } = context;
  const { areas } = await openAreaList(context);
  const [area] = areas.toSorted((first, second) => second.durationMin - first.durationMin);
  await getAreaButton(area).click();
  await walkAlongRoute(page, area, 0, 0);
  await captureState('before-start');

  await getButton('Start walk', '散策を開始').click();
  await expect(getButton('Stop', '終了')).toBeVisible();
  const position = await walkAlongRoute(page, area, 0, 0.3);
  await captureState('walking');

  for (const longitudeOffset of [0.0028, 0.0029, 0.003]) {
    await simulator.advanceClock(5000);
    await simulator.setLocation({
      ...position,
      lon: position.lon + longitudeOffset,
      accuracyM: 35,
    });
  }
  await captureState('off-route');

  await walkAlongRoute(page, area, 0.3, 0.7);
  await simulator.setGpsSignalEnabled(false);
  await simulator.advanceClock(180_000);
  await captureState('stale-position');

  await openTab('Home', 'ホーム');
  await captureState('home');

  await simulator.advanceClock(6 * 3_600_000);
  await simulator.setGpsSignalEnabled(true);
  await page.reload();
  await getButton(/^Walk paused/, /^6時間経過/).dispatchEvent('click');
  await expect(getButton('Stop', '終了')).toBeVisible();
  await captureState('paused');

  await getButton('Continue walk', '散策を再開').click();
  await getButton('Stop', '終了').click();
  await captureState('stop-confirmation');

  await getButton('Keep walking', '続ける').click();
  await walkAlongRoute(page, area, 0.7, 1);
  await captureState('finish');

  await getButton('End walk', '散策を終える').click();
  await expect(getButton('Done', '完了')).toBeVisible();
  await captureState('summary');
});
