import type { BeaconAdvertisement, BeaconScanner, BluetoothRadioState } from '@/adapters';

import { ListenerSet } from './ListenerSet';

export class FakeBeaconScanner implements BeaconScanner {
  isScanning = false;
  scannedUuids: readonly string[] = [];
  private radioState: BluetoothRadioState = 'on';
  private readonly advertisementListeners = new ListenerSet<BeaconAdvertisement>();
  private readonly errorListeners = new ListenerSet<Error>();
  private readonly radioListeners = new ListenerSet<BluetoothRadioState>();

  startScan = async (uuids: readonly string[]) => {
    this.isScanning = true;
    this.scannedUuids = uuids;
  };
  stopScan = async () => void (this.isScanning = false);
  maintainScan = () => undefined;
  subscribeToAdvertisements = this.advertisementListeners.addListener;
  subscribeToScanErrors = this.errorListeners.addListener;

  subscribeToRadioState = (listener: (state: BluetoothRadioState) => void) => {
    listener(this.radioState);
    return this.radioListeners.addListener(listener);
  };

  /** Reaches the app only while it scans. */
  emitAdvertisement({ uuid, major, minor, rssi }: BeaconAdvertisement) {
    if (this.isScanning)
      this.advertisementListeners.emitValue({ uuid: uuid.toLowerCase(), major, minor, rssi });
  }

  emitScanError(error: Error) {
    this.isScanning = false;
    this.errorListeners.emitValue(error);
  }

  setRadioState(radioState: BluetoothRadioState) {
    this.radioState = radioState;
    if (radioState !== 'on') this.isScanning = false;
    this.radioListeners.emitValue(radioState);
  }

  terminateProcess() {
    this.isScanning = false;
    for (const listeners of [this.advertisementListeners, this.errorListeners, this.radioListeners])
      listeners.removeListeners();
  }
}
