/** The pack record for a recording of a bird. */
import { z } from 'zod';

import { idSchema, packPathSchema, translationSchema } from './primitives';

/** An opaque image of the whole call. Frequency rises linearly from 0 Hz. */
const spectrogramSchema = z.object({
  localPath: packPathSchema,
  /** The frequency at the image's top edge. */
  maxFrequencyHz: z.number().positive(),
});

export const callSchema = z.object({
  id: idSchema,
  speciesId: idSchema,
  label: z.string(),
  labelEn: translationSchema,
  localPath: packPathSchema,
  durationSec: z.number().positive(),
  credit: z.string().optional(),
  creditEn: translationSchema,
  spectrogram: spectrogramSchema.optional(),
});

export type Call = z.infer<typeof callSchema>;
