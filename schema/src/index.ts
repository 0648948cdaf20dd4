export type { Area, BoundingBox, PointOfInterest, TileSet } from './area';
export { DEFAULT_COOLDOWN_MIN, DEFAULT_TRIGGER_RSSI } from './beacon';
export type { Beacon, BeaconMessage } from './beacon';
export type { Call } from './call';
export {
  buildRouteFields,
  computeDistanceM,
  computeMetersPerLongitudeDegree,
  computeTileWidthM,
  METERS_PER_LATITUDE_DEGREE,
  parseRouteVertices,
  projectLatitude,
  projectLongitude,
  RADIANS_PER_DEGREE,
} from './geometry';
export type { Coordinate, RouteFields, RouteVertex } from './geometry';
export { BYTES_PER_MB, computeSizeMb, manifestSchema } from './manifest';
export type { Manifest } from './manifest';
export {
  listMediaPaths,
  PACK_DOCUMENT_NAMES,
  PACK_FORMAT_VERSION,
  packContentSchema,
} from './pack';
export type { PackContent, PackDocumentName, Park } from './pack';
export { findExceededLimit, PACK_LIMITS, sumSizeBytes } from './packLimits';
export type { Photo } from './photo';
export { isPackPath } from './primitives';
export { MATCH_RANKS, RANKED_LETTERS, rankOccurrence } from './matchRanks';
export { findReferenceProblems, formatReferenceProblem } from './references';
export { foldPartialRomaji, isPossibleRomaji, romanizeKana } from './romaji';
export { addSearchFields, hasNonAscii, normalizeSearchText, romanizeReading } from './searchKeys';
export type { SearchKeys } from './searchKeys';
export type { Species, SpeciesKind } from './species';
export { CSV_BYTE_ORDER_MARK, formatCsvRows } from './spreadsheetCsv';
export type { CsvCell } from './spreadsheetCsv';
export type { SurveyItem } from './surveyItem';
export {
  MAX_RATING,
  MAX_TEXT_ANSWER_LENGTH,
  MIN_RATING,
  ratingAnswerSchema,
  surveySubmissionSchema,
  textAnswerSchema,
} from './surveyResponse';
export type { SurveyAnswer, SurveySubmission } from './surveyResponse';
export { countCodePoints } from './text';
