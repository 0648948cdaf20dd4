import fc from 'fast-check';

import { createAndroidBeaconScanner } from '../beacons/androidBeaconScanner';

const mockManager = {
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  onStateChange: jest.fn(),
};
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));

const BEACON_DEVICE = { manufacturerData: 'TAACFeLFbbXf+0jSsGDQ9acQluAAZAAAxQ==', rssi: -70 };
let scanListener;
let startTimesMs;

function createScanner() {
  scanListener = null;
  startTimesMs = [];
  mockManager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) => {
    // The library leaks a scan that is not stopped before the next one starts.
    if (scanListener) throw new Error('a scan is already running');
    scanListener = listener;
    startTimesMs.push(Date.now());
  });
  mockManager.stopDeviceScan.mockImplementation(async () => {
    scanListener = null;
  });
  return createAndroidBeaconScanner();
}

/** Moves the clock without running timers, as Android does in the background. */
function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports iBeacons from a low-latency scan until the listener unsubscribes', async () => {
  const scanner = createScanner();
  const listener = jest.fn();
  const unsubscribe = scanner.subscribeToAdvertisements(listener);
  await scanner.startScan([]);
  scanListener(null, BEACON_DEVICE);
  scanListener(null, { manufacturerData: null, rssi: -40 });
  unsubscribe();
  scanListener(null, BEACON_DEVICE);

  expect(mockManager.startDeviceScan).toHaveBeenLastCalledWith(null, { scanMode: 2 }, scanListener);
  expect(listener.mock.calls).toEqual([
    [{ uuid: 'e2c56db5-dffb-48d2-b060-d0f5a71096e0', major: 100, minor: 0, rssi: -70 }],
  ]);
});

test.each([
  ['position fixes', (scanner) => scanner.maintainScan()],
  ['advertisements', () => scanListener(null, BEACON_DEVICE)],
])('no scan lasts 5 minutes in 6 hours driven only by %s', async (_description, emitEvent) => {
  const scanner = createScanner();
  await scanner.startScan([]);
  let longestScanMs = 0;
  for (let elapsedMs = 0; elapsedMs < 6 * 3_600_000; elapsedMs += 5000) {
    advanceClock(5000);
    longestScanMs = Math.max(longestScanMs, Date.now() - startTimesMs.at(-1));
    emitEvent(scanner);
  }
  expect(longestScanMs).toBe(240_000);
  expect(jest.getTimerCount()).toBe(0);
});

test('any sequence stays under 5 starts per 30 s and ends in the requested state', async () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom('startScan', 'stopScan', 'maintainScan'), fc.nat(2000)),
    { minLength: 60, maxLength: 100 },
  );
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const scanner = createScanner();
      let isRequested = false;
      for (const [methodName, delayMs] of sequence) {
        advanceClock(delayMs);
        await scanner[methodName]([]);
        if (methodName !== 'maintainScan') isRequested = methodName === 'startScan';
      }
      advanceClock(30_001);
      scanner.maintainScan();

      expect(scanListener !== null).toBe(isRequested);
      startTimesMs.slice(4).forEach((timeMs, index) => {
        expect(timeMs - startTimesMs[index]).toBeGreaterThan(30_000);
      });
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('restarts after the system clock is set back', async () => {
  const scanner = createScanner();
  await scanner.startScan([]);
  advanceClock(-3_600_000);
  scanner.maintainScan();
  expect(startTimesMs).toHaveLength(2);
});

test('a stop during a start leaves no scan running', async () => {
  const scanner = createScanner();
  await Promise.all([scanner.startScan([]), scanner.stopScan()]);
  expect(scanListener).toBeNull();
});

test('a scan error ends the scan until it is started again', async () => {
  const scanner = createScanner();
  const listener = jest.fn();
  scanner.subscribeToScanErrors(listener);
  await scanner.startScan([]);
  const error = new Error('BluetoothLE is powered off');
  scanListener(error, null);
  advanceClock(300_000);
  scanner.maintainScan();
  expect(listener.mock.calls).toEqual([[error]]);
  expect(scanListener).toBeNull();

  await scanner.startScan([]);
  expect(scanListener).not.toBeNull();
});

test('a rejected start can be retried', async () => {
  const scanner = createScanner();
  mockManager.startDeviceScan.mockRejectedValueOnce(new Error('destroyed'));
  await expect(scanner.startScan([])).rejects.toThrow('destroyed');
  await scanner.startScan([]);
  expect(scanListener).not.toBeNull();
});

test('maps radio states, starting with the current one', () => {
  const listener = jest.fn();
  createScanner().subscribeToRadioState(listener);
  const [emitState, emitsCurrentState] = mockManager.onStateChange.mock.lastCall;
  ['PoweredOn', 'PoweredOff', 'Unsupported', 'Resetting'].forEach((state) => emitState(state));
  expect(emitsCurrentState).toBe(true);
  expect(listener.mock.calls.flat()).toEqual(['on', 'off', 'unsupported', 'unknown']);
});
