/** Geodesy and route parsing that the app and the pack builder share. */
import type { Area } from './area';

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface RouteVertex extends Coordinate {
  elevationM?: number;
}

export type RouteFields = Pick<Area, 'routeGeoJson' | 'lengthKm' | 'bbox'>;

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function computeMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The Web Mercator x, from 0 at the western edge of the world to 1 at its eastern edge. */
export function projectLongitude(lon: number): number {
  return (lon + 180) / 360;
}

/** The Web Mercator y, from 0 at the northern edge of the world to 1 at its southern edge. */
export function projectLatitude(lat: number): number {
  return (1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2;
}

/** The ground width of a Web Mercator tile. */
export function computeTileWidthM(lat: number, zoom: number): number {
  return (360 * computeMetersPerLongitudeDegree(lat)) / 2 ** zoom;
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE) *
    Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeTerm)));
}

/** Parses the `routeGeoJson` of a validated area. */
export function parseRouteVertices(routeGeoJson: string): RouteVertex[] {
  const { coordinates } = JSON.parse(routeGeoJson) as { coordinates: [number, number, number?][] };
  return coordinates.map(([lon, lat, elevationM]) => ({ lat, lon, elevationM }));
}

/** Derives an area's route fields from at least two vertices. */
export function buildRouteFields(vertices: RouteVertex[]): RouteFields {
  let lengthM = 0;
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [index, vertex] of vertices.entries()) {
    if (index > 0) lengthM += computeDistanceM(vertices[index - 1], vertex);
    west = Math.min(west, vertex.lon);
    south = Math.min(south, vertex.lat);
    east = Math.max(east, vertex.lon);
    north = Math.max(north, vertex.lat);
  }
  const coordinates = vertices.map(({ lon, lat, elevationM }) =>
    elevationM === undefined ? [lon, lat] : [lon, lat, elevationM],
  );
  return {
    routeGeoJson: JSON.stringify({ type: 'LineString', coordinates }),
    lengthKm: Math.round(lengthM / 10) / 100,
    bbox: [west, south, east, north],
  };
}
