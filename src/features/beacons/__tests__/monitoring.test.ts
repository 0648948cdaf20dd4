import {
  BIRD_BEACON,
  FOREIGN_UUID,
  POINT_BEACON,
  startGuidedWalk,
  SUMMIT_BEACON,
} from './guidanceFixture';
import { BEACON_UUID, FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { buildCheckRows, classifySignal } from '../domain/beaconCheck';

afterEach(() => jest.restoreAllMocks());

const getPermissionState = (isMet) => (isMet ? 'granted' : 'denied');

test.each(
  Object.entries({
    bluetoothPermission: (walk, isMet) =>
      walk.setPermission('bluetooth', getPermissionState(isMet)),
    locationPermission: (walk, isMet) => walk.setPermission('location', getPermissionState(isMet)),
    approximateLocation: (walk, isMet) =>
      walk.setPermission('location', 'granted', { isApproximate: !isMet }),
    bluetoothOff: ({ device }, isMet) => device.beaconScanner.setRadioState(isMet ? 'on' : 'off'),
    locationServicesOff: ({ device }, isMet) => {
      device.locationProvider.areServicesEnabled = isMet;
      return device.clock.advanceTime(5000);
    },
  }),
)('reports %s, stops the scan, and recovers by itself', async (blocker, setCondition) => {
  const walk = await startGuidedWalk();
  await setCondition(walk, false);
  expect(walk.services.guidance.scanStore.getState().blocker).toBe(blocker);
  expect(walk.device.beaconScanner.isScanning).toBe(false);

  await setCondition(walk, true);
  await walk.emitBeacon(POINT_BEACON);
  expect(walk.services.guidance.scanStore.getState().blocker).toBeNull();
  expect(walk.notifications).toHaveLength(1);
});

test('background fixes alone maintain the scan, and retry a failed one after 10 s', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, services } = await startGuidedWalk();
  const maintainScan = jest.spyOn(device.beaconScanner, 'maintainScan');
  device.appLifecycle.setState('background');
  device.beaconScanner.emitScanError(new Error('scan failed'));
  const states = [];
  for (let fixIndex = 0; fixIndex < 3; fixIndex++) {
    maintainScan.mockClear();
    device.clock.timeMs += 5000;
    await device.locationProvider.emitFix(POINT_BEACON);
    expect(maintainScan).toHaveBeenCalled();
    states.push([
      device.beaconScanner.isScanning,
      services.guidance.scanStore.getState().hasFailed,
    ]);
  }
  expect(states).toEqual([
    [false, true],
    [true, true],
    [true, false],
  ]);
});

test('a scan that Bluetooth ended restarts as soon as the radio is on', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { beaconScanner } = (await startGuidedWalk()).device;
  beaconScanner.emitScanError(new Error('Bluetooth is powered off'));
  for (const state of ['off', 'unknown']) beaconScanner.setRadioState(state);
  expect(beaconScanner.isScanning).toBe(false);
  beaconScanner.setRadioState('on');
  expect(beaconScanner.isScanning).toBe(true);
});

test('does not observe the radio without a walk, since that can show a dialog on iOS', async () => {
  const { device, services, restartProcess } = await startGuidedWalk();
  await services.walks.endWalk();
  const subscribeToRadioState = jest.spyOn(device.beaconScanner, 'subscribeToRadioState');
  await restartProcess();
  expect(subscribeToRadioState).not.toHaveBeenCalled();
});

test('a pack update in mid-walk changes the UUIDs and thresholds at once, and keeps cooldowns', async () => {
  const { device, emitBeacon, updatePack, listTitles } = await startGuidedWalk();
  await emitBeacon(POINT_BEACON);
  const beacons = [POINT_BEACON, BIRD_BEACON].map((beacon) => ({
    ...beacon,
    uuid: FOREIGN_UUID.toUpperCase(),
    triggerRssi: -90,
  }));
  await updatePack({ beacons });
  expect(device.beaconScanner.scannedUuids).toEqual([FOREIGN_UUID]);
  await emitBeacon(BIRD_BEACON);
  expect(listTitles()).toEqual(['Boardwalk ahead']);
  for (const beacon of beacons) await emitBeacon(beacon, -85);
  expect(listTitles()).toEqual(['Boardwalk ahead', 'Listen for the bush warbler']);
});

test('an area whose hasBeacons is false is not scanned', async () => {
  const areas = FIXED_PACK_CONTENT.areas.map((area) => ({ ...area, hasBeacons: false }));
  const { device } = await startGuidedWalk({ areas });
  expect(device.beaconScanner.isScanning).toBe(false);
});

describe('Beacon check', () => {
  test('scans without a walk, and lists known and unlisted beacons of the park', async () => {
    const { device, services, emitBeacon, notifications } = await startGuidedWalk();
    await services.walks.endWalk();
    const { beaconCheck } = services.guidance;
    const stopCheck = beaconCheck.startCheck([BEACON_UUID]);
    await emitBeacon(SUMMIT_BEACON, -70);
    await device.clock.advanceTime(10_000);
    for (const rssi of [-50, -76, 0]) await emitBeacon(BIRD_BEACON, rssi);
    await emitBeacon(POINT_BEACON, -75);
    await emitBeacon({ ...POINT_BEACON, minor: 99 }, -66);
    await emitBeacon({ ...POINT_BEACON, uuid: FOREIGN_UUID });
    await device.clock.advanceTime(500);

    const rows = buildCheckRows(FIXED_PACK_CONTENT.beacons, beaconCheck.store.getState());
    expect(
      rows.detected.map((row) => [
        row.beacon?.id,
        classifySignal(row),
        row.liveRssi,
        row.reading.peakRssi,
      ]),
    ).toEqual([
      [undefined, 'unlisted', -66, -66],
      ['pond-1', 'triggering', -75, -75],
      ['pond-2', 'weak', -76, -50],
      ['summit-1', 'lost', undefined, -70],
    ]);
    expect(rows.undetected.map(({ beacon }) => beacon.id)).toEqual(['pond-3', 'summit-2']);
    expect(notifications).toEqual([]);
    stopCheck();
    expect(device.beaconScanner.isScanning).toBe(false);
  });

  test('suspends the guidance of a walk only while it is in the foreground', async () => {
    const { device, services, emitBeacon, listTitles } = await startGuidedWalk();
    const stopCheck = services.guidance.beaconCheck.startCheck([BEACON_UUID]);
    await emitBeacon(POINT_BEACON);
    expect(listTitles()).toEqual([]);
    device.appLifecycle.setState('background');
    await emitBeacon(POINT_BEACON);
    device.appLifecycle.setState('active');
    stopCheck();
    await emitBeacon(BIRD_BEACON);
    expect(listTitles()).toHaveLength(2);
  });
});
