/** Which beacons are monitored, and when. */
import type { Beacon, BeaconMessage } from '@yamabiko/schema';

import type { PackCatalog } from '@/features/content-pack';
import { getExpiryTimeMs, type Walk } from '@/features/walk';

import { type BeaconIdentity, createBeaconLookup, listBeaconUuids } from './beaconIdentity';

export interface MonitoredBeacon extends Beacon {
  message: BeaconMessage;
}

export interface Monitoring {
  walkId: string;
  expiresAtMs: number;
  uuids: readonly string[];
  findBeacon(identity: BeaconIdentity): MonitoredBeacon | undefined;
  /** The beacons that a position can also trigger. */
  fallbackBeacons: readonly MonitoredBeacon[];
}

export interface MonitoringInputs {
  walk: Walk | null;
  catalog: PackCatalog | null;
  isSettingOn: boolean;
}

/** Null unless a walk is active in an area with beacons, and the setting is on. */
export function buildMonitoring({
  walk,
  catalog,
  isSettingOn,
}: MonitoringInputs): Monitoring | null {
  if (!isSettingOn || walk?.status !== 'active' || !catalog?.getArea(walk.areaId)?.hasBeacons)
    return null;
  const beacons = catalog.listAreaBeacons(walk.areaId).flatMap((beacon) => {
    const message = catalog.getMessage(beacon.messageId);
    return message ? [{ message, ...beacon }] : [];
  });
  return {
    walkId: walk.id,
    expiresAtMs: getExpiryTimeMs(walk),
    uuids: listBeaconUuids(beacons),
    findBeacon: createBeaconLookup(beacons),
    fallbackBeacons: beacons.filter(({ fallbackRadiusM = 0 }) => fallbackRadiusM > 0),
  };
}
