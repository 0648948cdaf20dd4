export { listCellsWithin } from './domain/cellSearch';
export { getCourse } from './domain/course';
export type { Course, CoursePoint } from './domain/course';
export { getElevationM, getRemainingAscentM } from './domain/elevationProfile';
export type { ElevationProfile } from './domain/elevationProfile';
export { computeDistanceAheadM } from './domain/routeProgress';
export {
  computeBearingDeg,
  createRouteModel,
  getCellOffsetM,
  getRemainingM,
  getStartPosition,
  interpolateCoordinate,
  sliceRoute,
} from './domain/routeModel';
export type { RouteModel, RoutePosition, TravelDirection } from './domain/routeModel';
export { isFixStale } from './domain/trackingState';
export { formatDistance, formatVectorToRoute } from './formatters';
export { createWalkProgressService } from './services/walkProgressService';
export type { WalkProgressService } from './services/walkProgressService';
export { PROGRESS_STRINGS } from './strings';
