import { type Beacon, DEFAULT_TRIGGER_RSSI } from '@yamabiko/schema';
import { type ReactElement, useEffect, useState } from 'react';

import { AppText, Button } from '@/components/ui';
import { localizeField } from '@/i18n';

import { PanelCard } from './PanelCard';
import { Stepper } from './Stepper';
import type { ReceptionResult } from '../adapters/simulatedBeaconScanner';
import { useAppSnapshot, useSimulator, useTargetArea } from '../simulatorContext';

const DEFAULT_RSSI = -60;
const MIN_RSSI = -100;
const MAX_RSSI = -30;
const RSSI_STEP = 5;
const RESULT_DURATION_MS = 6000;

const RESULT_TEXTS: Record<ReceptionResult, string> = {
  received: 'The app received it. A beacon notifies once per cooldown.',
  bluetoothOff: 'Not received: Bluetooth is off.',
  locationUnavailable: 'Not received: location services or precise location is off.',
  permissionMissing: 'Not received: the app needs Bluetooth and location permission.',
  notScanning: 'Not received: the app scans only during a walk.',
};

interface BeaconControlsProps {
  beacons: readonly Beacon[];
  /** Shown when `beacons` is empty. */
  emptyCaption: string;
}

function BeaconControls({ beacons, emptyCaption }: BeaconControlsProps): ReactElement {
  const { beaconScanner } = useSimulator().adapters;
  const { messages, language } = useAppSnapshot();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [rssi, setRssi] = useState(DEFAULT_RSSI);
  const [result, setResult] = useState<ReceptionResult | null>(null);
  const beaconIndex = Math.min(selectedIndex, beacons.length - 1);
  const beacon = beacons.at(beaconIndex);
  const triggerRssi = beacon?.triggerRssi ?? DEFAULT_TRIGGER_RSSI;
  const message = messages.find(({ id }) => id === beacon?.messageId);

  useEffect(() => {
    if (!result) return;
    const timerId = setTimeout(() => setResult(null), RESULT_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [result]);

  return (
    <>
      <Stepper
        title={message ? localizeField(message, 'title', language) : 'No beacons'}
        caption={
          beacon
            ? `${beaconIndex + 1} of ${beacons.length} · major ${beacon.major}, minor ${beacon.minor}`
            : emptyCaption
        }
        decrement={{
          icon: 'chevron-back',
          accessibilityLabel: 'Previous beacon',
          isDisabled: beaconIndex <= 0,
          onPress: () => setSelectedIndex(beaconIndex - 1),
        }}
        increment={{
          icon: 'chevron-forward',
          accessibilityLabel: 'Next beacon',
          isDisabled: beaconIndex === beacons.length - 1,
          onPress: () => setSelectedIndex(beaconIndex + 1),
        }}
      />
      <Stepper
        title={`RSSI ${rssi} dBm`}
        caption={`${rssi >= triggerRssi ? 'Reaches' : 'Below'} the trigger of ${triggerRssi}`}
        decrement={{
          icon: 'remove',
          accessibilityLabel: 'Weaker signal',
          isDisabled: rssi <= MIN_RSSI,
          onPress: () => setRssi(rssi - RSSI_STEP),
        }}
        increment={{
          icon: 'add',
          accessibilityLabel: 'Stronger signal',
          isDisabled: rssi >= MAX_RSSI,
          onPress: () => setRssi(rssi + RSSI_STEP),
        }}
      />
      <Button
        isCompact
        variant="outlined"
        label="Emit beacon"
        isDisabled={!beacon}
        onPress={() => beacon && setResult(beaconScanner.emitAdvertisement({ ...beacon, rssi }))}
      />
      {result && (
        <AppText
          role="status"
          variant="caption"
          color={result === 'received' ? 'success' : 'warning'}
        >
          {RESULT_TEXTS[result]}
        </AppText>
      )}
    </>
  );
}

export function BeaconCard(): ReactElement {
  const area = useTargetArea();
  const beacons = useAppSnapshot().beacons.filter(({ areaId }) => areaId === area?.id);
  return (
    <PanelCard title="Beacons" icon="radio" iconColor="accentText">
      <BeaconControls
        key={area?.id}
        beacons={beacons}
        emptyCaption={area ? 'Open another area’s map' : 'They come with the content'}
      />
    </PanelCard>
  );
}
