import { MS_PER_HOUR } from '@/utils';

import { FIXED_PACK_CONTENT } from '../../../../../dev/pack-server';
import { FakeDevice, flushPromises } from '../../../../../test/fakes';

const TRAILHEAD = { lat: 36.1, lon: 138.3 };
const TIME_LIMIT_MS = 6 * MS_PER_HOUR;
const EXPIRY_NOTIFICATION = {
  title: 'Walk paused after 6 hours',
  data: { screen: 'AreaMap', areaId: 'pond-loop' },
};

let device;
let services;

const getWalk = () => services.walks.store.getState().walk;

function listRunningResources() {
  return Object.entries({
    scan: device.beaconScanner.isScanning,
    watch: device.locationProvider.watchers.size > 0,
    backgroundUpdates: device.locationProvider.isUpdatingInBackground,
    expiryTask: device.backgroundTaskScheduler.isScheduled,
  }).flatMap(([name, isRunning]) => (isRunning ? [name] : []));
}

beforeEach(async () => {
  device = new FakeDevice();
  services = await device.completeSetup();
  await services.walks.startWalk('pond-loop');
  await flushPromises();
});
afterEach(() => jest.restoreAllMocks());

test('after Stop, no scan, location subscription or task remains', async () => {
  expect(listRunningResources()).toEqual(['scan', 'watch', 'backgroundUpdates', 'expiryTask']);
  await services.walks.endWalk();
  await flushPromises();
  expect(listRunningResources()).toEqual([]);
  services = await device.launchApp();
  expect(getWalk()).toBeNull();
});

test.each([
  ['the timer', () => device.clock.advanceTime(0)],
  ['a background fix', () => device.locationProvider.emitFix(TRAILHEAD)],
  ['the expiry task', () => device.backgroundTaskScheduler.runExpiryTask()],
  ['a resume', () => device.appLifecycle.setState('active')],
  [
    'a weak advertisement',
    () => device.beaconScanner.emitAdvertisement({ ...FIXED_PACK_CONTENT.beacons[0], rssi: -99 }),
  ],
])('%s stops everything at exactly 6 hours, and tells the user once', async (_name, emitEvent) => {
  device.appLifecycle.setState('background');
  device.clock.timeMs += TIME_LIMIT_MS - 1;
  await emitEvent();
  expect(getWalk().status).toBe('active');

  device.clock.timeMs += 1;
  await emitEvent();
  await emitEvent();
  await flushPromises();
  expect(getWalk().status).toBe('expired');
  expect(listRunningResources()).toEqual([]);
  await device.launchApp();
  expect(device.notificationScheduler.presentedNotifications).toMatchObject([EXPIRY_NOTIFICATION]);
});

test('a background fix resumes the walk after process death, with no component mounted', async () => {
  const walk = getWalk();
  device.appLifecycle.setState('background');
  services = await device.startProcess();
  await device.locationProvider.emitFix(TRAILHEAD);
  expect(getWalk()).toEqual(walk);
  expect(services.location.store.getState().fix).toMatchObject(TRAILHEAD);
  expect(listRunningResources()).toEqual(['scan', 'backgroundUpdates', 'expiryTask']);
});

test('the expiry task of a new process returns only after everything has stopped', async () => {
  device.appLifecycle.setState('background');
  services = await device.startProcess();
  device.clock.timeMs += TIME_LIMIT_MS;
  await device.backgroundTaskScheduler.runExpiryTask();
  expect(listRunningResources()).toEqual([]);
  expect(device.notificationScheduler.presentedNotifications).toMatchObject([EXPIRY_NOTIFICATION]);
});

test('a launch without a walk stops the tasks that an earlier process left', async () => {
  await device.database.runStatement('DELETE FROM current_walk');
  await device.launchApp();
  expect(listRunningResources()).toEqual([]);
});

test('a continued walk keeps its id and start time, and runs for another 6 hours', async () => {
  const { id, startedAtMs } = getWalk();
  device.clock.timeMs += TIME_LIMIT_MS;
  services = await device.launchApp();
  await services.walks.startWalk('pond-loop');
  device.clock.timeMs += TIME_LIMIT_MS - 1;
  services = await device.launchApp();
  expect(getWalk()).toMatchObject({ id, startedAtMs, status: 'active' });
});

test('starting the active walk again changes nothing, and another area replaces it', async () => {
  const walk = getWalk();
  device.clock.timeMs += MS_PER_HOUR;
  await services.walks.startWalk('pond-loop');
  expect(getWalk()).toBe(walk);
  await services.walks.startWalk('meadow-walk');
  expect(getWalk().id).not.toBe(walk.id);
  expect(listRunningResources()).toEqual(['watch', 'backgroundUpdates', 'expiryTask']);
});

test('setting the clock back a day does not add a day to the time limit', async () => {
  device.clock.timeMs -= 24 * MS_PER_HOUR;
  await device.locationProvider.emitFix(TRAILHEAD);
  device.clock.timeMs += TIME_LIMIT_MS;
  services = await device.launchApp();
  expect(getWalk().status).toBe('expired');
});

test('the time limit holds when the write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.database, 'runStatement').mockRejectedValue(new Error('SQLITE_FULL'));
  device.clock.timeMs += TIME_LIMIT_MS;
  await device.backgroundTaskScheduler.runExpiryTask();
  expect(listRunningResources()).toEqual([]);
  device.database.runStatement.mockRestore();
  await device.launchApp();
  expect(device.notificationScheduler.presentedNotifications).toHaveLength(1);
});

test('deleting the pack ends the walk', async () => {
  await services.contentPack.deletePack();
  await flushPromises();
  expect(getWalk()).toBeNull();
  expect(listRunningResources()).toEqual([]);
});

test('requests only undetermined permissions, and starts whatever the answer', async () => {
  await services.walks.endWalk();
  device.permissionProvider.dialogAnswer = 'denied';
  device.permissionProvider.setPermission('location', 'undetermined');
  device.permissionProvider.setPermission('bluetooth', 'denied');
  await flushPromises();
  await services.walks.startWalk('pond-loop');
  expect(device.permissionProvider.requestedNames).toEqual(['location']);
  expect(getWalk().status).toBe('active');
  expect(listRunningResources()).toEqual(['expiryTask']);
});
