import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import type { Feature, GeoJSON, Geometry } from 'geojson';

export type RouteFeature = Feature<Geometry | null>;

function throwSyntaxError(message: string): never {
  throw new SyntaxError(message);
}

function parseXmlFeatures(text: string): RouteFeature[] {
  // xmldom reports an unclosed element as a warning, and would return a truncated route.
  const errorHandler = {
    warning: throwSyntaxError,
    error: throwSyntaxError,
    fatalError: throwSyntaxError,
  };
  const document = new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
  return (document.documentElement.localName === 'kml' ? kml(document) : gpx(document)).features;
}

function parseJsonFeatures(text: string): RouteFeature[] {
  const geoJson = JSON.parse(text) as GeoJSON;
  if (geoJson.type === 'FeatureCollection') return geoJson.features;
  return [
    geoJson.type === 'Feature' ? geoJson : { type: 'Feature', geometry: geoJson, properties: {} },
  ];
}

/** Parses GPX, KML or GeoJSON. Names are not used, so their encoding does not matter. */
export function parseRouteFeatures(sourceBytes: Uint8Array): RouteFeature[] {
  const text = new TextDecoder().decode(sourceBytes).trim();
  return text.startsWith('<') ? parseXmlFeatures(text) : parseJsonFeatures(text);
}
