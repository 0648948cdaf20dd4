import { MS_PER_HOUR } from '@/utils';

import { BIRD_BEACON, POINT_BEACON, startGuidedWalk } from './guidanceFixture';
import { flushPromises } from '../../../../test/fakes';

afterEach(() => jest.restoreAllMocks());

test('a hit at -60 against -75 notifies once, and again after exactly 60 minutes', async () => {
  const { device, emitBeacon, listTitles } = await startGuidedWalk();
  await emitBeacon(POINT_BEACON, -60);
  device.clock.timeMs += MS_PER_HOUR - 1;
  await emitBeacon(POINT_BEACON, -60);
  expect(listTitles()).toEqual(['Boardwalk ahead']);
  device.clock.timeMs += 1;
  await emitBeacon(POINT_BEACON, -75);
  expect(listTitles()).toHaveLength(2);
});

test('no walk gives no scan and no notification, even for a late advertisement', async () => {
  const { device, services, emitBeacon, listTitles } = await startGuidedWalk();
  await services.walks.endWalk();
  expect(device.beaconScanner.isScanning).toBe(false);
  device.beaconScanner.isScanning = true;
  await emitBeacon(POINT_BEACON);
  expect(listTitles()).toEqual([]);
});

test('a weak, unknown or positive RSSI does not notify or start the cooldown', async () => {
  const { emitBeacon, listTitles } = await startGuidedWalk();
  for (const rssi of [-76, null, 0, 62, 127, NaN]) await emitBeacon(POINT_BEACON, rssi);
  expect(listTitles()).toEqual([]);
  await emitBeacon(POINT_BEACON, -75);
  expect(listTitles()).toHaveLength(1);
});

test('a burst gives one notification while the first hit is still being written', async () => {
  const { device, emitBeacon, listTitles } = await startGuidedWalk();
  const { executeScript } = device.database;
  let resumeWrite;
  jest.spyOn(device.database, 'executeScript').mockImplementationOnce(async (sql) => {
    await new Promise((resolve) => (resumeWrite = resolve));
    await executeScript(sql);
  });
  for (let hitIndex = 0; hitIndex < 20; hitIndex++) await emitBeacon(POINT_BEACON);
  expect(listTitles()).toEqual([]);
  resumeWrite();
  await flushPromises();
  expect(listTitles()).toEqual(['Boardwalk ahead']);
});

/** Terminates the process just before the database or notification call at `callIndex`. */
function terminateBeforeCall(device, callIndex) {
  const termination = { hasOccurred: false, remainingCallCount: callIndex };
  for (const [adapter, methodName] of [
    [device.database, 'executeScript'],
    [device.database, 'runStatement'],
    [device.notificationScheduler, 'presentNotification'],
  ]) {
    const callOriginal = adapter[methodName];
    jest.spyOn(adapter, methodName).mockImplementation((...callArguments) => {
      if (termination.remainingCallCount-- !== 0) return callOriginal(...callArguments);
      termination.hasOccurred = true;
      void device.terminateProcess();
      return new Promise(() => undefined);
    });
  }
  return termination;
}

test.each([
  ['its icon', () => undefined],
  ['the notification', (scheduler, notification) => scheduler.tapNotification(notification)],
])(
  'process death at any step, then a launch from %s, neither loses nor repeats a message',
  async (_launchSource, openNotification) => {
    const outcomes = new Set();
    for (let callIndex = 0; ; callIndex++) {
      const { device, emitBeacon, restartProcess, notifications } = await startGuidedWalk();
      const termination = terminateBeforeCall(device, callIndex);
      await emitBeacon(POINT_BEACON);
      jest.restoreAllMocks();
      if (!termination.hasOccurred) break;
      const storedHits = await device.database.queryRows('SELECT * FROM beacon_hits');
      outcomes.add(`written ${storedHits.length}, presented ${notifications.length}`);
      if (notifications[0]) openNotification(device.notificationScheduler, notifications[0]);

      await restartProcess();
      expect(notifications).toHaveLength(storedHits.length);
      await emitBeacon(POINT_BEACON);
      await restartProcess();
      expect(notifications).toHaveLength(1);
    }
    expect([...outcomes]).toEqual([
      'written 0, presented 0',
      'written 1, presented 0',
      'written 1, presented 1',
    ]);
  },
);

