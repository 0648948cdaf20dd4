import {
  formatCallDuration,
  formatPosition,
  getVisibleWindow,
  listFrequencyTicksKhz,
} from '../domain/timeline';

test.each([
  [0.3, '0:00', '0:01'],
  [1.42, '0:01', '0:01'],
  [59.7, '0:59', '1:00'],
  [85.1, '1:25', '1:25'],
])('%d s is %s as a position and %s as a duration', (timeSec, position, duration) => {
  expect([formatPosition(timeSec), formatCallDuration(timeSec)]).toEqual([position, duration]);
});

test.each([
  [1.4, 1.4],
  [20, 7],
  [600, 75],
])('a call of %d s shows %d s, with the playhead above the thumb', (durationSec, expectedSec) => {
  for (const fraction of [0, 0.3, 1]) {
    const { startSec, lengthSec } = getVisibleWindow(fraction * durationSec, durationSec);
    expect(lengthSec).toBe(expectedSec);
    expect((fraction * durationSec - startSec) / lengthSec).toBeCloseTo(fraction);
  }
});

test.each([
  [2000, [2, 1.5, 1, 0.5]],
  [6000, [6, 4, 2]],
  [8000, [8, 6, 4, 2]],
  [12000, [12, 8, 4]],
])('an axis of %i Hz has round ticks', (maxFrequencyHz, expectedTicks) => {
  expect(listFrequencyTicksKhz(maxFrequencyHz)).toEqual(expectedTicks);
});
