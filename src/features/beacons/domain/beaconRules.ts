/** When an advertisement or a position triggers a beacon, and when a trigger notifies. */
import {
  type Beacon,
  type BeaconMessage,
  computeDistanceM,
  DEFAULT_COOLDOWN_MIN,
} from '@yamabiko/schema';

import type { BeaconAdvertisement, LocationFix } from '@/adapters';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils';

import type { MonitoredBeacon, Monitoring } from './monitoring';

const MAX_FIX_AGE_MS = 30 * MS_PER_SECOND;

/** Only a negative number is a reading: null, 0 and 127 mean unknown. */
export function isRssiReading(rssi: number | null): rssi is number {
  return rssi !== null && rssi < 0;
}

export function isAtTriggerStrength({ triggerRssi }: Beacon, rssi: number | null): boolean {
  return isRssiReading(rssi) && rssi >= triggerRssi;
}

export function findTriggeredBeacon(
  monitoring: Monitoring,
  advertisement: BeaconAdvertisement,
  nowMs: number,
): MonitoredBeacon | undefined {
  if (nowMs >= monitoring.expiresAtMs) return undefined;
  const beacon = monitoring.findBeacon(advertisement);
  return beacon && isAtTriggerStrength(beacon, advertisement.rssi) ? beacon : undefined;
}

function isInsideFallbackRadius(beacon: Beacon, fix: LocationFix): boolean {
  const { fallbackRadiusM = 0 } = beacon;
  return (
    fix.accuracyM !== null &&
    fix.accuracyM <= fallbackRadiusM &&
    computeDistanceM(beacon, fix) <= fallbackRadiusM
  );
}

/** Both fixes must be fresh, inside the beacon's radius, and at least as accurate as the radius. */
export function listFallbackTriggers(
  monitoring: Monitoring,
  consecutiveFixes: readonly [LocationFix, LocationFix],
  nowMs: number,
): MonitoredBeacon[] {
  const hasStaleFix = consecutiveFixes.some((fix) => nowMs - fix.timestampMs > MAX_FIX_AGE_MS);
  if (hasStaleFix || nowMs >= monitoring.expiresAtMs) return [];
  return monitoring.fallbackBeacons.filter((beacon) =>
    consecutiveFixes.every((fix) => isInsideFallbackRadius(beacon, fix)),
  );
}

/** `future` follows a clock change: the caller clamps the stored time to `nowMs`. */
export function evaluateCooldown(
  { cooldownMin = DEFAULT_COOLDOWN_MIN }: BeaconMessage,
  lastNotifiedAtMs: number | undefined,
  nowMs: number,
): 'elapsed' | 'running' | 'future' {
  if (lastNotifiedAtMs === undefined) return 'elapsed';
  if (lastNotifiedAtMs > nowMs) return 'future';
  return nowMs - lastNotifiedAtMs >= cooldownMin * MS_PER_MINUTE ? 'elapsed' : 'running';
}
