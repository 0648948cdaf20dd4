/** The route on the map: its lines, its ends and its direction arrows. */
import { computeDistanceM } from '@yamabiko/schema';

import type { MapCamera, MapLine, MapMarker } from '@/adapters';
import {
  computeBearingDeg,
  getCellOffsetM,
  getRemainingM,
  getStartPosition,
  interpolateCoordinate,
  listCellsWithin,
  type RouteModel,
  type RoutePosition,
  sliceRoute,
  type TravelDirection,
} from '@/features/walk';
import type { Language } from '@/i18n';
import type { MapColors } from '@/theme';

import { classifyRoute } from './areaRules';
import { computeMetersPerDp, type Viewport } from './mapCamera';
import { buildMarker } from './sceneMarkers';
import { MAP_STRINGS } from '../strings';

const LINE_WIDTH_DP = 8;
const CASING_WIDTH_DP = 12;
const ARROW_SPACING_DP = 64;
const ARROW_RADIUS_DP = 6;

/**
 * Where a route retraces itself, the walked and the remaining part overlap. The shorter one is drawn
 * on top, so the outbound leg is grey behind the walker and the return leg is in colour ahead.
 */
function isWalkedPartOnTop(route: RouteModel, position: RoutePosition): boolean {
  return getRemainingM(route, position) > route.lengthM / 2;
}

export function buildRouteLines(
  route: RouteModel,
  position: RoutePosition | null,
  colors: MapColors,
): MapLine[] {
  const base = {
    id: 'base',
    coordinates: route.vertices,
    color: colors.route,
    widthDp: LINE_WIDTH_DP,
  };
  const casing = { ...base, id: 'casing', color: colors.routeCasing, widthDp: CASING_WIDTH_DP };
  if (!position) return [casing, base];

  const { offsetM } = position;
  const coordinates =
    offsetM < route.lengthM / 2
      ? sliceRoute(route, 0, offsetM)
      : sliceRoute(route, offsetM, route.lengthM);
  const [baseColor, partColor] = isWalkedPartOnTop(route, position)
    ? [colors.route, colors.walkedRoute]
    : [colors.walkedRoute, colors.route];
  return [
    casing,
    { ...base, color: baseColor },
    { ...base, id: 'part', coordinates, color: partColor },
  ];
}

export function buildEndMarkers(
  route: RouteModel,
  direction: TravelDirection,
  colors: MapColors,
  language: Language,
): MapMarker[] {
  const startOffsetM = getStartPosition(route, direction).offsetM;
  const ids =
    classifyRoute(route) === 'oneWay'
      ? (['start', 'finish'] as const)
      : (['startAndFinish'] as const);
  return ids.map((id) =>
    buildMarker({
      ...interpolateCoordinate(
        route,
        id === 'finish' ? route.lengthM - startOffsetM : startOffsetM,
      ),
      id,
      shape: 'callout',
      label: MAP_STRINGS[language][id],
      accessibilityLabel: MAP_STRINGS[language][id],
      fillColor: colors.callout,
    }),
  );
}

/** Evenly spaced arrows around the visible part. Of overlapping passes, only the current one has them. */
export function buildArrowMarkers(
  route: RouteModel,
  position: RoutePosition,
  camera: MapCamera,
  viewport: Viewport,
  colors: MapColors,
): MapMarker[] {
  const { direction } = position;
  const zoom = Math.round(camera.zoom);
  const metersPerDp = computeMetersPerDp({ center: route.vertices[0], zoom });
  const visibleRadiusM = Math.hypot(viewport.width, viewport.height) * computeMetersPerDp(camera);
  const radiusM = ARROW_RADIUS_DP * metersPerDp;
  const spacingM = ARROW_SPACING_DP * metersPerDp;
  const isOutbound = isWalkedPartOnTop(route, position);
  const isCurrent = (offsetM: number): boolean =>
    isOutbound || (offsetM - position.offsetM) * direction >= 0;

  const markers: MapMarker[] = [];
  for (let offsetM = spacingM / 2; offsetM < route.lengthM; offsetM += spacingM) {
    const coordinate = interpolateCoordinate(route, offsetM);
    if (!isCurrent(offsetM) || computeDistanceM(coordinate, camera.center) > visibleRadiusM)
      continue;
    const hasEarlierPass = listCellsWithin(route, coordinate, radiusM).some(({ cellIndex }) => {
      const passOffsetM = getCellOffsetM(route, cellIndex);
      return isCurrent(passOffsetM) && (offsetM - passOffsetM) * direction > 2 * radiusM;
    });
    if (hasEarlierPass) continue;
    const bearingDeg = computeBearingDeg(
      interpolateCoordinate(route, offsetM - (radiusM / 2) * direction),
      interpolateCoordinate(route, offsetM + (radiusM / 2) * direction),
    );
    markers.push(
      buildMarker({
        ...coordinate,
        id: `arrow-${Math.round(offsetM)}`,
        shape: 'arrow',
        rotationDeg: Math.round(bearingDeg),
        fillColor: colors.routeArrow,
      }),
    );
  }
  return markers;
}
