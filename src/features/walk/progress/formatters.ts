import { formatKilometers, type Language } from '@/i18n';

import type { RouteVector } from './domain/trackingState';
import { PROGRESS_STRINGS } from './strings';

/** Rounds to 10 m, which is about the accuracy of a fix. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000 ? `${roundedM} m` : formatKilometers(roundedM / 1000);
}

export function formatVectorToRoute(vector: RouteVector, language: Language): string {
  const { compassPoints, formatRouteLocation } = PROGRESS_STRINGS[language];
  const pointIndex = Math.round((vector.bearingDeg / 360) * compassPoints.length);
  return formatRouteLocation(
    formatDistance(vector.distanceM),
    compassPoints[pointIndex % compassPoints.length],
  );
}
