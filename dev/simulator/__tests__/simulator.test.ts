import { computeDistanceM } from '@yamabiko/schema';

import { createSimulator } from '../createSimulator';
import { loadDeviceStore, setPermission } from '../deviceStore';
import { computeSpeedFactor } from '../routeReplayer';

const GRANTED = { location: 'granted', bluetooth: 'granted', notifications: 'granted' };
const ADVERTISEMENT = { uuid: 'ABCD', major: 1, minor: 2, rssi: -60 };
const AREA = {
  id: 'ridge',
  routeGeoJson: JSON.stringify({
    coordinates: [
      [132, 35],
      [132, 35],
      [132, 35.01],
      [132, 35.02],
      [132, 35.02],
    ],
  }),
};

function rejectOnAbort({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

async function createTestSimulator(items = new Map()) {
  const deviceStore = await loadDeviceStore({
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  });
  deviceStore.setState({ permissions: GRANTED, position: { lat: 35, lon: 132, accuracyM: 5 } });
  const { adapters, replayer } = createSimulator(deviceStore, {
    httpClient: { sendRequest: rejectOnAbort },
    archiveDownloader: { downloadArchive: rejectOnAbort },
  });
  return { ...adapters, deviceStore, replayer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('advancing the clock fires due timeouts in order and shortens the others', async () => {
  const { clock } = await createTestSimulator();
  const firedDelays = [];
  for (const delayMs of [9000, 2000, 1000])
    clock.scheduleTimeout(() => firedDelays.push(delayMs), delayMs);
  clock.scheduleTimeout(() => firedDelays.push('cancelled'), 500)();
  clock.advanceTime(8000);
  expect(firedDelays).toEqual([1000, 2000]);
  jest.advanceTimersByTime(1000);
  expect(firedDelays).toEqual([1000, 2000, 9000]);
});

test.each([
  { isBluetoothEnabled: false },
  { isLocationServicesEnabled: false },
  { isPreciseLocationEnabled: false },
  { permissions: { ...GRANTED, bluetooth: 'denied' } },
  { permissions: { ...GRANTED, location: 'undetermined' } },
])('an advertisement needs a running scan and is lost with %j', async (changes) => {
  const { beaconScanner, deviceStore } = await createTestSimulator();
  const listener = jest.fn();
  beaconScanner.subscribeToAdvertisements(listener);
  beaconScanner.emitAdvertisement(ADVERTISEMENT);
  await beaconScanner.startScan(['abcd']);
  beaconScanner.emitAdvertisement(ADVERTISEMENT);
  deviceStore.setState(changes);
  beaconScanner.emitAdvertisement(ADVERTISEMENT);
  expect(listener.mock.calls).toEqual([[{ ...ADVERTISEMENT, uuid: 'abcd' }]]);
});

test('a stationary position repeats, and only to the background handler while locked', async () => {
  const { locationProvider, deviceStore } = await createTestSimulator();
  const onFix = jest.fn();
  const handleFixes = jest.fn(async () => {});
  locationProvider.setBackgroundFixHandler(handleFixes);
  await locationProvider.watchPosition(onFix, jest.fn());
  await locationProvider.startBackgroundUpdates({ title: '', body: '' });
  jest.advanceTimersByTime(6500);
  deviceStore.setState({ isScreenLocked: true });
  jest.advanceTimersByTime(6000);
  expect(onFix).toHaveBeenCalledTimes(3);
  expect(handleFixes).toHaveBeenCalledTimes(5);
});

test('a permission change repeats the active state unless locked, and a denial is final', async () => {
  const { appLifecycle, permissionProvider, deviceStore } = await createTestSimulator();
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  setPermission(deviceStore, 'location', 'denied');
  deviceStore.setState({ isScreenLocked: true });
  setPermission(deviceStore, 'bluetooth', 'undetermined');
  expect(listener.mock.calls.flat()).toEqual(['active', 'background']);
  expect((await permissionProvider.requestPermission('location')).state).toBe('denied');
  expect((await permissionProvider.requestPermission('bluetooth')).state).toBe('granted');
});

test('going offline fails requests in progress and new ones', async () => {
  const { httpClient, archiveDownloader, deviceStore } = await createTestSimulator();
  const request = httpClient.sendRequest({ method: 'GET', url: '/pack/manifest', timeoutMs: 1000 });
  deviceStore.setState({ isHostOnline: false });
  await expect(request).rejects.toMatchObject({ name: 'HttpTransportError', reason: 'network' });
  await expect(archiveDownloader.downloadArchive({ url: '/pack/1.zip' })).rejects.toMatchObject({
    name: 'ArchiveDownloadError',
    reason: 'network',
  });
});

test('an expiry task that is due offline runs after reconnecting', async () => {
  const { backgroundTaskScheduler, clock, deviceStore } = await createTestSimulator();
  const handleExpiry = jest.fn(async () => {});
  backgroundTaskScheduler.setExpiryHandler(handleExpiry);
  await backgroundTaskScheduler.scheduleExpiryTask();
  deviceStore.setState({ isNetworkEnabled: false });
  clock.advanceTime(3_600_000);
  expect(handleExpiry).not.toHaveBeenCalled();
  deviceStore.setState({ isNetworkEnabled: true });
  jest.advanceTimersByTime(1);
  expect(handleExpiry).toHaveBeenCalledTimes(1);
});

test('a one-minute replay reaches the finish at walking speed, with RSSI peaking at the beacon', async () => {
  const { beaconScanner, locationProvider, replayer } = await createTestSimulator();
  const fixes = [];
  const readings = [];
  await locationProvider.watchPosition((fix) => fixes.push(fix), jest.fn());
  beaconScanner.subscribeToAdvertisements(({ rssi }) => readings.push(rssi));
  await beaconScanner.startScan(['abcd']);
  replayer.startReplay({
    area: AREA,
    beacons: [{ ...ADVERTISEMENT, lat: 35.01, lon: 132 }],
    speedFactor: computeSpeedFactor(AREA, 60_000),
  });
  jest.advanceTimersByTime(60_200);

  const [firstFix, lastFix] = [fixes[0], fixes.at(-1)];
  const durationSec = (lastFix.timestampMs - firstFix.timestampMs) / 1000;
  expect(replayer.store.getState().progress.isRunning).toBe(false);
  expect(lastFix.lat).toBeCloseTo(35.02, 6);
  expect(computeDistanceM(firstFix, lastFix) / durationSec).toBeCloseTo(1.1, 1);
  expect(Math.max(...readings)).toBeGreaterThan(-55);
  expect(Math.max(readings[0], readings.at(-1))).toBeLessThan(-80);
});

test('the state survives a restart', async () => {
  const items = new Map();
  const first = await createTestSimulator(items);
  first.clock.advanceTime(5000);
  await first.notificationScheduler.presentNotification({
    id: 'n1',
    title: 'T',
    body: 'B',
    data: {},
  });
  const second = await createTestSimulator(items);
  expect(second.deviceStore.getState()).toMatchObject({
    clockOffsetMs: 5000,
    notifications: [{ id: 'n1' }],
  });
});
