import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/utils';

import { ControlRow, PanelCard } from './PanelCard';
import { useClockText, useSimulator } from '../simulatorContext';

const INCREMENTS = [
  { label: '+10 min', durationMs: 10 * MS_PER_MINUTE },
  { label: '+1 h', durationMs: MS_PER_HOUR },
  { label: '+6 h', durationMs: 6 * MS_PER_HOUR },
];

export function ClockCard(): ReactElement {
  const { clock } = useSimulator().adapters;
  return (
    <PanelCard title="Clock" icon="time" valueText={useClockText('ddd D MMM, HH:mm')}>
      <ControlRow>
        {INCREMENTS.map(({ label, durationMs }) => (
          <Button
            key={label}
            isCompact
            variant="outlined"
            label={label}
            style={{ flexGrow: 1 }}
            onPress={() => clock.advanceTime(durationMs)}
          />
        ))}
      </ControlRow>
    </PanelCard>
  );
}
