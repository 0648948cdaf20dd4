import { runDetached } from '@/utils';

import { createScannerEvents } from './scannerEvents';
import { getBeaconRangingModule } from '../../../../modules/beacon-ranging';
import type { BeaconScanner } from '../../beaconScanner';

/** iOS exposes iBeacon identifiers only through CoreLocation ranging. */
export function createIosBeaconScanner(): BeaconScanner {
  const { emitter, subscriptionMethods } = createScannerEvents();
  const rangingModule = getBeaconRangingModule();
  // Events that were queued before a stop can arrive after it.
  let isRanging = false;

  function stopScan(): Promise<void> {
    isRanging = false;
    return rangingModule.stopRanging();
  }

  rangingModule.addListener('onBeaconsRanged', ({ beacons }) => {
    if (!isRanging) return;
    for (const beacon of beacons) {
      emitter.emit('advertisement', { ...beacon, uuid: beacon.uuid.toLowerCase() });
    }
  });
  rangingModule.addListener('onRangingError', ({ message }) => {
    if (!isRanging) return;
    runDetached('stopScan', stopScan());
    emitter.emit('scanError', new Error(`beacon ranging failed: ${message}`));
  });

  return {
    ...subscriptionMethods,
    startScan(uuids) {
      isRanging = true;
      return rangingModule.startRanging(uuids);
    },
    stopScan,
    // CoreLocation ranging has no time limit.
    maintainScan() {},
  };
}
