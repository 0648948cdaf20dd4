/** Distance walked. It follows the route where it can, because summing fixes would sum their noise. */
import { computeDistanceM, type Coordinate } from '@yamabiko/schema';

import { MAX_SPEED_M_PER_MS } from './motionModel';
import type { Observation, RouteMatch } from './routeMatcher';
import { getCellOffsetM, type RouteModel, type RoutePosition } from './routeModel';

export interface Odometer {
  walkedM: number;
  /** The coordinate that `walkedM` has been counted to. `position` is null off the route. */
  anchor: { coordinate: Coordinate; timestampMs: number; position: RoutePosition | null } | null;
}

const MIN_OFF_ROUTE_SEGMENT_M = 40;
const MATCH_TOLERANCE_M = 60;
/** The largest ratio of route distance to straight-line distance that is accepted at any speed. */
const MAX_SINUOSITY = 2;
/** A longer straight segment is counted only at walking speed. */
const MAX_UNTIMED_SEGMENT_M = 300;
const MAX_ANCHOR_AGE_MS = 120_000;

/** Time spent near the anchor is not travel time, so it cannot make a later jump look walked. */
function holdAnchor({ walkedM, anchor }: Odometer, nowMs: number): Odometer {
  return {
    walkedM,
    anchor: anchor && {
      ...anchor,
      timestampMs: Math.max(anchor.timestampMs, nowMs - MAX_ANCHOR_AGE_MS),
    },
  };
}

export function advanceOnRoute(route: RouteModel, odometer: Odometer, match: RouteMatch): Odometer {
  const { anchor, walkedM } = odometer;
  const { cellIndex, direction, timestampMs } = match;
  const offsetM = getCellOffsetM(route, cellIndex);
  const coordinate = route.cells[cellIndex];
  const nextAnchor = { coordinate, timestampMs, position: { offsetM, direction } };
  if (!anchor) return { walkedM, anchor: nextAnchor };

  const straightM = computeDistanceM(anchor.coordinate, coordinate);
  const reachM = MATCH_TOLERANCE_M + (timestampMs - anchor.timestampMs) * MAX_SPEED_M_PER_MS;
  if (straightM > Math.max(reachM, MAX_UNTIMED_SEGMENT_M)) return { walkedM, anchor: nextAnchor };
  let segmentM = straightM;
  if (!anchor.position) {
    if (straightM > reachM) segmentM = 0;
  } else if (anchor.position.direction === direction) {
    const advanceM = (offsetM - anchor.position.offsetM) * direction;
    const maxRouteM = MATCH_TOLERANCE_M + straightM * MAX_SINUOSITY;
    if (advanceM <= 0 && -advanceM <= maxRouteM) return holdAnchor(odometer, timestampMs);
    if (advanceM > 0 && advanceM <= Math.max(reachM, maxRouteM)) segmentM = advanceM;
  }
  return { walkedM: walkedM + segmentM, anchor: nextAnchor };
}

/** Counts straight segments, except those covered faster than on foot. */
export function advanceOffRoute(odometer: Odometer, observation: Observation): Odometer {
  const { anchor, walkedM } = odometer;
  const { lat, lon, accuracyM, timestampMs } = observation;
  const nextAnchor = { coordinate: { lat, lon }, timestampMs, position: null };
  if (!anchor) return { walkedM, anchor: nextAnchor };

  const segmentM = computeDistanceM(anchor.coordinate, observation);
  if (segmentM < MIN_OFF_ROUTE_SEGMENT_M + 2 * accuracyM) return holdAnchor(odometer, timestampMs);
  const isOnFoot = segmentM <= (timestampMs - anchor.timestampMs) * MAX_SPEED_M_PER_MS;
  return { walkedM: walkedM + (isOnFoot ? segmentM : 0), anchor: nextAnchor };
}
