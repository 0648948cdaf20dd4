import { METERS_PER_LATITUDE_DEGREE } from '@yamabiko/schema';

import { MS_PER_HOUR } from '@/utils';

import { POINT_BEACON, startGuidedWalk } from './guidanceFixture';

async function startFallbackWalk(fallbackRadiusM) {
  const walk = await startGuidedWalk({ beacons: [{ ...POINT_BEACON, fallbackRadiusM }] });
  const { clock, locationProvider } = walk.device;
  async function emitFixes(fixes) {
    for (const { northM = 0, accuracyM = 10, delayMs = 5000, ageMs = 0 } of fixes) {
      clock.timeMs += delayMs;
      await locationProvider.emitFix({
        lat: POINT_BEACON.lat + northM / METERS_PER_LATITUDE_DEGREE,
        lon: POINT_BEACON.lon,
        accuracyM,
        timestampMs: clock.timeMs - ageMs,
      });
    }
  }
  return { ...walk, emitFixes };
}

test.each([
  ['two fixes inside the radius', [{ northM: 19.9 }, { accuracyM: 20 }], 1],
  ['many fixes inside the radius', [{}, {}, {}, {}], 1],
  ['one fix, which the watch and the background task both report', [{}], 0],
  ['a fix outside between two inside', [{}, { northM: 20.1 }, {}], 0],
  ['an inaccurate fix between two accurate ones', [{}, { accuracyM: 21 }, {}], 0],
  ['fixes of unknown accuracy', [{ accuracyM: null }, { accuracyM: null }], 0],
  ['fixes that arrive a minute late', [{ ageMs: 60_000 }, { ageMs: 60_000 }], 0],
  ['two fixes a minute apart', [{}, { delayMs: 60_000 }], 0],
  ['a second fix at the time limit', [{ delayMs: 6 * MS_PER_HOUR - 5000 }, {}], 0],
])('with a 20 m radius: %s', async (_description, fixes, expectedCount) => {
  const { emitFixes, listTitles } = await startFallbackWalk(20);
  await emitFixes(fixes);
  expect(listTitles().filter((title) => title === 'Boardwalk ahead')).toHaveLength(expectedCount);
});

test.each([undefined, 0])('is off when fallbackRadiusM is %s', async (fallbackRadiusM) => {
  const { emitFixes, notifications } = await startFallbackWalk(fallbackRadiusM);
  await emitFixes([{ accuracyM: 0 }, { accuracyM: 0 }]);
  expect(notifications).toEqual([]);
});

test('shares the cooldown with advertisements, in the background too', async () => {
  const { device, emitBeacon, emitFixes, notifications } = await startFallbackWalk(20);
  device.appLifecycle.setState('background');
  await emitBeacon(POINT_BEACON);
  await emitFixes([{}, {}]);
  expect(notifications).toHaveLength(1);
  await emitFixes([{ delayMs: MS_PER_HOUR }, {}]);
  expect(notifications).toHaveLength(2);
  await emitBeacon(POINT_BEACON);
  expect(notifications).toHaveLength(2);
});

test('does not trigger while the setting is off or guidance is unavailable', async () => {
  const { device, services, emitFixes, notifications } = await startFallbackWalk(20);
  await services.preferences.updatePreferences({ beaconNotifications: false });
  await emitFixes([{}, {}]);
  device.beaconScanner.setRadioState('off');
  await services.preferences.updatePreferences({ beaconNotifications: true });
  await emitFixes([{}, {}]);
  expect(notifications).toEqual([]);
});