test('full storage still notifies once, and the message can be opened', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, services, emitBeacon, notifications } = await startGuidedWalk();
  jest.spyOn(device.database, 'runStatement').mockRejectedValue(new Error('SQLITE_FULL'));
  await emitBeacon(POINT_BEACON);
  await emitBeacon(POINT_BEACON);
  expect(notifications).toHaveLength(1);
  expect(services.guidance.store.getState().deliveries).toMatchObject([
    { id: notifications[0].data.deliveryId },
  ]);
});

test('a stored time in the future is clamped to now and saved', async () => {
  const { device, emitBeacon, restartProcess, notifications } = await startGuidedWalk();
  await emitBeacon(POINT_BEACON);
  device.clock.timeMs -= 24 * MS_PER_HOUR;
  await emitBeacon(POINT_BEACON);
  expect(notifications).toHaveLength(1);
  device.clock.timeMs += MS_PER_HOUR;
  await restartProcess();
  await emitBeacon(POINT_BEACON);
  expect(notifications).toHaveLength(2);
});

test('without permission, banners queue and survive process death until they are closed', async () => {
  const walk = await startGuidedWalk();
  await walk.setPermission('notifications', 'denied');
  walk.device.appLifecycle.setState('background');
  await walk.emitBeacon(POINT_BEACON);
  await walk.emitBeacon(BIRD_BEACON);
  await walk.restartProcess();
  expect(walk.listBannerTitles()).toEqual(['Boardwalk ahead', 'Listen for the bush warbler']);

  const { notifications } = walk.services;
  notifications.dismissBanner(notifications.store.getState().banners[0].id);
  await flushPromises();
  await walk.restartProcess();
  expect(walk.listBannerTitles()).toEqual(['Listen for the bush warbler']);
  expect(walk.listTitles()).toEqual([]);
});

test('a walk alert goes ahead of queued guidance', async () => {
  const walk = await startGuidedWalk();
  await walk.setPermission('notifications', 'denied');
  await walk.emitBeacon(POINT_BEACON);
  walk.device.clock.timeMs += 6 * MS_PER_HOUR;
  await walk.emitBeacon(BIRD_BEACON);
  expect(walk.listBannerTitles()).toEqual(['Walk paused after 6 hours', 'Boardwalk ahead']);
  await walk.services.walks.startWalk('pond-loop');
  expect(walk.listBannerTitles()).toEqual(['Boardwalk ahead']);
});

test('a message that is recovered an hour late is a banner, even with permission', async () => {
  const walk = await startGuidedWalk();
  await walk.setPermission('notifications', 'denied');
  await walk.emitBeacon(POINT_BEACON);
  await walk.setPermission('notifications', 'granted');
  walk.device.clock.timeMs += MS_PER_HOUR;
  await walk.restartProcess();
  expect(walk.listBannerTitles()).toEqual(['Boardwalk ahead']);
  expect(walk.listTitles()).toEqual([]);
});

test('a clock change during the write still gives a system notification', async () => {
  const { device, emitBeacon, listTitles } = await startGuidedWalk();
  const pendingHit = emitBeacon(POINT_BEACON);
  device.clock.timeMs += MS_PER_HOUR;
  await pendingHit;
  expect(listTitles()).toEqual(['Boardwalk ahead']);
});

test('a notification that the OS rejects becomes a banner', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, emitBeacon, listBannerTitles } = await startGuidedWalk();
  jest.spyOn(device.notificationScheduler, 'presentNotification').mockRejectedValue(new Error());
  await emitBeacon(POINT_BEACON);
  expect(listBannerTitles()).toEqual(['Boardwalk ahead']);
});

test('the message and the channel follow the language', async () => {
  const { device, services, emitBeacon, listTitles } = await startGuidedWalk();
  await services.preferences.updatePreferences({ language: 'ja' });
  await emitBeacon(POINT_BEACON);
  expect(listTitles()).toEqual(['この先は木道です']);
  expect(device.notificationScheduler.channelName).toBe('散策中の案内');
});

test('keeps every message of the current walk, and 100 in all after the next one', async () => {
  const beacons = Array.from({ length: 110 }, (_, minor) => ({
    ...POINT_BEACON,
    id: `beacon-${minor}`,
    minor,
  }));
  const walk = await startGuidedWalk({ beacons });
  const countStoredDeliveries = async () => {
    await walk.restartProcess();
    return walk.services.guidance.store.getState().deliveries.length;
  };
  for (const beacon of beacons.slice(1)) await walk.emitBeacon(beacon);
  expect(await countStoredDeliveries()).toBe(109);
  await walk.services.walks.endWalk();
  await walk.services.walks.startWalk('pond-loop');
  await walk.emitBeacon(beacons[0]);
  expect(await countStoredDeliveries()).toBe(100);
});
