/** Geodesy and route parsing that the app and the pack builder share. */

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface RouteVertex extends Coordinate {
  elevationM?: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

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
