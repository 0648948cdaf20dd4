import { buildRouteFields } from '@yamabiko/schema';

import { buildArea, buildPoint } from '../../../../../dev/pack-server';
import { translateCoordinate } from '../../../../../test/fakes/walkReplay';
import { buildCourse } from '../domain/course';
import { getElevationM, getRemainingAscentM } from '../domain/elevationProfile';
import { computeRouteProgress } from '../domain/routeProgress';
import { formatDistance, formatVectorToRoute } from '../formatters';

const START = { offsetM: 0, direction: 1 };
const buildCoordinate = (northM) => translateCoordinate({ lat: 36, lon: 138 }, 0, northM);

function buildNorthwardCourse(vertices, pointDistancesM = []) {
  const routeFields = buildRouteFields(
    vertices.map(([northM, elevationM]) => ({ ...buildCoordinate(northM), elevationM })),
  );
  return buildCourse(
    buildArea({ id: 'area', ...routeFields, durationMin: 60 }),
    pointDistancesM.map((northM) => buildPoint({ id: `at-${northM}`, ...buildCoordinate(northM) })),
  );
}

const SUMMIT_COURSE = buildNorthwardCourse(
  [
    [0, 500],
    [1000, 750],
    [0, 500],
  ],
  [300, 1000],
);

test.each([
  [0, 1, 1, 300],
  [400, 1, 2, 600],
  [1200, 1, 1, 500],
  [900, -1, 1, 600],
])(
  'at %i m in direction %i the next point is %i, in %i m',
  (offsetM, direction, number, distanceM) => {
    expect(computeRouteProgress(SUMMIT_COURSE, { offsetM, direction }).nextPoint).toMatchObject({
      point: { number },
      distanceM,
    });
  },
);

test('no point is next after the last pass', () => {
  expect(computeRouteProgress(SUMMIT_COURSE, { offsetM: 1800, direction: 1 }).nextPoint).toBeNull();
});

test("the time left is the area's duration, weighted towards the climb", () => {
  const minutes = [0, 1000, SUMMIT_COURSE.route.lengthM].map(
    (offsetM) => computeRouteProgress(SUMMIT_COURSE, { offsetM, direction: 1 }).remainingMin,
  );
  expect(minutes).toEqual([60, expect.closeTo(15.5, -0.1), 0]);
});

test('a route without elevation has no profile', () => {
  expect(buildNorthwardCourse([[0], [1000]]).profile).toBeNull();
});

test('a missing elevation is interpolated', () => {
  const { profile } = buildNorthwardCourse([[0, 100], [500], [1000, 300]]);
  expect(getElevationM(profile, 500)).toBeCloseTo(200);
});

test('the ascent ignores altimeter noise, and depends on the direction', () => {
  const noisyLevel = Array.from({ length: 100 }, (_, index) => [index * 10, 500 + (index % 2) * 3]);
  expect(getRemainingAscentM(buildNorthwardCourse(noisyLevel).profile, START)).toBe(0);

  const { profile } = buildNorthwardCourse([
    [0, 500],
    [500, 700],
    [1000, 650],
  ]);
  expect(getRemainingAscentM(profile, START)).toBeCloseTo(200);
  expect(getRemainingAscentM(profile, { offsetM: 1000, direction: -1 })).toBeCloseTo(50);
});

test.each([
  [4, '0 m'],
  [246, '250 m'],
  [996, '1.0 km'],
  [12_340, '12.3 km'],
])('%i m reads %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [350, 'en', 'The route is 80 m to the north'],
  [230, 'en', 'The route is 80 m to the south-west'],
  [40, 'ja', 'コースは北東へ80 mです'],
])('a bearing of %i in %s reads "%s"', (bearingDeg, language, expected) => {
  expect(formatVectorToRoute({ distanceM: 82, bearingDeg }, language)).toBe(expected);
});
