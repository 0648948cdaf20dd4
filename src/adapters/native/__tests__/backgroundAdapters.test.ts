import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { flushPromises } from '../../../../test/fakes/FakeClock';
import { createExpoBackgroundTaskScheduler } from '../expoBackgroundTaskScheduler';
import { createExpoLocationProvider } from '../expoLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => {
  const taskNames = new Set();
  return {
    Accuracy: { High: 4 },
    ActivityType: { Fitness: 3 },
    watchPositionAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: async (name) => taskNames.has(name),
    startLocationUpdatesAsync: jest.fn(async (name) => taskNames.add(name)),
    async stopLocationUpdatesAsync(name) {
      if (!taskNames.delete(name)) throw new Error(`task "${name}" not found`);
    },
  };
});

const SERVICE_TEXT = { title: 'Walking', body: 'Guidance is on' };
const createLocation = (accuracy) => ({
  coords: { latitude: 35.6, longitude: 139.2, accuracy },
  timestamp: 1000.4,
});
const EXPECTED_FIX = { lat: 35.6, lon: 139.2, accuracyM: 8, timestampMs: 1000 };
let platformOverride;

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => platformOverride?.restore());

describe('location provider', () => {
  test.each(['startBackgroundUpdates', 'stopBackgroundUpdates'])(
    'a headless Android runtime always has one task run open, until %s',
    async (methodName) => {
      platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
      const provider = createExpoLocationProvider();
      const [, runTask] = defineTask.mock.lastCall;
      let openRunCount = 0;
      async function emitLocation() {
        openRunCount++;
        void runTask({ data: { locations: [createLocation(8)] } }).then(() => openRunCount--);
        await flushPromises();
      }

      await emitLocation();
      await emitLocation();
      expect(openRunCount).toBe(1);
      await provider[methodName](SERVICE_TEXT);
      await emitLocation();
      expect(openRunCount).toBe(0);
    },
  );

  test('watches without a distance filter or a system dialog', async () => {
    const [onFix, onError, remove] = [jest.fn(), jest.fn(), jest.fn()];
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const unsubscribe = await createExpoLocationProvider().watchPosition(onFix, onError);
    const [options, emitLocation, emitError] = Location.watchPositionAsync.mock.lastCall;
    [8, -1, 0, null].forEach((accuracy) => emitLocation(createLocation(accuracy)));
    emitError('services disabled');
    unsubscribe();

    expect(options).toMatchObject({ distanceInterval: 0, mayShowUserSettingsDialog: false });
    expect(onFix).toHaveBeenNthCalledWith(1, EXPECTED_FIX);
    expect(onFix.mock.calls.map(([fix]) => fix.accuracyM)).toEqual([8, null, null, null]);
    expect(onError).toHaveBeenCalledWith(new Error('services disabled'));
    expect(remove).toHaveBeenCalled();
  });

  test('starts its task as a foreground service that never pauses', async () => {
    await createExpoLocationProvider().startBackgroundUpdates(SERVICE_TEXT);
    expect(Location.startLocationUpdatesAsync).toHaveBeenLastCalledWith(
      defineTask.mock.lastCall[0],
      expect.objectContaining({
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: 'Walking', notificationBody: 'Guidance is on' },
      }),
    );
  });

  test('applies overlapping stops and starts in order', async () => {
    const provider = createExpoLocationProvider();
    await provider.startBackgroundUpdates(SERVICE_TEXT);
    await Promise.all([
      provider.stopBackgroundUpdates(),
      provider.stopBackgroundUpdates(),
      provider.startBackgroundUpdates(SERVICE_TEXT),
    ]);
    expect(await Location.hasStartedLocationUpdatesAsync(defineTask.mock.lastCall[0])).toBe(true);
  });

  test('passes task batches to the handler and skips task errors', async () => {
    const handler = jest.fn();
    createExpoLocationProvider().setBackgroundFixHandler(handler);
    const runTask = defineTask.mock.lastCall[1];
    await runTask({ data: null, error: { message: 'location unknown' } });
    await runTask({ data: { locations: [createLocation(8)] }, error: null });
    expect(handler.mock.calls).toEqual([[[EXPECTED_FIX]]]);
  });
});

describe('expiry task', () => {
  test('is scheduled at the minimum interval and cancelled', async () => {
    const scheduler = createExpoBackgroundTaskScheduler();
    const [taskName] = defineTask.mock.lastCall;
    await scheduler.scheduleExpiryTask();
    await scheduler.cancelExpiryTask();
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
    expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });

  test("reports the handler's outcome to the OS", async () => {
    createExpoBackgroundTaskScheduler().setExpiryHandler(
      jest.fn().mockRejectedValueOnce(new Error('locked')),
    );
    const runTask = defineTask.mock.lastCall[1];
    expect([await runTask(), await runTask()]).toEqual([2, 1]);
  });
});
