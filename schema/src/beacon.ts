/** Pack records for beacon guidance. */
import { z } from 'zod';

import { idSchema, latitudeSchema, longitudeSchema, translationSchema } from './primitives';

export const DEFAULT_TRIGGER_RSSI = -75;
export const DEFAULT_COOLDOWN_MIN = 60;

const uint16Schema = z.int().min(0).max(0xffff);

export const beaconSchema = z.object({
  id: idSchema,
  /** Hyphenated, in either case. Beacon vendors do not set the RFC 9562 version bits. */
  uuid: z.guid(),
  major: uint16Schema,
  minor: uint16Schema,
  areaId: idSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  triggerRssi: z.int().min(-127).max(-1),
  messageId: idSchema,
  /** When positive, a position within this radius also triggers the message. */
  fallbackRadiusM: z.number().nonnegative().optional(),
});

export const beaconMessageSchema = z.object({
  id: idSchema,
  title: z.string(),
  titleEn: translationSchema,
  body: z.string(),
  bodyEn: translationSchema,
  targetType: z.enum(['poi', 'species']),
  targetId: idSchema,
  /** `DEFAULT_COOLDOWN_MIN` applies when it is absent. */
  cooldownMin: z.int().min(1).optional(),
});

export type Beacon = z.infer<typeof beaconSchema>;
export type BeaconMessage = z.infer<typeof beaconMessageSchema>;
