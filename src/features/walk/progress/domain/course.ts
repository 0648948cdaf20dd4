/** An area's route with everything that is derived from it once. */
import { type Area, parseRouteVertices, type PointOfInterest } from '@yamabiko/schema';

import type { PackCatalog } from '@/features/content-pack';

import { type CellDistance, findNearestCell, listCellsWithin } from './cellSearch';
import { buildElevationProfile, type ElevationProfile } from './elevationProfile';
import { createRouteModel, getCellOffsetM, type RouteModel } from './routeModel';

export interface CoursePoint extends PointOfInterest {
  number: number;
  /** The route offset of each pass, ascending. An out-and-back passes most points twice. */
  offsetsM: readonly number[];
}

export interface Course {
  area: Area;
  route: RouteModel;
  profile: ElevationProfile | null;
  points: readonly CoursePoint[];
}

/** A pass may be this much farther from the point than the nearest pass is. */
const PASS_TOLERANCE_M = 20;

const coursesByArea = new WeakMap<Area, Course>();

function listPassOffsetsM(route: RouteModel, point: PointOfInterest): number[] {
  const radiusM = findNearestCell(route, point).distanceM + PASS_TOLERANCE_M;
  const passes: CellDistance[] = [];
  let previousCellIndex = -Infinity;
  for (const cell of listCellsWithin(route, point, radiusM)) {
    if (cell.cellIndex > previousCellIndex + 1) passes.push(cell);
    else if (cell.distanceM < passes[passes.length - 1].distanceM) passes[passes.length - 1] = cell;
    previousCellIndex = cell.cellIndex;
  }
  return passes.map(({ cellIndex }) => getCellOffsetM(route, cellIndex));
}

export function buildCourse(area: Area, points: readonly PointOfInterest[]): Course {
  const route = createRouteModel(parseRouteVertices(area.routeGeoJson));
  return {
    area,
    route,
    profile: buildElevationProfile(route),
    points: points.map((point, index) => ({
      ...point,
      number: index + 1,
      offsetsM: listPassOffsetsM(route, point),
    })),
  };
}

/** Returns the same object for an area until the pack is replaced. */
export function getCourse(catalog: PackCatalog, area: Area): Course {
  const course = coursesByArea.get(area) ?? buildCourse(area, catalog.listAreaPoints(area.id));
  coursesByArea.set(area, course);
  return course;
}
