/** Field schemas that several pack records share. */
import { z } from 'zod';

export const idSchema = z.string().min(1);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const monthSchema = z.int().min(1).max(12);
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** English text. The app shows the Japanese field when it is absent. */
export const translationSchema = z.string().optional();

const PACK_PATH_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** True for an ASCII path that stays inside the pack's root: no segment starts with a dot. */
export function isPackPath(path: string): boolean {
  return PACK_PATH_PATTERN.test(path);
}

export const packPathSchema = z
  .string()
  .refine(isPackPath, 'expected a relative ASCII path inside the pack');
