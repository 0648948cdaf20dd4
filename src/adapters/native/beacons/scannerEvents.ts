import { EventEmitter } from 'eventemitter3';

import { subscribeToRadioState } from './bluetoothRadio';
import type { BeaconAdvertisement, BeaconScanner } from '../../beaconScanner';

interface ScannerEvents {
  emitter: EventEmitter<{ advertisement: [BeaconAdvertisement]; scanError: [Error] }>;
  subscriptionMethods: Omit<BeaconScanner, 'startScan' | 'stopScan' | 'maintainScan'>;
}

/** The part of `BeaconScanner` that both platforms share. */
export function createScannerEvents(): ScannerEvents {
  const emitter: ScannerEvents['emitter'] = new EventEmitter();
  return {
    emitter,
    subscriptionMethods: {
      subscribeToAdvertisements(listener) {
        emitter.on('advertisement', listener);
        return () => emitter.off('advertisement', listener);
      },
      subscribeToScanErrors(listener) {
        emitter.on('scanError', listener);
        return () => emitter.off('scanError', listener);
      },
      subscribeToRadioState,
    },
  };
}
