/** The forward filter that matches fixes to a cell and a direction of travel. */
import type { Coordinate } from '@yamabiko/schema';

import { computeCellDistanceM, listCellsWithin } from './cellSearch';
import {
  type CellWeights,
  computeStartWeights,
  listTrailheadDepartures,
  predictAfterGap,
  predictStep,
  STEP_DURATION_MS,
} from './motionModel';
import type { RouteModel, TravelDirection } from './routeModel';

/** A fix whose accuracy is known or assumed. */
export interface Observation extends Coordinate {
  accuracyM: number;
  timestampMs: number;
}

export interface RouteMatch {
  /** The most probable state, less its lead over the fix. */
  cellIndex: number;
  direction: TravelDirection;
  /** The plausible cells in route order, scaled so that the most probable state has weight 1. */
  belief: readonly CellWeights[];
  /** The time that `belief` has been advanced to. */
  timestampMs: number;
  /** Whether the latest fix was on another part of the route. A second such fix moves the match. */
  hasOutlier: boolean;
}

/** Covers the error of the route's own line, and errors that consecutive fixes share. */
const MIN_STANDARD_DEVIATION_M = 14;
const SEARCH_DEVIATION_COUNT = 3;
const MIN_CELL_WEIGHT = 1e-6;
const MAX_STEP_COUNT = 5;
const MAX_LEAD_CELL_COUNT = 5;

function getStandardDeviationM({ accuracyM }: Observation): number {
  return Math.max(MIN_STANDARD_DEVIATION_M, accuracyM);
}

/** The motion model expects walking, so at rest its estimate leads the fix. Steps back towards it. */
function removeLead(
  route: RouteModel,
  estimatedIndex: number,
  direction: TravelDirection,
  fix: Coordinate,
): number {
  let cellIndex = estimatedIndex;
  while (
    Math.abs(cellIndex - estimatedIndex) < MAX_LEAD_CELL_COUNT &&
    route.cells[cellIndex - direction] &&
    computeCellDistanceM(route, cellIndex - direction, fix) <
      computeCellDistanceM(route, cellIndex, fix)
  ) {
    cellIndex -= direction;
  }
  return cellIndex;
}

/** Multiplies `prior` in place by the likelihood of the observation, then normalizes and prunes it. */
function applyObservation(
  route: RouteModel,
  prior: readonly CellWeights[],
  observation: Observation,
  timestampMs: number,
): RouteMatch {
  const exponentScale = -0.5 / getStandardDeviationM(observation) ** 2;
  let bestCell = prior[0];
  let bestWeight = 0;
  for (const cell of prior) {
    const distanceM = computeCellDistanceM(route, cell.cellIndex, observation);
    const likelihood = Math.exp(distanceM * distanceM * exponentScale);
    cell.forward *= likelihood;
    cell.reverse *= likelihood;
    if (cell.forward + cell.reverse > bestWeight) {
      bestWeight = cell.forward + cell.reverse;
      bestCell = cell;
    }
  }
  const belief: CellWeights[] = [];
  for (const cell of prior) {
    cell.forward /= bestWeight;
    cell.reverse /= bestWeight;
    if (cell.forward + cell.reverse >= MIN_CELL_WEIGHT) belief.push(cell);
  }
  const direction = bestCell.forward >= bestCell.reverse ? 1 : -1;
  const cellIndex = removeLead(route, bestCell.cellIndex, direction, observation);
  return { cellIndex, direction, belief, timestampMs, hasOutlier: false };
}

/**
 * Updates `match` with an observation that is `routeDistanceM` from the route. The filter advances
 * in whole steps, so an observation within the current step returns `match` itself.
 */
export function matchRoutePosition(
  route: RouteModel,
  match: RouteMatch | null,
  observation: Observation,
  routeDistanceM: number,
): RouteMatch {
  const radiusM = routeDistanceM + SEARCH_DEVIATION_COUNT * getStandardDeviationM(observation);

  function searchRoute(computePrior: (cellIndex: number) => CellWeights): RouteMatch {
    const cells = listCellsWithin(route, observation, radiusM);
    const prior = cells.map(({ cellIndex }) => computePrior(cellIndex));
    return applyObservation(route, prior, observation, observation.timestampMs);
  }

  if (!match) return searchRoute((cellIndex) => computeStartWeights(route, cellIndex));

  // The difference is negative after the clock has been set back.
  const elapsedMs = Math.abs(observation.timestampMs - match.timestampMs);
  const stepCount = Math.floor(elapsedMs / STEP_DURATION_MS);
  const isOutlier = computeCellDistanceM(route, match.cellIndex, observation) > radiusM;
  if (stepCount > MAX_STEP_COUNT || (isOutlier && match.hasOutlier)) {
    const sources = [...match.belief, ...listTrailheadDepartures(route, match.cellIndex)];
    return searchRoute((cellIndex) => predictAfterGap(sources, cellIndex, elapsedMs));
  }
  if (isOutlier || stepCount === 0) {
    return isOutlier === match.hasOutlier ? match : { ...match, hasOutlier: isOutlier };
  }

  let prior = match.belief;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) prior = predictStep(route, prior);
  const timestampMs = observation.timestampMs - (elapsedMs % STEP_DURATION_MS);
  return applyObservation(route, prior, observation, timestampMs);
}
