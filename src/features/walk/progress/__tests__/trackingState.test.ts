import { FIXED_PACK_CONTENT } from '../../../../../dev/pack-server';
import {
  generateFixes,
  insertDetour,
  replayFixes,
  translateCoordinate,
} from '../../../../../test/fakes/walkReplay';
import { computeCellDistanceM, findNearestCell, listCellsWithin } from '../domain/cellSearch';
import { buildCourse } from '../domain/course';
import { createRouteModel, getRemainingM, interpolateCoordinate } from '../domain/routeModel';
import { applyFix, INITIAL_TRACKING_STATE } from '../domain/trackingState';

const [LOOP, OUT_AND_BACK, ONE_WAY] = FIXED_PACK_CONTENT.areas.map(
  (area) => buildCourse(area, []).route,
);
const ORIGIN = { lat: 36, lon: 138 };
const NORTHWARD = createRouteModel([ORIGIN, translateCoordinate(ORIGIN, 0, 2000)]);

const replayWalk = (route, options) => replayFixes(route, generateFixes(route, options));

/** Fixes beside the middle of `NORTHWARD`, each at its distance to the east. */
function replayDistances(distancesM, accuracyM: number | null = 5, intervalMs = 5000) {
  const truth = { offsetM: 1000, direction: 1 };
  return replayFixes(
    NORTHWARD,
    distancesM.map((eastM, index) => ({
      ...translateCoordinate(ORIGIN, eastM, truth.offsetM),
      accuracyM: index === 0 ? 5 : accuracyM,
      timestampMs: index * intervalMs,
      truth,
    })),
  );
}

describe('progress', () => {
  describe.each([
    ['a loop', LOOP, [0, 1]],
    ['a loop in reverse', LOOP, [1, 0]],
    ['a loop from the middle', LOOP, [0.5, 1]],
    ['an out-and-back', OUT_AND_BACK, [0, 1]],
    ['an out-and-back from the way out', OUT_AND_BACK, [0.25, 1]],
    ['an out-and-back from the way back', OUT_AND_BACK, [0.55, 1]],
    ['a one-way route', ONE_WAY, [0, 1]],
    ['a one-way route in reverse', ONE_WAY, [1, 0]],
  ])('%s', (_name, route, fractions) => {
    const waypointOffsetsM = fractions.map((fraction) => fraction * route.lengthM);

    test.each([1, 5])('is tracked to the finish with a fix every %i s', (fixIntervalSec) => {
      const { state, alertCount, accurateFraction } = replayWalk(route, {
        waypointOffsetsM,
        fixIntervalSec,
      });
      expect(accurateFraction).toBeGreaterThan(0.97);
      expect([alertCount, state.isFinished]).toEqual([0, true]);
      const expectedM = Math.abs(waypointOffsetsM[1] - waypointOffsetsM[0]);
      expect(Math.abs(state.odometer.walkedM - expectedM)).toBeLessThan(50);
    });

    test('is tracked through rests with correlated noise', () => {
      const options = { waypointOffsetsM, restCount: 2, correlationSec: 60 };
      const { alertCount, accurateFraction } = replayWalk(route, options);
      expect(accurateFraction).toBeGreaterThan(0.95);
      expect(alertCount).toBe(0);
    });
  });

  test('standing still adds no distance', () => {
    const { state } = replayDistances(Array(60).fill(0));
    expect([state.odometer.walkedM, state.position.offsetM]).toEqual([0, 1000]);
  });

  test('a loop that starts 5 m nearer its last vertex than its first is at about 0%', () => {
    const route = createRouteModel([
      ...LOOP.vertices.slice(0, -1),
      interpolateCoordinate(LOOP, LOOP.lengthM - 5),
    ]);
    const state = applyFix(route, INITIAL_TRACKING_STATE, {
      ...route.vertices.at(-1),
      accuracyM: 5,
      timestampMs: 0,
    });
    expect(state.isFinished).toBe(false);
    expect(getRemainingM(route, state.position) / route.lengthM).toBeGreaterThan(0.99);
  });

  test.each([1, 2, 3, 4, 5])('a long wait at the trailhead is not an arrival (seed %i)', (seed) => {
    for (const route of [LOOP, OUT_AND_BACK]) {
      const options = { seed, waypointOffsetsM: [0, 2], speedMPerSec: 0.001, correlationSec: 60 };
      const { state } = replayWalk(route, options);
      expect(state.isFinished).toBe(false);
      expect(getRemainingM(route, state.position)).toBeGreaterThan(route.lengthM - 50);
      expect(state.odometer.walkedM).toBeLessThan(100);
    }
  });

  test.each([
    ['on the way out', OUT_AND_BACK, 1, 200],
    ['across the turnaround', OUT_AND_BACK, 1, 1200],
    ['on the way back', OUT_AND_BACK, 1, 1700],
    ['on a reversed loop', LOOP, -1, 100],
  ])('a 10-minute gap %s is bridged', (_name, route, direction, gapStartIndex) => {
    const waypointOffsetsM = direction === 1 ? [0, route.lengthM] : [route.lengthM, 0];
    const fixes = generateFixes(route, { waypointOffsetsM }).toSpliced(gapStartIndex, 600);
    const { state, accurateFraction } = replayFixes(route, fixes);
    expect(accurateFraction).toBeGreaterThan(0.95);
    expect(state.isFinished).toBe(true);
    expect(state.odometer.walkedM / route.lengthM).toBeCloseTo(1, 1);
  });

  test('a short backtrack keeps the direction', () => {
    const { state } = replayWalk(NORTHWARD, { waypointOffsetsM: [0, 600, 540] });
    expect(state.position.direction).toBe(1);
  });

  test.each([
    ['a one-way route', NORTHWARD],
    ['an out-and-back', OUT_AND_BACK],
  ])('turning back early on %s counts down to the start', (_name, route) => {
    const { state } = replayWalk(route, { waypointOffsetsM: [0, 700, 400] });
    expect(getRemainingM(route, state.position)).toBeCloseTo(400, -2);
    expect(state.odometer.walkedM).toBeCloseTo(1000, -2);
  });

  test('a second lap of a loop starts again', () => {
    const firstLap = generateFixes(LOOP);
    const secondLap = firstLap
      .slice(0, 300)
      .map((fix) => ({ ...fix, timestampMs: fix.timestampMs + firstLap.length * 1000 }));
    const { state } = replayFixes(LOOP, [...firstLap, ...secondLap]);
    expect(state).toMatchObject({ isFinished: false, position: { direction: 1 } });
    expect(state.odometer.walkedM).toBeCloseTo(LOOP.lengthM + 330, -2);
  });

  test('one fix on another part of the route is ignored', () => {
    const fixes = generateFixes(ONE_WAY, { waypointOffsetsM: [0, 300] });
    Object.assign(fixes[100], ONE_WAY.vertices.at(-1));
    expect(replayFixes(ONE_WAY, fixes).accurateFraction).toBe(1);
  });

  test('driving to the trailhead adds no distance', () => {
    expect(replayDistances([900, 600, 300, 0]).state.odometer.walkedM).toBe(0);
  });

  test('a route of no length gives a finite position', () => {
    const state = applyFix(createRouteModel([ORIGIN, ORIGIN]), INITIAL_TRACKING_STATE, {
      ...ORIGIN,
      accuracyM: 0,
      timestampMs: 0,
    });
    expect(state.position.offsetM).toBe(0);
  });
});

