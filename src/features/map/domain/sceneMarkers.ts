/** The markers of the numbered points and of the walker. */
import type { LocationFix, MapCircle, MapMarker } from '@/adapters';
import type { CoursePoint } from '@/features/walk';
import { type Language, localizeField } from '@/i18n';
import type { MapColors } from '@/theme';

import { MAP_STRINGS } from '../strings';

const SHAPES_FROM_BOTTOM: readonly MapMarker['shape'][] = [
  'arrow',
  'beacon',
  'callout',
  'cluster',
  'point',
  'selectedPoint',
  'position',
];

export function buildMarker(marker: Omit<MapMarker, 'zIndex'>): MapMarker {
  return { ...marker, zIndex: SHAPES_FROM_BOTTOM.indexOf(marker.shape) + 1 };
}

/** The prefix keeps a pack's ids apart from those of the other markers. */
export function getPointMarkerId(point: CoursePoint): string {
  return `point-${point.id}`;
}

export function buildPointMarkers(
  points: readonly CoursePoint[],
  selectedPointId: string | undefined,
  colors: MapColors,
  language: Language,
): MapMarker[] {
  return points.map((point) =>
    buildMarker({
      id: getPointMarkerId(point),
      lat: point.lat,
      lon: point.lon,
      shape: point.id === selectedPointId ? 'selectedPoint' : 'point',
      label: String(point.number),
      accessibilityLabel: localizeField(point, 'title', language),
      isPressable: true,
      fillColor: colors.point,
    }),
  );
}

export function buildPositionMarker(
  { lat, lon }: LocationFix,
  isStale: boolean,
  colors: MapColors,
  language: Language,
): MapMarker {
  return buildMarker({
    id: 'position',
    lat,
    lon,
    shape: 'position',
    accessibilityLabel: MAP_STRINGS[language][isStale ? 'lastPosition' : 'yourPosition'],
    fillColor: isStale ? colors.stalePosition : colors.position,
  });
}

export function buildAccuracyCircle(
  { lat, lon, accuracyM }: LocationFix,
  isStale: boolean,
  colors: MapColors,
): MapCircle | null {
  if (accuracyM === null) return null;
  const role = isStale ? 'stalePosition' : 'position';
  return {
    lat,
    lon,
    radiusM: accuracyM,
    fillColor: colors[`${role}Fill`],
    strokeColor: colors[`${role}Stroke`],
  };
}
