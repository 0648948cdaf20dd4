/** An out-and-back past 50 beacons with the screen locked, so no timer ever fires. */
import { buildRouteFields, METERS_PER_LATITUDE_DEGREE } from '@yamabiko/schema';

import { FOREIGN_UUID, startGuidedWalk } from './guidanceFixture';
import {
  BEACON_UUID,
  buildBeacon,
  buildMessage,
  FIXED_PACK_CONTENT,
} from '../../../../dev/pack-server';
import { createRandomSource } from '../../../../dev/sample-content/generator/math/random';
import { flushPromises } from '../../../../test/fakes';

const DURATION_SEC = 6 * 3600;
const COOLDOWN_SEC = 3600;
/** The walker covers 1 m each second. */
const TURNAROUND_M = DURATION_SEC / 2;
const BEACON_SPACING_M = 210;
const BEACON_RANGE_M = 40;
const ADVERTISEMENTS_PER_SEC = 3;
const LOSS_PROBABILITY = 0.3;
const FIX_INTERVAL_SEC = 5;
/** 9 m before a beacon, and just past two others. The next fix launches the process again. */
const TERMINATION_TIMES_SEC = [
  10 * BEACON_SPACING_M - 9,
  30 * BEACON_SPACING_M + 1,
  DURATION_SEC - 20 * BEACON_SPACING_M + 4,
];

const getCoordinate = (distanceM) => ({
  lat: 36.1 + distanceM / METERS_PER_LATITUDE_DEGREE,
  lon: 138.3,
});
const getBeaconDistanceM = ({ minor }) => minor * BEACON_SPACING_M;

const beacons = Array.from({ length: 50 }, (_, index) =>
  buildBeacon({
    id: `beacon-${index}`,
    areaId: 'pond-loop',
    minor: index + 1,
    messageId: `beacon-${index}`,
    ...getCoordinate((index + 1) * BEACON_SPACING_M),
  }),
);

test('6 hours with 30% loss, foreign devices and 3 restarts miss no beacon and repeat none', async () => {
  const route = buildRouteFields([0, TURNAROUND_M, 0].map(getCoordinate));
  const { device, notifications } = await startGuidedWalk({
    areas: FIXED_PACK_CONTENT.areas.map((area) => ({ ...area, ...route })),
    beacons,
    messages: beacons.map(({ id }) => buildMessage({ id, title: id, targetId: 'rest-shelter' })),
  });
  const { beaconScanner, clock, locationProvider } = device;
  const getRandom = createRandomSource('six-hour-walk');
  const startTimeMs = clock.timeMs;
  const records = [];
  device.appLifecycle.setState('background');

  for (let timeSec = 1; timeSec <= DURATION_SEC; timeSec++) {
    clock.timeMs = startTimeMs + timeSec * 1000;
    const walkerM = TURNAROUND_M - Math.abs(TURNAROUND_M - timeSec);
    if (TERMINATION_TIMES_SEC.includes(timeSec)) await device.startProcess();
    if (timeSec % FIX_INTERVAL_SEC === 0) await locationProvider.emitFix(getCoordinate(walkerM));

    const minor = 1 + Math.floor(getRandom() * beacons.length);
    beaconScanner.emitAdvertisement({ uuid: FOREIGN_UUID, major: 1, minor, rssi: -45 });
    beaconScanner.emitAdvertisement({ uuid: BEACON_UUID, major: 9, minor, rssi: -45 });

    for (const beacon of beacons) {
      const distanceM = ((getBeaconDistanceM(beacon) - walkerM) ** 2 + 1.5 ** 2) ** 0.5;
      if (distanceM > BEACON_RANGE_M) continue;
      for (let index = 0; index < ADVERTISEMENTS_PER_SEC; index++) {
        const rssi = Math.round(-59 - 20 * Math.log10(distanceM) + (getRandom() - 0.5) * 12);
        if (getRandom() >= LOSS_PROBABILITY) beaconScanner.emitAdvertisement({ ...beacon, rssi });
      }
      await flushPromises();
    }
    records.push(...notifications.slice(records.length).map(({ title }) => ({ title, timeSec })));
  }

  for (const beacon of beacons) {
    const outboundSec = getBeaconDistanceM(beacon);
    const returnSec = DURATION_SEC - outboundSec;
    const expectedTimesSec =
      returnSec - outboundSec >= COOLDOWN_SEC ? [outboundSec, returnSec] : [outboundSec];
    const timesSec = records
      .filter(({ title }) => title === beacon.id)
      .map(({ timeSec }) => timeSec);
    expect(timesSec).toHaveLength(expectedTimesSec.length);
    timesSec.forEach((timeSec, index) =>
      expect(Math.abs(timeSec - expectedTimesSec[index])).toBeLessThanOrEqual(15),
    );
  }
  expect(records.filter(({ title }) => !title.startsWith('beacon-'))).toEqual([
    { title: 'Walk paused after 6 hours', timeSec: DURATION_SEC },
  ]);
  expect(beaconScanner.isScanning).toBe(false);
  expect(locationProvider.isUpdatingInBackground).toBe(false);
});
