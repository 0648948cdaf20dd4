/** Runs random event sequences through the services, and through a direct statement of the rules. */
import fc from 'fast-check';

import { FOREIGN_UUID, startGuidedWalk } from './guidanceFixture';
import { FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { flushPromises } from '../../../../test/fakes';

const { areas, beacons, messages } = FIXED_PACK_CONTENT;
const FOREIGN_BEACONS = [
  { ...beacons[0], areaId: null, minor: 77 },
  { ...beacons[0], areaId: null, uuid: FOREIGN_UUID },
];

function defineEvent(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const eventArbitrary = fc.oneof(
  defineEvent(24, 'hit', {
    beacon: fc.constantFrom(...beacons, ...FOREIGN_BEACONS),
    rssi: fc.constantFrom(-1, -40, -60, -74, -75, -76, null, 0, 127),
  }),
  defineEvent(8, 'setClock', { minutes: fc.constantFrom(1, 30, 59, 60, 119, 120, 300, -90) }),
  defineEvent(3, 'start', { areaId: fc.constantFrom(...areas.map(({ id }) => id)) }),
  defineEvent(1, 'stop'),
  defineEvent(2, 'setting', { isOn: fc.constantFrom(true, true, false) }),
  defineEvent(1, 'restart'),
);

function listExpectedNotifications(events) {
  const expected = [];
  const lastNotifiedMinutes = {};
  let nowMin = 0;
  let walk = { areaId: 'pond-loop', startMin: 0 };
  let isOn = true;
  const clampTimes = () => {
    for (const id in lastNotifiedMinutes)
      lastNotifiedMinutes[id] = Math.min(lastNotifiedMinutes[id], nowMin);
  };
  events.forEach((event, eventIndex) => {
    if (event.type === 'setClock') nowMin += event.minutes;
    if (walk) walk.startMin = Math.min(walk.startMin, nowMin);
    if (event.type === 'stop' || (walk && nowMin - walk.startMin >= 360)) walk = null;
    if (event.type === 'start' && walk?.areaId !== event.areaId)
      walk = { areaId: event.areaId, startMin: nowMin };
    if (event.type === 'setting') isOn = event.isOn;
    if (event.type === 'restart') clampTimes();
    if (event.type !== 'hit') return;

    const { beacon, rssi } = event;
    if (!isOn || !walk || beacon.areaId !== walk.areaId) return;
    if (rssi === null || rssi >= 0 || rssi < beacon.triggerRssi) return;
    const message = messages.find(({ id }) => id === beacon.messageId);
    const lastMin = lastNotifiedMinutes[beacon.id] ?? -Infinity;
    if (lastMin > nowMin) clampTimes();
    if (nowMin - lastMin < message.cooldownMin) return;
    lastNotifiedMinutes[beacon.id] = nowMin;
    expected.push([eventIndex, message.titleEn]);
  });
  return expected;
}

async function listActualNotifications(events) {
  const walk = await startGuidedWalk();
  const handlers = {
    hit: ({ beacon, rssi }) => walk.emitBeacon(beacon, rssi),
    setClock: ({ minutes }) => {
      walk.device.clock.timeMs += minutes * 60_000;
      return walk.device.backgroundTaskScheduler.runExpiryTask();
    },
    start: ({ areaId }) => walk.services.walks.startWalk(areaId),
    stop: () => walk.services.walks.endWalk(),
    setting: ({ isOn }) =>
      walk.services.preferences.updatePreferences({ beaconNotifications: isOn }),
    restart: walk.restartProcess,
  };
  const actual = [];
  for (const [eventIndex, event] of events.entries()) {
    const previousCount = walk.notifications.length;
    await handlers[event.type](event);
    await flushPromises();
    for (const { title, data } of walk.notifications.slice(previousCount))
      if (data.screen === 'NotificationDetail') actual.push([eventIndex, title]);
  }
  return actual;
}

test('notifies at exactly the events at which the reference model does', async () => {
  let notificationCount = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { maxLength: 400, size: 'max' }), async (events) => {
      const expected = listExpectedNotifications(events);
      expect(await listActualNotifications(events)).toEqual(expected);
      notificationCount += expected.length;
    }),
    { seed: 1, numRuns: 30 },
  );
  expect(notificationCount).toBeGreaterThan(100);
});
