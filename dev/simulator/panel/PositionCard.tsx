import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

import { ControlRow, PanelCard } from './PanelCard';
import { getPositionInsideArea, getPositionOutsideArea } from '../routePath';
import { useDeviceState, useSimulator, useTargetArea } from '../simulatorContext';

const DESTINATIONS = [
  { label: 'Into the area', getPosition: getPositionInsideArea },
  { label: '10 km away', getPosition: getPositionOutsideArea },
];

export function PositionCard(): ReactElement {
  const { replayer } = useSimulator();
  const area = useTargetArea();
  const positionText = useDeviceState(({ position }) =>
    position ? `${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}` : 'Needs the content',
  );
  return (
    <PanelCard title="Position" icon="navigate" iconColor="information" valueText={positionText}>
      <ControlRow>
        {DESTINATIONS.map(({ label, getPosition }) => (
          <Button
            key={label}
            isCompact
            variant="outlined"
            label={label}
            isDisabled={!area}
            style={{ flexGrow: 1 }}
            onPress={() => area && replayer.setPosition(getPosition(area))}
          />
        ))}
      </ControlRow>
    </PanelCard>
  );
}
