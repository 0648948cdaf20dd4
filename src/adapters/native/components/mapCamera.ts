import type { Coordinate } from '@yamabiko/schema';
import type MapView from 'react-native-maps';
import type { LatLng, Region } from 'react-native-maps';

import { SPACING } from '@/theme';

import type { CameraRequest } from '../../mapRenderer';

export const TILE_SIZE = 256;
const ANIMATION_DURATION_MS = 300;
const EDGE_PADDING = {
  top: SPACING.wide,
  right: SPACING.wide,
  bottom: SPACING.wide,
  left: SPACING.wide,
};

export function convertCoordinate({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Apple Maps has no zoom level, so a zoom becomes the longitude span of a view `widthDp` wide. */
export function computeRegion(request: CameraRequest, widthDp: number): Region {
  if (request.type === 'center') {
    const longitudeDelta = (360 * widthDp) / (TILE_SIZE * 2 ** request.zoom);
    // The map fits the whole region, so a small latitude span lets the width set the scale.
    return {
      ...convertCoordinate(request.center),
      longitudeDelta,
      latitudeDelta: longitudeDelta / 10,
    };
  }
  const [west, south, east, north] = request.bounds;
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function moveCamera(
  map: MapView,
  request: CameraRequest,
  { widthDp, isAnimated }: { widthDp: number; isAnimated: boolean },
): void {
  if (request.type === 'center') {
    map.animateToRegion(computeRegion(request, widthDp), isAnimated ? ANIMATION_DURATION_MS : 0);
    return;
  }
  const [west, south, east, north] = request.bounds;
  map.fitToCoordinates(
    [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ],
    { edgePadding: EDGE_PADDING, animated: isAnimated },
  );
}
