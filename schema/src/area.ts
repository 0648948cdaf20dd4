/** Pack records for walking maps. */
import { z } from 'zod';

import { idSchema, latitudeSchema, longitudeSchema, translationSchema } from './primitives';

/** `[west, south, east, north]` in degrees. */
const boundingBoxSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);

const lineStringSchema = z.object({
  type: z.literal('LineString'),
  coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema, z.number().optional()])).min(2),
});

function isSerializedLineString(text: string): boolean {
  try {
    return lineStringSchema.safeParse(JSON.parse(text)).success;
  } catch {
    return false;
  }
}

export const areaSchema = z.object({
  id: idSchema,
  name: z.string(),
  nameEn: translationSchema,
  description: z.string(),
  descriptionEn: translationSchema,
  coverPhotoId: idSchema,
  /** A serialized GeoJSON LineString of `[lon, lat]` or `[lon, lat, elevationM]` positions. */
  routeGeoJson: z
    .string()
    .refine(isSerializedLineString, 'expected a GeoJSON LineString of at least 2 positions'),
  lengthKm: z.number().nonnegative(),
  durationMin: z.int().positive(),
  hasBeacons: z.boolean(),
  bbox: boundingBoxSchema,
  sortOrder: z.int(),
});

/** Points are numbered from 1 within their area, in the order of `points.json`. */
export const pointOfInterestSchema = z.object({
  id: idSchema,
  areaId: idSchema,
  title: z.string(),
  titleEn: translationSchema,
  body: z.string(),
  bodyEn: translationSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  photoId: idSchema.nullish(),
  speciesIds: z.array(idSchema),
});

/** Describes the 256 px tiles at `tiles/{z}/{x}/{y}.<extension>`. */
export const tileSetSchema = z.object({
  extension: z.enum(['png', 'jpg']),
  minZoom: z.int().nonnegative(),
  maxZoom: z.int().nonnegative(),
});

export type BoundingBox = z.infer<typeof boundingBoxSchema>;
export type Area = z.infer<typeof areaSchema>;
export type PointOfInterest = z.infer<typeof pointOfInterestSchema>;
export type TileSet = z.infer<typeof tileSetSchema>;
