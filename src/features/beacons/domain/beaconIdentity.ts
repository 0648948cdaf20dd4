import type { Beacon } from '@yamabiko/schema';

export type BeaconIdentity = Pick<Beacon, 'uuid' | 'major' | 'minor'>;

/** Equal for a pack record and its advertisements, whatever the case of the UUID. */
export function getIdentityKey({ uuid, major, minor }: BeaconIdentity): string {
  return `${major}/${minor}/${uuid.toLowerCase()}`;
}

export function listBeaconUuids(beacons: readonly BeaconIdentity[]): string[] {
  return [...new Set(beacons.map(({ uuid }) => uuid.toLowerCase()))];
}
