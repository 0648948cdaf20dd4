import { type Beacon, type BeaconMessage, DEFAULT_COOLDOWN_MIN } from '@yamabiko/schema';

import { MS_PER_MINUTE } from '@/utils';

/** Only a negative number is a reading: null, 0 and 127 mean unknown. */
export function isAtTriggerStrength(beacon: Beacon, rssi: number | null): boolean {
  return rssi !== null && rssi < 0 && rssi >= beacon.triggerRssi;
}

export function hasCooldownElapsed(
  { cooldownMin = DEFAULT_COOLDOWN_MIN }: BeaconMessage,
  lastNotifiedAtMs: number | undefined,
  nowMs: number,
): boolean {
  return lastNotifiedAtMs === undefined || nowMs - lastNotifiedAtMs >= cooldownMin * MS_PER_MINUTE;
}
