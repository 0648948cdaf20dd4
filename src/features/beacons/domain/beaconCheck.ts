/** What Beacon check shows for each beacon. */
import type { Beacon } from '@yamabiko/schema';

import { MS_PER_SECOND } from '@/utils';

import { type BeaconIdentity, getIdentityKey } from './beaconIdentity';
import { isAtTriggerStrength } from './beaconRules';

const MAX_LIVE_AGE_MS = 10 * MS_PER_SECOND;

export interface BeaconReading extends BeaconIdentity {
  rssi: number;
  peakRssi: number;
  detectedAtMs: number;
}

export interface BeaconCheckState {
  /** By identity key, in order of first detection. */
  readings: ReadonlyMap<string, BeaconReading>;
  updatedAtMs: number;
}

export interface BeaconCheckRow {
  key: string;
  identity: BeaconIdentity;
  /** Undefined for a beacon that the pack does not list. */
  beacon?: Beacon;
  reading?: BeaconReading;
  /** Undefined unless the beacon was detected in the last few seconds. */
  liveRssi?: number;
}

/** The most recently discovered beacon is first, so rows do not move as their signals vary. */
export function buildCheckRows(
  beacons: readonly Beacon[],
  { readings, updatedAtMs }: BeaconCheckState,
): Record<'detected' | 'undetected', BeaconCheckRow[]> {
  const beaconsByIdentity = new Map(beacons.map((beacon) => [getIdentityKey(beacon), beacon]));
  return {
    detected: [...readings].reverse().map(([key, reading]) => ({
      key,
      identity: reading,
      beacon: beaconsByIdentity.get(key),
      reading,
      liveRssi: updatedAtMs - reading.detectedAtMs <= MAX_LIVE_AGE_MS ? reading.rssi : undefined,
    })),
    undetected: [...beaconsByIdentity]
      .filter(([key]) => !readings.has(key))
      .map(([key, beacon]) => ({ key, identity: beacon, beacon })),
  };
}

export function classifySignal({
  beacon,
  liveRssi,
}: BeaconCheckRow): 'triggering' | 'weak' | 'lost' | 'unlisted' {
  if (!beacon) return 'unlisted';
  if (liveRssi === undefined) return 'lost';
  return isAtTriggerStrength(beacon, liveRssi) ? 'triggering' : 'weak';
}
