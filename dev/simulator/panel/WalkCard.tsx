import type { ReactElement } from 'react';

import { localizeField } from '@/i18n';

import { PanelCard } from './PanelCard';
import { ReplayControls } from './ReplayControls';
import { WalkSteps } from './WalkSteps';
import { useAppSnapshot, useDeviceState, useTargetArea } from '../simulatorContext';

/** Leads from a fresh install to the first beacon notification. */
export function WalkCard({ onReplayStart }: { onReplayStart?(): void }): ReactElement {
  const { walkAreaId, language } = useAppSnapshot();
  const area = useTargetArea();
  const hasOpenedNotification = useDeviceState((state) =>
    state.notifications.some(({ status }) => status === 'opened'),
  );
  const isWalkStarted = area !== undefined && walkAreaId === area.id;
  return (
    <PanelCard
      title="Take a walk"
      icon="footsteps"
      valueText={area && localizeField(area, 'name', language)}
    >
      <WalkSteps
        steps={[
          {
            title: 'Get the content',
            instruction: 'In the app, tap Download on Home.',
            isDone: area !== undefined,
          },
          {
            title: 'Begin a walk',
            instruction: 'Open Maps, choose an area and tap Start walk.',
            isDone: isWalkStarted,
          },
          {
            title: 'Pass a beacon',
            instruction: 'Walk the route and tap a notification.',
            isDone: isWalkStarted && hasOpenedNotification,
          },
        ]}
      />
      <ReplayControls area={area} isWalkStarted={isWalkStarted} onReplayStart={onReplayStart} />
    </PanelCard>
  );
}
