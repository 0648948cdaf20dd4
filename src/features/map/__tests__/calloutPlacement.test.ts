import { translateCoordinate } from '../../../../test/fakes/walkReplay';
import { positionCallout } from '../domain/calloutPlacement';
import { computeMetersPerDp } from '../domain/mapCamera';

const CALLOUT = { lat: 35.63, lon: 139.27, shape: 'callout' };
const ZOOM = 14;
const METERS_PER_DP = computeMetersPerDp({ center: CALLOUT, zoom: ZOOM });

const createMarker = (eastDp, northDp, isDisplaced = false) => ({
  ...translateCoordinate(CALLOUT, eastDp * METERS_PER_DP, northDp * METERS_PER_DP),
  isDisplaced,
});

test.each([
  ['on its coordinate', false, [createMarker(0, 0)]],
  ['on its label', true, [createMarker(-30, 30)]],
  ['beside its label', false, [createMarker(-80, 30)]],
  ['displaced onto its label', true, [createMarker(-80, 30, true)]],
  ['both above and below', false, [createMarker(0, 30), createMarker(0, -30)]],
])('with a marker %s, a callout has isDisplaced %s', (_name, expected, markers) => {
  expect(positionCallout(CALLOUT, markers, ZOOM).isDisplaced).toBe(expected);
});
