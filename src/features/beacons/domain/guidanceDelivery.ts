import type { BeaconMessage, PointOfInterest, Species } from '@yamabiko/schema';

import type { PackCatalog } from '@/features/content-pack';

export interface GuidanceDelivery {
  id: string;
  walkId: string;
  /** A copy, so that it can be read after the pack is updated or deleted. */
  message: BeaconMessage;
  matchedAtMs: number;
}

export type GuidanceTarget =
  { type: 'poi'; point: PointOfInterest } | { type: 'species'; species: Species };

/** Undefined when the installed pack does not contain the message's target. */
export function findGuidanceTarget(
  catalog: PackCatalog | null,
  { targetType, targetId }: BeaconMessage,
): GuidanceTarget | undefined {
  if (targetType === 'poi') {
    const point = catalog?.getPoint(targetId);
    return point && { type: 'poi', point };
  }
  const species = catalog?.getSpecies(targetId);
  return species && { type: 'species', species };
}
