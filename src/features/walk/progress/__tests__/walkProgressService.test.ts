import { buildRouteFields } from '@yamabiko/schema';

import { FIXED_PACK_CONTENT } from '../../../../../dev/pack-server';
import { FakeDevice, flushPromises } from '../../../../../test/fakes';
import { leaveLoop, LOOP_AREA, LOOP_ROUTE, walkLoop } from '../../../../../test/fakes/walkFixture';

async function startWalk() {
  const device = new FakeDevice();
  const services = await device.completeSetup();
  await services.walks.startWalk(LOOP_AREA.id);
  await flushPromises();
  await walkLoop(device, 0, 20);
  return { device, services, notifications: device.notificationScheduler.presentedNotifications };
}

const getTracking = (services) => services.walkProgress.store.getState().snapshot?.tracking;

test('a detour in the background gives one notification, even across a restart', async () => {
  const { device, notifications } = await startWalk();
  device.appLifecycle.setState('background');
  await leaveLoop(device);
  await device.startProcess();
  await leaveLoop(device);

  expect(notifications).toMatchObject([
    {
      title: 'You are off the route',
      body: 'The route is 100 m to the north',
      data: { screen: 'AreaMap', areaId: LOOP_AREA.id },
    },
  ]);
});

describe.each([
  ['returning to the route', (device) => walkLoop(device, 20, 100)],
  ['ending the walk', (_device, services) => services.walks.endWalk()],
])('%s', (_name, endDeviation) => {
  test('removes the notification that an earlier process posted', async () => {
    const { device } = await startWalk();
    await leaveLoop(device);
    const services = await device.launchApp();
    expect(await device.notificationScheduler.listPresentedIds()).toHaveLength(1);

    await endDeviation(device, services);
    await flushPromises();
    expect(await device.notificationScheduler.listPresentedIds()).toEqual([]);
  });

  test('removes the banner', async () => {
    const { device } = await startWalk();
    device.permissionProvider.setPermission('notifications', 'denied');
    const services = await device.launchApp();
    await leaveLoop(device);
    expect(services.notifications.store.getState().banners).toHaveLength(1);

    await endDeviation(device, services);
    await flushPromises();
    expect(services.notifications.store.getState().banners).toEqual([]);
  });
});

test('the preference turns the notification off', async () => {
  const { device, services, notifications } = await startWalk();
  await services.preferences.updatePreferences({ offRouteAlert: false });
  device.appLifecycle.setState('background');
  await leaveLoop(device);
  expect(notifications).toEqual([]);
});

test.each([
  ['active', 0],
  ['background', 1],
])(
  'with the map open and the app %s, %i notifications are posted',
  async (state, expectedCount) => {
    const { device, services, notifications } = await startWalk();
    services.walkProgress.registerAlertDisplay();
    device.appLifecycle.setState(state);
    await leaveLoop(device);
    expect(notifications).toHaveLength(expectedCount);
  },
);

test('a process that a background fix launches continues the progress', async () => {
  const { device } = await startWalk();
  await walkLoop(device, LOOP_ROUTE.lengthM, 1000);
  device.appLifecycle.setState('background');
  const services = await device.startProcess();
  await walkLoop(device, 1000, 990);

  expect(getTracking(services)).toMatchObject({
    position: { offsetM: expect.closeTo(990, -2), direction: -1 },
    odometer: { walkedM: expect.closeTo(LOOP_ROUTE.lengthM - 990 + 40, -2) },
  });
});

test('a distant fix after a long rest adds no walked distance', async () => {
  const { device, services } = await startWalk();
  const [{ lat, lon }] = LOOP_ROUTE.vertices;
  for (let fixIndex = 0; fixIndex < 180; fixIndex += 1) {
    device.clock.timeMs += 10_000;
    await device.locationProvider.emitFix({ lat, lon });
  }
  const { walkedM } = getTracking(services).odometer;

  device.clock.timeMs += 10_000;
  await device.locationProvider.emitFix({ lat: lat - 0.01, lon });
  expect(getTracking(services)).toMatchObject({ distantFixCount: 1, odometer: { walkedM } });
});

test('a jump to the far side of the route adds no walked distance', async () => {
  const { device, services } = await startWalk();
  const farOffsetM = LOOP_ROUTE.lengthM / 2;
  await walkLoop(device, farOffsetM, farOffsetM + 50);
  expect(getTracking(services).odometer.walkedM).toBeLessThan(100);
});

test('an expired walk ignores fixes, and keeps its progress when it is continued', async () => {
  const { device, services, notifications } = await startWalk();
  await walkLoop(device, 20, 300);
  services.location.acquirePosition();
  device.clock.timeMs += 6 * 3_600_000;
  await leaveLoop(device);
  expect(notifications.map(({ title }) => title)).not.toContain('You are off the route');

  await services.walks.startWalk(LOOP_AREA.id);
  await walkLoop(device, 300, 400);
  expect(getTracking(services).odometer.walkedM).toBeCloseTo(400, -2);
});

test('ending a walk deletes its stored position, and the next walk starts from zero', async () => {
  const { device, services } = await startWalk();
  await walkLoop(device, 20, 300);
  await services.walks.endWalk();
  await flushPromises();
  expect(await device.database.queryRows('SELECT * FROM walk_progress')).toEqual([]);

  await services.walks.startWalk(LOOP_AREA.id);
  expect(getTracking(services).odometer.walkedM).toBe(0);
});

test('a pack update that shortens the route keeps the distance walked and matches again', async () => {
  const { device, services } = await startWalk();
  await walkLoop(device, 20, 900);
  const areas = FIXED_PACK_CONTENT.areas.with(0, {
    ...LOOP_AREA,
    ...buildRouteFields(LOOP_ROUTE.vertices.slice(7)),
  });
  await device.packServer.publishPack({ version: 2, content: { ...FIXED_PACK_CONTENT, areas } });
  await services.contentPack.downloadPack();
  await walkLoop(device, 900, 1000);

  expect(getTracking(services)).toMatchObject({
    position: { offsetM: expect.closeTo(1000 - LOOP_ROUTE.vertexOffsetsM[7], -2) },
    odometer: { walkedM: expect.closeTo(1000, -2) },
  });
});
