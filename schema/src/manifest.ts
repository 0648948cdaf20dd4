/** The body of `GET /pack/manifest`. Only `version`, `sizeMb` and `url` are required. */
import { z } from 'zod';

import { sha256Schema } from './primitives';

export const BYTES_PER_MB = 1_000_000;

/** Rounds up to a tenth, so that a small download is never 0.0 MB. */
export function computeSizeMb(sizeBytes: number): number {
  return Math.ceil((sizeBytes * 10) / BYTES_PER_MB) / 10;
}

const manifestPartSchema = z.object({
  url: z.string().min(1),
  sizeBytes: z.int().positive(),
  sha256: sha256Schema,
});

export const manifestSchema = z.object({
  version: z.int().nonnegative(),
  sizeMb: z.number().nonnegative(),
  url: z.string().min(1),
  formatVersion: z.int().positive().optional(),
  sha256: sha256Schema.optional(),
  parts: z.array(manifestPartSchema).min(1).optional(),
});

export type Manifest = z.infer<typeof manifestSchema>;
