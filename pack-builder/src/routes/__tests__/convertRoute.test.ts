import { parseRouteVertices } from '@yamabiko/schema';
import { describe, expect, test } from 'vitest';

import { convertRoute } from '../convertRoute';

const PLANNED_ROUTE = '<rte><rtept lat="10" lon="138"/><rtept lat="11" lon="138"/></rte>';

function buildSegment(latitudes, hour) {
  const time = hour ? `<time>2024-05-01T${hour}:00:00Z</time>` : '';
  return `<trkseg>${latitudes.map((lat) => `<trkpt lat="${lat}" lon="138"><ele>900.04</ele>${time}</trkpt>`).join('')}</trkseg>`;
}

function readVertices(text) {
  return parseRouteVertices(convertRoute(Buffer.from(text)).routeGeoJson);
}

test.each([
  ['GPX', `\uFEFF<?xml version="1.0"?><gpx><trk>${buildSegment([36, 36.009], 10)}</trk></gpx>`],
  [
    'KML',
    '<kml><Placemark><LineString><coordinates>138,36,900 138,36.009,900</coordinates></LineString></Placemark></kml>',
  ],
  [
    'GeoJSON',
    '{"type":"Feature","geometry":{"type":"LineString","coordinates":[[138,36,900,1714557600],[138,36.009,900,1714558600]]}}',
  ],
])('%s gives positions with elevation and no timestamps', (_format, text) => {
  expect(convertRoute(Buffer.from(text))).toEqual({
    routeGeoJson: '{"type":"LineString","coordinates":[[138,36,900],[138,36.009,900]]}',
    lengthKm: 1,
    bbox: [138, 36, 138, 36.009],
  });
});

test.each([
  [
    'segments join in time order',
    `<trk>${buildSegment([3, 4], 12)}${buildSegment([1, 2], 10)}</trk>`,
    [1, 2, 3, 4],
  ],
  [
    'tracks join in time order',
    `<trk>${buildSegment([3, 4], 12)}</trk><trk>${buildSegment([1, 2], 10)}</trk>`,
    [1, 2, 3, 4],
  ],
  [
    'segments without times join in file order',
    `<trk>${buildSegment([3, 4])}${buildSegment([1, 2])}</trk>`,
    [3, 4, 1, 2],
  ],
  [
    'a track takes precedence over a planned route',
    `${PLANNED_ROUTE}<trk>${buildSegment([1, 2])}</trk>`,
    [1, 2],
  ],
  ['a planned route is used when there is no track', PLANNED_ROUTE, [10, 11]],
])('%s', (_name, body, expectedLatitudes) => {
  expect(readVertices(`<gpx>${body}</gpx>`).map(({ lat }) => lat)).toEqual(expectedLatitudes);
});

test('elevations that are all 0 are dropped', () => {
  expect(readVertices('{"type":"LineString","coordinates":[[138,36,0],[138,37,0]]}')).toEqual([
    { lon: 138, lat: 36 },
    { lon: 138, lat: 37 },
  ]);
});

test.each([
  ['<gpx><wpt lat="36" lon="138"/><wpt lat="37" lon="138"/></gpx>', 'waypoints are not a route'],
  ['{"type":"LineString","coordinates":[[36,138],[37,138]]}', 'latitudes from -90 to 90'],
  [`<gpx><trk>${buildSegment([1, 2])}<trkseg><trkpt la`, 'well-formed'],
  ['', 'well-formed'],
])('rejects %j', (text, expectedMessage) => {
  expect(() => readVertices(text)).toThrow(expectedMessage);
});

describe('KML with several lines', () => {
  const buildKml = (lines, extraPlacemark = '') =>
    `<kml xmlns:gx="http://www.google.com/kml/ext/2.2">${lines.map((line) => `<Placemark><LineString><coordinates>${line}</coordinates></LineString></Placemark>`).join('')}${extraPlacemark}</kml>`;
  const OUTBOUND = '138,36 138,36.01';
  const LOOP = '138,36 138,36.01 138.01,36.01 138,36';

  test('lines that continue each other are joined', () => {
    expect(readVertices(buildKml([OUTBOUND, '138,36.01005 138,36']))).toHaveLength(4);
  });

  test('a recorded track takes precedence over a drawn line', () => {
    const track =
      '<Placemark><gx:Track><when>2024-05-01T10:00:00Z</when><when>2024-05-01T11:00:00Z</when><gx:coord>138 1 0</gx:coord><gx:coord>138 2 0</gx:coord></gx:Track></Placemark>';
    expect(readVertices(buildKml([OUTBOUND], track)).map(({ lat }) => lat)).toEqual([1, 2]);
  });

  test.each([
    ['one-way route', OUTBOUND, 'line 2 starts 1112 m from the end of line 1'],
    ['loop', LOOP, 'line 2 repeats line 1'],
  ])('a plan and a track of the same %s are refused', (_name, line, expectedMessage) => {
    expect(() => readVertices(buildKml([line, line]))).toThrow(expectedMessage);
  });
});
