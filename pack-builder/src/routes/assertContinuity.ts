import { buildRouteFields, computeDistanceM, type Coordinate } from '@yamabiko/schema';

import { InvalidFileError } from '../problems';
import type { Segment } from './selectSegments';

const MAX_GAP_M = 200;
const DUPLICATE_TOLERANCE_M = 50;

/** The start, and two opposite corners of the bounds. */
function listOutline(line: Coordinate[]): Coordinate[] {
  const [west, south, east, north] = buildRouteFields(line).bbox;
  return [line[0], { lon: west, lat: south }, { lon: east, lat: north }];
}

/**
 * Lines of unknown kind form one route only if each continues the one before it. Otherwise the file
 * may hold a plan beside its track, and joining them would count the route twice.
 *
 * @throws InvalidFileError at the first line that is apart from, or repeats, the one before it.
 */
export function assertContinuity(segments: Segment[]): void {
  const lines = segments.map(({ positions }) => positions.map(([lon, lat]) => ({ lon, lat })));
  for (let index = 1; index < lines.length; index += 1) {
    const [previousLine, line] = [lines[index - 1], lines[index]];
    const gapM = computeDistanceM(previousLine[previousLine.length - 1], line[0]);
    if (gapM > MAX_GAP_M) {
      throw new InvalidFileError(
        `one line, or lines that join end to start (line ${index + 1} starts ${Math.round(gapM)} m from the end of line ${index})`,
      );
    }
    const previousOutline = listOutline(previousLine);
    const isRepeated =
      computeDistanceM(previousOutline[1], previousOutline[2]) > MAX_GAP_M &&
      listOutline(line).every(
        (coordinate, outlineIndex) =>
          computeDistanceM(coordinate, previousOutline[outlineIndex]) < DUPLICATE_TOLERANCE_M,
      );
    if (isRepeated) {
      throw new InvalidFileError(`one copy of the route (line ${index + 1} repeats line ${index})`);
    }
  }
}
