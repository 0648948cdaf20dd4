import { FakeDevice, flushPromises } from '../../../../test/fakes';

const POSITION = { lat: 36.1, lon: 138.3 };
const SERVICE_TEXT = { title: 'Walk in progress', body: '' };

async function launchLocationService() {
  const device = new FakeDevice();
  const { location } = await device.launchApp();
  const timestamps = [];
  location.store.subscribe(({ fix }) => fix && timestamps.push(fix.timestampMs));
  return { device, provider: device.locationProvider, location, timestamps };
}

afterEach(() => jest.restoreAllMocks());

test('shares one watch until the last reference is released', async () => {
  const { provider, location } = await launchLocationService();
  const [releaseFirst, releaseSecond] = [location.acquirePosition(), location.acquirePosition()];
  releaseFirst();
  releaseFirst();
  await flushPromises();
  expect(provider.watchers.size).toBe(1);
  releaseSecond();
  await flushPromises();
  expect(provider.watchers.size).toBe(0);
});

test('publishes each fix once and in time order, in the foreground and the background', async () => {
  const { device, provider, location, timestamps } = await launchLocationService();
  await location.setBackgroundUpdates(SERVICE_TEXT);
  for (const timestampMs of [1000, 3000]) await provider.emitFix({ ...POSITION, timestampMs });
  await device.clock.advanceTime(20_000);
  device.appLifecycle.setState('background');
  for (const timestampMs of [2000, 4000]) await provider.emitFix({ ...POSITION, timestampMs });
  expect(timestamps).toEqual([1000, 3000, 4000]);
});

test('keeps publishing after the system clock is set back', async () => {
  const { device, provider, location, timestamps } = await launchLocationService();
  await location.setBackgroundUpdates(SERVICE_TEXT);
  await provider.emitFix(POSITION);
  device.clock.timeMs -= 3_600_000;
  await provider.emitFix(POSITION);
  expect(timestamps).toEqual([device.clock.timeMs + 3_600_000, device.clock.timeMs]);
});

test('follows the location services switch without a lifecycle event', async () => {
  const { device, provider, location } = await launchLocationService();
  location.acquirePosition();
  await flushPromises();
  await provider.emitFix(POSITION);
  provider.areServicesEnabled = false;
  await device.clock.advanceTime(5000);
  expect(location.store.getState()).toMatchObject({ isAvailable: false, fix: null });

  provider.areServicesEnabled = true;
  await device.clock.advanceTime(5000);
  await provider.emitFix(POSITION);
  expect(location.store.getState()).toMatchObject({ isAvailable: true, fix: POSITION });
});

test('restarts a watch that ended with an error', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, provider, location } = await launchLocationService();
  const watchPosition = jest.spyOn(provider, 'watchPosition');
  location.acquirePosition();
  await flushPromises();
  const [, emitError] = watchPosition.mock.lastCall;
  emitError(new Error('location is unavailable'));
  expect(provider.watchers.size).toBe(0);
  await device.clock.advanceTime(5000);
  expect(provider.watchers.size).toBe(1);
});

test('defers background updates until the app is in the foreground with permission', async () => {
  const { device, provider, location } = await launchLocationService();
  device.appLifecycle.setState('background');
  await location.setBackgroundUpdates(SERVICE_TEXT);
  expect(provider.isUpdatingInBackground).toBe(false);
  expect(location.store.getState().hasBackgroundFailure).toBe(false);
  await location.setBackgroundUpdates(null);

  device.permissionProvider.setPermission('location', 'denied');
  await flushPromises();
  await location.setBackgroundUpdates(SERVICE_TEXT);
  expect(provider.isUpdatingInBackground).toBe(false);
  device.permissionProvider.setPermission('location', 'granted');
  await flushPromises();
  expect(provider.isUpdatingInBackground).toBe(true);
});

test('reports and retries background updates that the OS refused', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, provider, location } = await launchLocationService();
  jest.spyOn(provider, 'startBackgroundUpdates').mockRejectedValueOnce(new Error('not allowed'));
  await location.setBackgroundUpdates(SERVICE_TEXT);
  expect(location.store.getState().hasBackgroundFailure).toBe(true);
  await device.clock.advanceTime(5000);
  expect(location.store.getState().hasBackgroundFailure).toBe(false);
  expect(provider.isUpdatingInBackground).toBe(true);
});
