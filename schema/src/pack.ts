/** A pack's JSON documents. Each key of `PackContent` is the file `<key>.json` at the zip's root. */
import { z } from 'zod';

import { areaSchema, pointOfInterestSchema, tileSetSchema } from './area';
import { beaconMessageSchema, beaconSchema } from './beacon';
import { callSchema } from './call';
import { photoSchema } from './photo';
import { translationSchema } from './primitives';
import { speciesSchema } from './species';
import { surveyItemSchema } from './surveyItem';

export const PACK_FORMAT_VERSION = 1;

const parkSchema = z.object({
  formatVersion: z.int().positive(),
  name: z.string(),
  nameEn: translationSchema,
  notice: z.string().optional(),
  noticeEn: translationSchema,
  mapAttribution: z.string().optional(),
  mapAttributionEn: translationSchema,
  habitats: z.array(z.object({ name: z.string(), nameEn: translationSchema })).optional(),
  tiles: tileSetSchema.optional(),
});

/**
 * The app validates a pack at install and reads its JSON unvalidated at launch, so these schemas
 * have no defaults or transforms.
 */
export const packContentSchema = z.object({
  park: parkSchema,
  areas: z.array(areaSchema),
  points: z.array(pointOfInterestSchema),
  species: z.array(speciesSchema),
  photos: z.array(photoSchema),
  calls: z.array(callSchema),
  beacons: z.array(beaconSchema),
  messages: z.array(beaconMessageSchema),
  survey: z.array(surveyItemSchema),
});

export type Park = z.infer<typeof parkSchema>;
export type PackContent = z.infer<typeof packContentSchema>;
export type PackDocumentName = keyof PackContent;

export const PACK_DOCUMENT_NAMES: readonly PackDocumentName[] = packContentSchema.keyof().options;

/** Lists every media file that the records refer to. */
export function listMediaPaths({ photos, calls }: PackContent): string[] {
  return [
    ...photos.flatMap((photo) => [photo.localPath, photo.thumbnailPath]),
    ...calls.flatMap((call) => [call.localPath, call.spectrogram?.localPath]),
  ].filter((path) => path !== undefined);
}
