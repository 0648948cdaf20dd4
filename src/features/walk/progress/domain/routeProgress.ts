/** The figures that a walker reads, derived from a position on a course. */
import type { Course, CoursePoint } from './course';
import { getRemainingAscentM } from './elevationProfile';
import { getRemainingM, getStartPosition, type RoutePosition } from './routeModel';

export interface RouteProgress extends RoutePosition {
  remainingM: number;
  remainingMin: number;
  /** Null when only the finish is ahead. */
  nextPoint: { point: CoursePoint; distanceM: number } | null;
}

/** Naismith's rule: a metre of ascent takes as long as this many metres on the level. */
const LEVEL_METERS_PER_ASCENT_METER = 8;
/** A point this near has been reached, and the one after it is next. */
const POINT_ARRIVAL_DISTANCE_M = 10;

function computeRemainingEffort({ route, profile }: Course, position: RoutePosition): number {
  const ascentM = profile ? getRemainingAscentM(profile, position) : 0;
  return getRemainingM(route, position) + ascentM * LEVEL_METERS_PER_ASCENT_METER;
}

/** The route distance to the next pass of `point`, or null when every pass is behind. */
export function computeDistanceAheadM(point: CoursePoint, position: RoutePosition): number | null {
  const distancesM = point.offsetsM
    .map((offsetM) => (offsetM - position.offsetM) * position.direction)
    .filter((distanceM) => distanceM > POINT_ARRIVAL_DISTANCE_M);
  return distancesM.length > 0 ? Math.min(...distancesM) : null;
}

export function computeRouteProgress(course: Course, position: RoutePosition): RouteProgress {
  let nextPoint: RouteProgress['nextPoint'] = null;
  for (const point of course.points) {
    const distanceM = computeDistanceAheadM(point, position);
    if (distanceM !== null && (!nextPoint || distanceM < nextPoint.distanceM)) {
      nextPoint = { point, distanceM };
    }
  }
  const remainingM = getRemainingM(course.route, position);
  const totalEffort = Math.max(1, computeRemainingEffort(course, getStartPosition(course.route)));
  const effortFraction = computeRemainingEffort(course, position) / totalEffort;
  return {
    ...position,
    remainingM,
    remainingMin: remainingM > 0 ? Math.ceil(course.area.durationMin * effortFraction) : 0,
    nextPoint,
  };
}
