import { computeDistanceM } from '@yamabiko/schema';

import { createPackCatalog } from '@/features/content-pack';
import { getCourse } from '@/features/walk';

import { FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { translateCoordinate } from '../../../../test/fakes/walkReplay';
import { classifyRoute, isOutsideArea } from '../domain/areaRules';
import { createBeaconIndex, listBeaconSpots } from '../domain/beaconClusters';
import {
  computeFitCamera,
  computeMetersPerDp,
  computeMinZoom,
  computeScaleBar,
} from '../domain/mapCamera';
import { buildArrowMarkers, buildEndMarkers, buildRouteLines } from '../domain/routeOverlay';

const CATALOG = createPackCatalog(FIXED_PACK_CONTENT, 'pack');
const [LOOP, OUT_AND_BACK, ONE_WAY] = CATALOG.areas.map((area) => getCourse(CATALOG, area));
const COLORS = { route: 'remaining', walkedRoute: 'walked', routeCasing: 'casing' };
const VIEWPORT = { width: 390, height: 460 };

test.each([
  [0, 4990, false],
  [0, 5010, true],
  [3500, 3500, false],
  [3600, 3600, true],
])('%i m east and %i m north of the bounds is outside: %s', (eastM, northM, expected) => {
  const position = translateCoordinate({ lat: 36.2, lon: 138.2 }, eastM, northM);
  expect(isOutsideArea([138, 36, 138.2, 36.2], position)).toBe(expected);
});

test('classifies the shape of a route', () => {
  expect([LOOP, OUT_AND_BACK, ONE_WAY].map(({ route }) => classifyRoute(route))).toEqual([
    'loop',
    'outAndBack',
    'oneWay',
  ]);
});

test('the fitted camera fills the viewport with the route, and limits the zoom of a tiny one', () => {
  const [west, south, east] = ONE_WAY.area.bbox;
  const widthM = computeDistanceM({ lat: south, lon: west }, { lat: south, lon: east });
  const widthDp = widthM / computeMetersPerDp(computeFitCamera(ONE_WAY.area.bbox, VIEWPORT));
  expect(widthDp / VIEWPORT.width).toBeCloseTo(0.7, 1);
  expect(computeFitCamera([138, 36, 138, 36], VIEWPORT).zoom).toBe(18);
});

test('zooming out stops at the tiles, unless the route needs more room', () => {
  expect([15.5, 11.5].map((fitZoom) => computeMinZoom({ minZoom: 13 }, fitZoom))).toEqual([13, 11]);
});

test.each([
  [16, '100 m', 84],
  [12, '1 km', 52],
])('at zoom %i and latitude 60 the scale is %s in %i dp', (zoom, label, widthDp) => {
  expect(computeScaleBar({ center: { lat: 60, lon: 0 }, zoom })).toEqual({
    label,
    widthDp: expect.closeTo(widthDp, 0),
  });
});

test.each([
  [0.2, 1, 'walked'],
  [0.8, 1, 'remaining'],
  [0.8, -1, 'walked'],
  [0.2, -1, 'remaining'],
])(
  'at %d of an out-and-back in direction %i, the shared path shows as %s',
  (fraction, direction, color) => {
    const { route } = OUT_AND_BACK;
    const topLine = buildRouteLines(
      route,
      { offsetM: fraction * route.lengthM, direction },
      COLORS,
    ).at(-1);
    expect(topLine.color).toBe(color);
    expect(topLine.coordinates).toHaveLength(4);
  },
);

test.each([
  [0, 1],
  [0.6, -1],
])('at %d of a northward out-and-back, all arrows point one way', (fraction, northwardSign) => {
  const { route, area } = OUT_AND_BACK;
  const position = { offsetM: fraction * route.lengthM, direction: 1 };
  const arrows = buildArrowMarkers(
    route,
    position,
    computeFitCamera(area.bbox, VIEWPORT),
    VIEWPORT,
    COLORS,
  );
  const signs = arrows.map(({ rotationDeg }) => Math.sign(Math.cos((rotationDeg * Math.PI) / 180)));
  expect(new Set(signs)).toEqual(new Set([northwardSign]));
});

test('start and finish swap when a one-way route is walked in reverse', () => {
  const { lat } = ONE_WAY.route.vertices[0];
  expect(buildEndMarkers(ONE_WAY.route, 1, COLORS, 'en')[0]).toMatchObject({ label: 'Start', lat });
  expect(buildEndMarkers(ONE_WAY.route, -1, COLORS, 'en')[1]).toMatchObject({
    label: 'Finish',
    lat,
  });
});

test('a beacon spot beneath a point is drawn beside it', () => {
  const beacons = [LOOP.points[0], LOOP.route.vertices[0]];
  const spots = listBeaconSpots(createBeaconIndex(beacons), LOOP.points, 17, COLORS, 'en');
  expect(spots.filter(({ marker }) => marker.isDisplaced)).toMatchObject([
    { marker: { id: 'beacon-0' } },
  ]);
});
