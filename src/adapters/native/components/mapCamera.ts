/** Apple Maps has no zoom level, so a zoom is converted to and from the view's longitude span. */
import { computeTileWidthM, type Coordinate } from '@yamabiko/schema';
import { Platform } from 'react-native';
import type MapView from 'react-native-maps';
import type { LatLng, MapViewProps, Region } from 'react-native-maps';

import type { CameraRequest, MapCamera, MapScene } from '../../mapRenderer';

export const TILE_SIZE = 256;
const ANIMATION_DURATION_MS = 300;
/** The camera's distance per metre of visible height, at MapKit's 30 degree field of view. */
const CAMERA_DISTANCE_RATIO = 1.866;

export function convertCoordinate({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/**
 * On iOS, `minZoomLevel` counts 512 dp tiles, and is enforced after each move by a second move that
 * ignores `mapPadding`. `cameraZoomRange` is MapKit's own limit.
 */
export function getZoomLimitProps(
  { minZoom, maxZoom }: Pick<MapScene, 'minZoom' | 'maxZoom'>,
  center: Coordinate,
  heightDp: number,
): MapViewProps {
  if (Platform.OS === 'android') return { minZoomLevel: minZoom, maxZoomLevel: maxZoom };
  const computeCameraDistanceM = (zoom: number): number =>
    CAMERA_DISTANCE_RATIO * (heightDp / TILE_SIZE) * computeTileWidthM(center.lat, zoom);
  return {
    cameraZoomRange: {
      minCenterCoordinateDistance: computeCameraDistanceM(maxZoom),
      maxCenterCoordinateDistance: computeCameraDistanceM(minZoom),
    },
  };
}

export function convertCameraToRegion({ center, zoom }: MapCamera, widthDp: number): Region {
  const longitudeDelta = (360 * widthDp) / (TILE_SIZE * 2 ** zoom);
  // The map fits the whole region, so a small latitude span lets the width set the scale.
  return { ...convertCoordinate(center), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

export function convertRegionToCamera(region: Region, widthDp: number): MapCamera {
  return {
    center: { lat: region.latitude, lon: region.longitude },
    zoom: Math.log2((360 * widthDp) / (TILE_SIZE * region.longitudeDelta)),
  };
}

export function moveCamera(
  map: MapView,
  { center, zoom }: CameraRequest,
  { widthDp, isAnimated }: { widthDp: number; isAnimated: boolean },
): void {
  if (zoom !== undefined) {
    const region = convertCameraToRegion({ center, zoom }, widthDp);
    map.animateToRegion(region, isAnimated ? ANIMATION_DURATION_MS : 0);
  } else if (isAnimated) {
    map.animateCamera({ center: convertCoordinate(center) }, { duration: ANIMATION_DURATION_MS });
  } else {
    map.setCamera({ center: convertCoordinate(center) });
  }
}
