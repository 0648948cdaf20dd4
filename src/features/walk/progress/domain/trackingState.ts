/** What the fixes of one walk have established. The state is immutable and serializable as JSON. */
import type { LocationFix } from '@/adapters';

import { type CellDistance, computeCellDistanceM, findNearestCell } from './cellSearch';
import { advanceOffRoute, advanceOnRoute, type Odometer } from './odometer';
import { matchRoutePosition, type Observation, type RouteMatch } from './routeMatcher';
import {
  computeBearingDeg,
  getCellOffsetM,
  getRemainingM,
  interpolateCoordinate,
  type RouteModel,
  type RoutePosition,
} from './routeModel';

/** The vector from a fix to the nearest part of the route. */
export interface RouteVector {
  distanceM: number;
  bearingDeg: number;
}

export interface TrackingState {
  /** Null until the walker has been on the route. */
  match: RouteMatch | null;
  /** The matched position, which stays at the finish while `isFinished`. */
  position: RoutePosition | null;
  isFinished: boolean;
  odometer: Odometer;
  /** Null while the walker is on the route. */
  vectorToRoute: RouteVector | null;
  /** Consecutive fixes beyond `OFF_ROUTE_THRESHOLD_M`. */
  distantFixCount: number;
  /** Consecutive fixes within `ON_ROUTE_THRESHOLD_M` while `isOffRoute`. */
  nearFixCount: number;
  isOffRoute: boolean;
  /** When the last alert cleared. */
  returnedAtMs: number | null;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  match: null,
  position: null,
  isFinished: false,
  odometer: { walkedM: 0, anchor: null },
  vectorToRoute: null,
  distantFixCount: 0,
  nearFixCount: 0,
  isOffRoute: false,
  returnedAtMs: null,
};

const ON_ROUTE_THRESHOLD_M = 40;
/** Beyond this, a return needs confirmation, so that noise cannot make one deviation two. */
const CERTAIN_RETURN_THRESHOLD_M = 20;
const OFF_ROUTE_THRESHOLD_M = 50;
const CONFIRMATION_FIX_COUNT = 3;
/** A walker who has returned needs about this long to leave the route again. */
const ALERT_COOLDOWN_MS = 15_000;
const ASSUMED_ACCURACY_M = 20;
const MAX_USABLE_ACCURACY_M = 100;
const FINISH_ENTRY_DISTANCE_M = 25;
const FINISH_EXIT_DISTANCE_M = 100;
const STALE_FIX_AGE_MS = 30_000;

export function isFixStale(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs >= STALE_FIX_AGE_MS;
}

/** A fix near the matched cell is on the route, so the search is skipped. */
function findRouteCell(
  route: RouteModel,
  match: RouteMatch | null,
  fix: Observation,
): CellDistance {
  if (!match) return findNearestCell(route, fix);
  const { cellIndex } = match;
  const distanceM = computeCellDistanceM(route, cellIndex, fix);
  return distanceM <= ON_ROUTE_THRESHOLD_M
    ? { cellIndex, distanceM }
    : findNearestCell(route, fix, cellIndex);
}

function resolvePosition(
  route: RouteModel,
  state: TrackingState,
  { cellIndex, direction }: RouteMatch,
): Pick<TrackingState, 'position' | 'isFinished'> {
  if (state.isFinished && state.position) {
    const finish = interpolateCoordinate(route, state.position.offsetM);
    if (computeCellDistanceM(route, cellIndex, finish) <= FINISH_EXIT_DISTANCE_M) return state;
  }
  const position = { offsetM: getCellOffsetM(route, cellIndex), direction };
  return getRemainingM(route, position) <= FINISH_ENTRY_DISTANCE_M
    ? { position: { offsetM: direction === 1 ? route.lengthM : 0, direction }, isFinished: true }
    : { position, isFinished: false };
}

function applyOnRouteFix(
  route: RouteModel,
  state: TrackingState,
  observation: Observation,
  routeDistanceM: number,
): TrackingState {
  const match = matchRoutePosition(route, state.match, observation, routeDistanceM);
  if (match === state.match && !state.vectorToRoute) return state;
  const { position, isFinished } = resolvePosition(route, state, match);
  return {
    match,
    position,
    isFinished,
    odometer: match.hasOutlier ? state.odometer : advanceOnRoute(route, state.odometer, match),
    vectorToRoute: null,
    distantFixCount: 0,
    nearFixCount: 0,
    isOffRoute: false,
    returnedAtMs: state.isOffRoute ? observation.timestampMs : state.returnedAtMs,
  };
}

/** Returns `state` itself when the fix changes nothing. */
export function applyFix(route: RouteModel, state: TrackingState, fix: LocationFix): TrackingState {
  const accuracyM = fix.accuracyM ?? ASSUMED_ACCURACY_M;
  const observation = { lat: fix.lat, lon: fix.lon, accuracyM, timestampMs: fix.timestampMs };
  const { cellIndex, distanceM } = findRouteCell(route, state.match, observation);
  const isDistant = distanceM - accuracyM > OFF_ROUTE_THRESHOLD_M;
  if (accuracyM > MAX_USABLE_ACCURACY_M && !isDistant) return state;
  const nearFixCount = distanceM <= ON_ROUTE_THRESHOLD_M ? state.nearFixCount + 1 : 0;
  const isReturnUnconfirmed =
    state.isOffRoute &&
    distanceM > CERTAIN_RETURN_THRESHOLD_M &&
    nearFixCount < CONFIRMATION_FIX_COUNT;
  if (nearFixCount > 0 && !isReturnUnconfirmed)
    return applyOnRouteFix(route, state, observation, distanceM);

  const distantFixCount = isDistant ? state.distantFixCount + 1 : 0;
  const isInCooldown =
    state.returnedAtMs !== null &&
    Math.abs(fix.timestampMs - state.returnedAtMs) < ALERT_COOLDOWN_MS;
  const canAlert = state.match !== null && !state.isFinished && !isInCooldown;
  return {
    ...state,
    odometer: advanceOffRoute(state.odometer, observation),
    vectorToRoute: {
      distanceM,
      bearingDeg: computeBearingDeg(fix, route.cells[cellIndex]),
    },
    distantFixCount,
    nearFixCount,
    isOffRoute: state.isOffRoute || (canAlert && distantFixCount >= CONFIRMATION_FIX_COUNT),
  };
}
