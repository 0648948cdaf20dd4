import { type Device, ScanMode } from 'react-native-ble-plx';

import { MS_PER_MINUTE, MS_PER_SECOND, runDetached } from '@/utils';

import { getBleManager } from './bluetoothRadio';
import { parseIBeaconFrame } from './parseIBeaconFrame';
import { createScannerEvents } from './scannerEvents';
import type { BeaconScanner } from '../../beaconScanner';

/** Recent devices silently downgrade a scan after 5 minutes. */
const RESTART_INTERVAL_MS = 4 * MS_PER_MINUTE;
/** Android throttles an app that reaches 5 scan starts in 30 seconds. */
const THROTTLE_WINDOW_MS = 30 * MS_PER_SECOND;
const MAX_STARTS_PER_WINDOW = 4;

/** Absolute, so that setting the system clock back cannot postpone a restart indefinitely. */
function getElapsedMs(timeMs: number): number {
  return Math.abs(Date.now() - timeMs);
}

/**
 * Uses no timer, since Android suspends them in the background: each advertisement and each
 * `maintainScan` call performs the restart, or the throttled start, that is due.
 */
export function createAndroidBeaconScanner(): BeaconScanner {
  const { emitter, subscriptionMethods } = createScannerEvents();
  let scanState: 'stopped' | 'pending' | 'running' = 'stopped';
  /** Newest first. */
  let startTimesMs: number[] = [];

  function handleScanResult(error: Error | null, device: Device | null): void {
    if (error) return handleScanError(error);
    const identity = device && parseIBeaconFrame(device.manufacturerData);
    if (identity) emitter.emit('advertisement', { ...identity, rssi: device.rssi });
    maintainScan();
  }

  function handleScanError(error: Error): void {
    runDetached('stopScan', stopScan());
    emitter.emit('scanError', error);
  }

  function isStartDue(): boolean {
    if (scanState === 'stopped') return false;
    if (scanState === 'running') return getElapsedMs(startTimesMs[0]) >= RESTART_INTERVAL_MS;
    const recentStarts = startTimesMs.filter(
      (timeMs) => getElapsedMs(timeMs) <= THROTTLE_WINDOW_MS,
    );
    return recentStarts.length < MAX_STARTS_PER_WINDOW;
  }

  async function restartNativeScan(): Promise<void> {
    scanState = 'running';
    startTimesMs = [Date.now(), ...startTimesMs].slice(0, MAX_STARTS_PER_WINDOW);
    try {
      // Native calls run in order. Issuing both at once leaves no gap for a `stopScan` to fall into.
      await Promise.all([
        getBleManager().stopDeviceScan(),
        // With no service UUIDs, the patched library filters on the iBeacon manufacturer data.
        getBleManager().startDeviceScan(null, { scanMode: ScanMode.LowLatency }, handleScanResult),
      ]);
    } catch (error) {
      runDetached('stopScan', stopScan());
      throw error;
    }
  }

  function maintainScan(): void {
    if (isStartDue()) restartNativeScan().catch(handleScanError);
  }

  async function stopScan(): Promise<void> {
    const wasRunning = scanState === 'running';
    scanState = 'stopped';
    if (wasRunning) await getBleManager().stopDeviceScan();
  }

  return {
    ...subscriptionMethods,
    // The native filter accepts every UUID, so a running scan already covers a new request.
    async startScan() {
      if (scanState === 'stopped') scanState = 'pending';
      if (isStartDue()) await restartNativeScan();
    },
    stopScan,
    maintainScan,
  };
}