describe('off-route alert', () => {
  test.each([
    ['a 100 m detour', [0, 100, 100, 100, 100, 100, 100, 0], 5, 1],
    ['two detours', [0, 100, 100, 100, 0, 100, 100, 100], 5, 2],
    ['a return to 39 m between detours', [0, 100, 100, 100, 39, 39, 39, 100, 100, 100], 5, 2],
    ['one noisy fix at 39 m during a detour', [0, 60, 60, 60, 39, 60, 60, 60], 5, 1],
    ['a return to 45 m between detours', [0, 100, 100, 100, 45, 100, 100, 100], 5, 1],
    ['positions that alternate between 45 and 55 m', [0, ...Array(20).fill([45, 55]).flat()], 0, 0],
    ['slow alternation between 45 and 55 m', [0, ...Array(9).fill([45, 55, 55, 55]).flat()], 0, 1],
    ['two distant fixes', [0, 100, 100, 0, 100, 100], 5, 0],
    ['a distance that the accuracy explains', [0, 100, 100, 100], 60, 0],
    ['a distance beyond a poor accuracy', [0, 400, 400, 400], 150, 1],
    ['an unknown accuracy', [0, 100, 100, 100], null, 1],
    ['an approach to the route', [300, 250, 200, 150, 100], 5, 0],
  ])('%s', (_name, distancesM, accuracyM, expectedCount) => {
    expect(replayDistances(distancesM, accuracyM).alertCount).toBe(expectedCount);
  });

  test.each([1, 2, 3, 4, 5])('a noisy 100 m detour gives one alert (seed %i)', (seed) => {
    expect(replayFixes(LOOP, generateFixes(insertDetour(LOOP), { seed })).alertCount).toBe(1);
  });

  test('does not repeat within seconds of a return', () => {
    expect(replayDistances([0, 70, 70, 70, 35, 35, 35, 70, 70, 70], 5, 1000).alertCount).toBe(1);
  });

  test('gives the distance and bearing back', () => {
    const { vectorToRoute } = replayDistances([0, 100, 100, 120]).state;
    expect(vectorToRoute).toEqual({
      distanceM: expect.closeTo(120, 0),
      bearingDeg: expect.closeTo(270, 0),
    });
  });

  test('is suspended after the finish', () => {
    const longerRoute = createRouteModel([ORIGIN, translateCoordinate(ORIGIN, 0, 2400)]);
    expect(replayFixes(NORTHWARD, generateFixes(longerRoute))).toMatchObject({
      alertCount: 0,
      state: { isFinished: true },
    });
  });
});

test('the cell searches agree with a scan of every cell', () => {
  for (const fix of generateFixes(OUT_AND_BACK, { noiseM: 150, fixIntervalSec: 60 })) {
    const distancesM = OUT_AND_BACK.cells.map((_, index) =>
      computeCellDistanceM(OUT_AND_BACK, index, fix),
    );
    expect(findNearestCell(OUT_AND_BACK, fix).distanceM).toBeCloseTo(Math.min(...distancesM), 1);
    expect(listCellsWithin(OUT_AND_BACK, fix, 120)).toHaveLength(
      distancesM.filter((distanceM) => distanceM <= 120).length,
    );
  }
});
