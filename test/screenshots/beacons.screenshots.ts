import { defineScenario, expect } from './harness';
import { findBirdGuidance } from '../browser/fixtures';

async function prepareScenario({ page, server, simulator, selectText, getButton, getAreaButton }) {
  const content = await server.readContent();
  const { area, beacon } = findBirdGuidance(content);
  const areaBeacons = content.beacons.filter(({ areaId }) => areaId === area.id);
  const waitForText = (english, japanese) =>
    expect(
      page.getByText(selectText(english, japanese)).filter({ visible: true }).first(),
    ).toBeVisible();
  await page.goto('/');
  await simulator.completeSetup();
  return {
    content,
    area,
    areaBeacons,
    birdBeacon: beacon,
    waitForText,
    emitBeacon: ({ uuid, major, minor }, rssi = -60) =>
      simulator.emitBeacon({ uuid, major, minor, rssi }),
    async openMap() {
      await simulator.setLocation({ lat: beacon.lat, lon: beacon.lon, accuracyM: 8 });
      await getButton(/^Walking Maps/, /^散策マップ/).click();
      await getAreaButton(area).click();
    },
    async startWalk() {
      await getButton('Start walk', '散策を開始').click();
      await waitForText('Guidance is on', '案内はオンです');
    },
  };
}

defineScenario('guidance-status', async (context) => {
  const { page, simulator, getButton, getAreaButton, captureState } = context;
  const { content, area, areaBeacons, emitBeacon, openMap, startWalk, waitForText } =
    await prepareScenario(context);
  await openMap();
  await waitForText('Guidance starts', '散策を始めると');
  await captureState('ready');
  await simulator.executeSql('PRAGMA query_only = ON');
  await getButton('Start walk', '散策を開始').click();
  await waitForText('Could not start', '開始できませんでした');
  await captureState('start-failed');
  await getButton('Cancel', 'キャンセル').click();
  await simulator.executeSql('PRAGMA query_only = OFF');
  await startWalk();
  await captureState('on');

  await simulator.setBluetoothEnabled(false);
  await captureState('bluetooth-off');
  await simulator.setBluetoothEnabled(true);
  await simulator.setPermission('location', 'denied');
  await captureState('location-denied');
  await simulator.setPermission('location', 'granted');

  await simulator.setPermission('notifications', 'denied');
  await captureState('notifications-denied');
  await emitBeacon(areaBeacons[0]);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('banner');
  for (const beacon of areaBeacons) await emitBeacon(beacon);
  await waitForText(`${areaBeacons.length - 1} more`, `ほかに${areaBeacons.length - 1}件`);
  await captureState('banner-queue');
  await getButton('Dismiss all', 'すべて閉じる').click();

  await getButton('Route details', 'コースの詳細').click();
  await getButton(/Received/, /に受信/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureState('history');
  await getButton('Route details', 'コースの詳細').click();

  await simulator.advanceClock(6 * 3_600_000);
  await getButton('Dismiss', '案内を閉じる').click();
  await captureState('paused');

  await getButton(/^Back$/, /^戻る$/).click();
  const otherArea = content.areas.find(({ id }) => id !== area.id);
  await getAreaButton(otherArea).click();
  await getButton('Start walk', '散策を開始').click();
  await waitForText('End and start', '終了して開始');
  await captureState('second-walk');
});

defineScenario('notification-detail', async (context) => {
  const { page, server, simulator, getButton, captureState } = context;
  const { content, areaBeacons, birdBeacon, emitBeacon, openMap, startWalk, waitForText } =
    await prepareScenario(context);
  const pointBeacon = areaBeacons.find(
    ({ messageId }) => content.messages.find(({ id }) => id === messageId).targetType === 'poi',
  );
  await openMap();
  await startWalk();
  for (const [stateName, beacon] of Object.entries({ species: birdBeacon, point: pointBeacon })) {
    await emitBeacon(beacon);
    await page.getByTestId('simulator-notification').click();
    await captureState(stateName);
  }
  const { id } = (await simulator.listNotifications()).at(-1);

  await server.publishPack();
  await page.reload();
  await getButton(/^Update$/, /^更新/).click();
  await waitForText('Kodama Highlands', 'こだま高原');
  await simulator.openNotification(id);
  await waitForText('no longer on the map', '地図からなくなりました');
  await captureState('removed-target');

  await simulator.executeSql('DELETE FROM installed_pack');
  await page.reload();
  await simulator.openNotification(id);
  await waitForText('not on this phone', '端末にありません');
  await captureState('missing-pack');

  await simulator.executeSql('DELETE FROM guidance_deliveries');
  await page.reload();
  await simulator.openNotification(id);
  await waitForText('no longer available', '表示できません');
  await captureState('missing-message');
});

defineScenario('beacon-check', async (context) => {
  const { simulator, getButton, captureState } = context;
  const { content, emitBeacon, waitForText } = await prepareScenario(context);
  const [firstBeacon, secondBeacon, thirdBeacon] = content.beacons;
  await getButton(/^Settings$/, /^設定$/).click();
  await getButton(/^Beacon check/, /^ビーコン点検/).click();
  await waitForText('Not detected yet', '未検出');
  await captureState('none-detected');

  await emitBeacon(firstBeacon, -71);
  await simulator.advanceClock(60_000);
  await emitBeacon({ ...firstBeacon, minor: 999 }, -80);
  await emitBeacon(secondBeacon, -88);
  await emitBeacon(thirdBeacon, -63);
  await waitForText('Would trigger', '通知圏内');
  await captureState('detected');

  await simulator.setBluetoothEnabled(false);
  await simulator.advanceClock(60_000);
  await waitForText('No signal', '電波なし');
  await captureState('bluetooth-off');
});
