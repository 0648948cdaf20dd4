import type { Beacon } from '@yamabiko/schema';

import { groupByKey } from '@/utils';

export type BeaconIdentity = Pick<Beacon, 'uuid' | 'major' | 'minor'>;

/** Equal for a pack record and its advertisements, whatever the case of the UUID. */
export function getIdentityKey({ uuid, major, minor }: BeaconIdentity): string {
  return `${major}/${minor}/${uuid.toLowerCase()}`;
}

function combineMajorMinor({ major, minor }: BeaconIdentity): number {
  return (major << 16) | minor;
}

/** Finds a beacon by an identity with a lowercase UUID, without building a key string. */
export function createBeaconLookup<Entry extends BeaconIdentity>(
  beacons: readonly Entry[],
): (identity: BeaconIdentity) => Entry | undefined {
  const indexesByUuid = new Map<string, Map<number, Entry>>();
  for (const [uuid, group] of groupByKey(beacons, (beacon) => beacon.uuid.toLowerCase()))
    indexesByUuid.set(uuid, new Map(group.map((beacon) => [combineMajorMinor(beacon), beacon])));
  return (identity) => indexesByUuid.get(identity.uuid)?.get(combineMajorMinor(identity));
}

export function listBeaconUuids(beacons: readonly BeaconIdentity[]): string[] {
  return [...new Set(beacons.map(({ uuid }) => uuid.toLowerCase()))];
}
