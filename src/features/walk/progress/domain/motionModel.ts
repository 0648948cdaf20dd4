/** The prior and the transitions of the hidden Markov model, whose state is a cell and a direction. */
import { computeCellDistanceM } from './cellSearch';
import { CELL_LENGTH_M, getCellOffsetM, type RouteModel } from './routeModel';

/** The relative probability of being in a cell, for each direction of travel. */
export interface CellWeights {
  cellIndex: number;
  forward: number;
  reverse: number;
}

export const STEP_DURATION_MS = 4000;
export const MAX_SPEED_M_PER_MS = 0.003;
const TYPICAL_SPEED_M_PER_MS = 0.001;

/** How much likelier a move of one cell is along the direction of travel than against it. */
const DIRECTION_ODDS = 6;
/** The weights of moving -2 to 2 cells along the direction of travel in one step. */
const STEP_KERNEL = [0.18 / DIRECTION_ODDS ** 2, 0.5 / DIRECTION_ODDS, 0.24, 0.5, 0.18];
const KERNEL_RADIUS = 2;

/** Walking back about this far changes the direction of travel. */
const REVERSAL_DISTANCE_M = 120;
const REVERSAL_WEIGHT = computeBacktrackWeight(REVERSAL_DISTANCE_M);
const GAP_REVERSAL_WEIGHT = 1e-2;
const MIN_GAP_BACKTRACK_WEIGHT = 1e-4;
const MIN_GAP_SPREAD_M = 30;

const REVERSE_START_WEIGHT = 1e-3;
/** Where a route passes a position twice, a walk more probably starts on the earlier pass. */
const LATE_START_WEIGHT = 1e-2;
/** A walk is unlikely to start with less than this left. */
const MIN_START_REMAINING_M = 150;
const TRAILHEAD_RADIUS_M = 60;
const TRAILHEAD_DEPARTURE_WEIGHT = 1e-3;

function computeBacktrackWeight(distanceM: number): number {
  return DIRECTION_ODDS ** (-Math.max(0, distanceM) / CELL_LENGTH_M);
}

/** The prior of a cell at the first fix on the route. */
export function computeStartWeights(route: RouteModel, cellIndex: number): CellWeights {
  const computeWeight = (remainingM: number): number =>
    LATE_START_WEIGHT ** (1 - remainingM / Math.max(CELL_LENGTH_M, route.lengthM)) *
    computeBacktrackWeight(MIN_START_REMAINING_M - remainingM);
  const offsetM = getCellOffsetM(route, cellIndex);
  return {
    cellIndex,
    forward: computeWeight(route.lengthM - offsetM),
    reverse: computeWeight(offsetM) * REVERSE_START_WEIGHT,
  };
}

/**
 * Advances `belief`, which is in route order, by one step. Weight that leaves the route is dropped:
 * collecting it in the end cells would make a rest at the start look like an arrival.
 */
export function predictStep(route: RouteModel, belief: readonly CellWeights[]): CellWeights[] {
  const prediction: CellWeights[] = [];
  const lastCellIndex = route.cells.length - 1;
  let nextCellIndex = 0;
  for (const source of belief) {
    const firstIndex = Math.max(0, source.cellIndex - KERNEL_RADIUS);
    const lastIndex = Math.min(lastCellIndex, source.cellIndex + KERNEL_RADIUS);
    if (nextCellIndex < firstIndex) nextCellIndex = firstIndex;
    for (; nextCellIndex <= lastIndex; nextCellIndex += 1) {
      prediction.push({ cellIndex: nextCellIndex, forward: 0, reverse: 0 });
    }
    const forward = source.forward + source.reverse * REVERSAL_WEIGHT;
    const reverse = source.reverse + source.forward * REVERSAL_WEIGHT;
    const indexShift = prediction.length - nextCellIndex;
    for (let cellIndex = firstIndex; cellIndex <= lastIndex; cellIndex += 1) {
      const target = prediction[cellIndex + indexShift];
      const movedCellCount = cellIndex - source.cellIndex;
      target.forward += forward * STEP_KERNEL[KERNEL_RADIUS + movedCellCount];
      target.reverse += reverse * STEP_KERNEL[KERNEL_RADIUS - movedCellCount];
    }
  }
  return prediction;
}

/** A walker near an end of the route can set out from it, as on a loop's second lap. */
export function listTrailheadDepartures(route: RouteModel, cellIndex: number): CellWeights[] {
  return [
    { cellIndex: 0, forward: TRAILHEAD_DEPARTURE_WEIGHT, reverse: 0 },
    { cellIndex: route.cells.length - 1, forward: 0, reverse: TRAILHEAD_DEPARTURE_WEIGHT },
  ].filter(
    (end) =>
      computeCellDistanceM(route, end.cellIndex, route.cells[cellIndex]) <= TRAILHEAD_RADIUS_M,
  );
}

/** The prior of a cell after `elapsedMs` with no match. Its heavy tail admits shortcuts and lifts. */
export function predictAfterGap(
  belief: readonly CellWeights[],
  cellIndex: number,
  elapsedMs: number,
): CellWeights {
  const expectedM = elapsedMs * TYPICAL_SPEED_M_PER_MS;
  const spreadM = MIN_GAP_SPREAD_M + expectedM / 2;

  function computeWeight(advanceM: number, sameWeight: number, oppositeWeight: number): number {
    const canHaveReversed =
      advanceM > REVERSAL_DISTANCE_M && advanceM < elapsedMs * MAX_SPEED_M_PER_MS;
    const sourceWeight =
      sameWeight * Math.max(MIN_GAP_BACKTRACK_WEIGHT, computeBacktrackWeight(-advanceM)) +
      oppositeWeight * (canHaveReversed ? GAP_REVERSAL_WEIGHT : REVERSAL_WEIGHT);
    return sourceWeight / (1 + ((advanceM - expectedM) / spreadM) ** 2) ** 3;
  }

  const target = { cellIndex, forward: 0, reverse: 0 };
  for (const source of belief) {
    const advanceM = (cellIndex - source.cellIndex) * CELL_LENGTH_M;
    target.forward += computeWeight(advanceM, source.forward, source.reverse);
    target.reverse += computeWeight(-advanceM, source.reverse, source.forward);
  }
  return target;
}
