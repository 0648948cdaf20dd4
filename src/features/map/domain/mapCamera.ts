/** Zoom, scale and camera arithmetic. */
import {
  type BoundingBox,
  computeDistanceM,
  computeTileWidthM,
  METERS_PER_LATITUDE_DEGREE,
  type TileSet,
} from '@yamabiko/schema';

import type { CameraRequest, MapCamera } from '@/adapters';

/** The part of the map that the panel does not cover, in dp. */
export interface Viewport {
  width: number;
  height: number;
}

export type CameraMode =
  | { type: 'fitRoute' }
  /** Zooms in to `DETAIL_ZOOM` once, and from then on keeps the zoom that the user chooses. */
  | { type: 'followPosition'; hasZoomedIn: boolean }
  | { type: 'manual'; request: CameraRequest; pointId?: string };

export const DETAIL_ZOOM = 16;
export const MAX_ZOOM = 20;
const MIN_ZOOM = 5;
const MAX_FIT_ZOOM = 18;
const TILE_SIZE_DP = 256;
/** Padding on each side for markers and callouts. */
const FIT_PADDING_DP = 58;
/** Further padding at the bottom for the scale bar and the attribution. */
const LEGEND_PADDING_DP = 20;
const MIN_FIT_SIZE_DP = 80;
const MAX_SCALE_BAR_WIDTH_DP = 90;

export function computeMetersPerDp({ center, zoom }: MapCamera): number {
  return computeTileWidthM(center.lat, zoom) / TILE_SIZE_DP;
}

export function computeFitCamera(
  [west, south, east, north]: BoundingBox,
  viewport: Viewport,
): MapCamera {
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const widthM = computeDistanceM({ ...center, lon: west }, { ...center, lon: east });
  const heightM = computeDistanceM({ ...center, lat: south }, { ...center, lat: north });
  const metersPerDp = Math.max(
    widthM / Math.max(MIN_FIT_SIZE_DP, viewport.width - 2 * FIT_PADDING_DP),
    heightM / Math.max(MIN_FIT_SIZE_DP, viewport.height - 2 * FIT_PADDING_DP - LEGEND_PADDING_DP),
  );
  const zoom = Math.min(
    MAX_FIT_ZOOM,
    Math.log2(computeMetersPerDp({ center, zoom: 0 }) / metersPerDp),
  );
  const southwardShiftM = (LEGEND_PADDING_DP / 2) * computeMetersPerDp({ center, zoom });
  return {
    center: { ...center, lat: center.lat - southwardShiftM / METERS_PER_LATITUDE_DEGREE },
    zoom,
  };
}

/** Zooming out stops where the tiles do, unless the whole route needs a lower zoom. */
export function computeMinZoom(tiles: TileSet | null, fitZoom: number): number {
  return Math.min(tiles?.minZoom ?? MIN_ZOOM, Math.floor(fitZoom));
}

/** The longest round distance that fits the bar. */
export function computeScaleBar(camera: MapCamera): { label: string; widthDp: number } {
  const metersPerDp = computeMetersPerDp(camera);
  const maxLengthM = MAX_SCALE_BAR_WIDTH_DP * metersPerDp;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitudeM * ([5, 2].find((factor) => factor * magnitudeM <= maxLengthM) ?? 1);
  return {
    label: lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`,
    widthDp: lengthM / metersPerDp,
  };
}
