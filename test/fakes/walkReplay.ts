/** Generates the fixes of a walk with seeded GPS noise, and scores the tracking against the truth. */
import {
  computeMetersPerLongitudeDegree,
  type Coordinate,
  METERS_PER_LATITUDE_DEGREE,
} from '@yamabiko/schema';

import type { LocationFix } from '@/adapters';
import {
  createRouteModel,
  getRemainingM,
  interpolateCoordinate,
  type RouteModel,
  type RoutePosition,
} from '@/features/walk/progress/domain/routeModel';
import {
  applyFix,
  INITIAL_TRACKING_STATE,
  type TrackingState,
} from '@/features/walk/progress/domain/trackingState';

import { createRandomSource } from '../../dev/sample-content/generator/math/random';

export interface ReplayOptions {
  seed?: number;
  /** The route offsets that the walker goes between. The default is the whole route. */
  waypointOffsetsM?: number[];
  /** The standard deviation on each axis. */
  noiseM?: number;
  /** The time constant of the noise. With 0, the errors of consecutive fixes are independent. */
  correlationSec?: number;
  /** The number of 10-minute rests, at random route offsets. */
  restCount?: number;
  fixIntervalSec?: number;
  speedMPerSec?: number;
}

interface ReplayFix extends LocationFix {
  truth: RoutePosition;
}

const REST_DURATION_SEC = 600;
const PROGRESS_TOLERANCE_M = 50;

export function translateCoordinate({ lat, lon }: Coordinate, eastM: number, northM: number) {
  return {
    lat: lat + northM / METERS_PER_LATITUDE_DEGREE,
    lon: lon + eastM / computeMetersPerLongitudeDegree(lat),
  };
}

/** Adds a detour that runs for 50 m at 100 m east of the route's easternmost vertex. */
export function insertDetour({ vertices }: RouteModel): RouteModel {
  const eastmost = vertices.reduce((best, vertex) => (vertex.lon > best.lon ? vertex : best));
  const detour = [-25, 25].map((northM) => translateCoordinate(eastmost, 100, northM));
  return createRouteModel(vertices.toSpliced(vertices.indexOf(eastmost), 0, eastmost, ...detour));
}

export function generateFixes(
  route: RouteModel,
  {
    seed = 1,
    waypointOffsetsM = [0, route.lengthM],
    noiseM = 10,
    correlationSec = 0,
    restCount = 0,
    fixIntervalSec = 1,
    speedMPerSec = 1.1,
  }: ReplayOptions = {},
): ReplayFix[] {
  const drawUniform = createRandomSource(`replay-${seed}`);
  const drawNoiseM = () =>
    noiseM * Math.sqrt(-2 * Math.log(1 - drawUniform())) * Math.cos(2 * Math.PI * drawUniform());

  const truths = waypointOffsetsM.slice(1).flatMap((endM, legIndex) => {
    const startM = waypointOffsetsM[legIndex];
    const stepCount = Math.ceil(Math.abs(endM - startM) / (speedMPerSec * fixIntervalSec));
    return Array.from({ length: stepCount + 1 }, (_, stepIndex): RoutePosition => ({
      offsetM: startM + ((endM - startM) * stepIndex) / stepCount,
      direction: endM > startM ? 1 : -1,
    }));
  });
  const restIndexes = Array.from({ length: restCount }, () =>
    Math.floor(drawUniform() * truths.length),
  );

  const retention = Math.exp(-fixIntervalSec / correlationSec);
  const innovation = Math.sqrt(1 - retention ** 2);
  let [eastM, northM] = [drawNoiseM(), drawNoiseM()];
  return truths
    .flatMap((truth, index) =>
      Array<RoutePosition>(
        restIndexes.includes(index) ? Math.ceil(REST_DURATION_SEC / fixIntervalSec) : 1,
      ).fill(truth),
    )
    .map((truth, index) => {
      eastM = eastM * retention + drawNoiseM() * innovation;
      northM = northM * retention + drawNoiseM() * innovation;
      return {
        ...translateCoordinate(interpolateCoordinate(route, truth.offsetM), eastM, northM),
        accuracyM: 10,
        timestampMs: index * fixIntervalSec * 1000,
        truth,
      };
    });
}

/** `accurateFraction` is the fraction of fixes whose distance left is within 50 m of the truth. */
export function replayFixes(
  route: RouteModel,
  fixes: readonly ReplayFix[],
  initialState: TrackingState = INITIAL_TRACKING_STATE,
) {
  let state = initialState;
  let [accurateCount, alertCount] = [0, 0];
  for (const fix of fixes) {
    const wasOffRoute = state.isOffRoute;
    state = applyFix(route, state, fix);
    if (state.isOffRoute && !wasOffRoute) alertCount += 1;
    if (!state.position) continue;
    const errorM = getRemainingM(route, state.position) - getRemainingM(route, fix.truth);
    if (Math.abs(errorM) <= PROGRESS_TOLERANCE_M) accurateCount += 1;
  }
  return { state, alertCount, accurateFraction: accurateCount / fixes.length };
}
