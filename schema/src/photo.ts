/** The pack record for an image. */
import { z } from 'zod';

import { idSchema, monthSchema, packPathSchema, translationSchema } from './primitives';

export const photoSchema = z.object({
  id: idSchema,
  localPath: packPathSchema,
  thumbnailPath: packPathSchema.optional(),
  widthPx: z.int().positive().optional(),
  heightPx: z.int().positive().optional(),
  /** The original's address, or an empty string. It is never fetched. */
  remoteUrl: z.string(),
  credit: z.string(),
  creditEn: translationSchema,
  takenMonth: monthSchema.nullish(),
});

export type Photo = z.infer<typeof photoSchema>;
