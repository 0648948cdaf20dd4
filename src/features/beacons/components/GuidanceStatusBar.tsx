import type { Area } from '@yamabiko/schema';
import type { ReactElement } from 'react';

import { StatusLine } from '@/components/ui';
import { usePermissionStatus } from '@/features/permissions/ui';
import { useLocalizedStrings } from '@/i18n';

import { BEACON_STRINGS } from '../strings';

export function GuidanceStatusBar({ area }: { area: Area }): ReactElement | null {
  const strings = useLocalizedStrings(BEACON_STRINGS);
  const statuses = [usePermissionStatus('bluetooth'), usePermissionStatus('location')];
  if (!area.hasBeacons || statuses.every(({ state }) => state === 'granted')) return null;
  return (
    <StatusLine tone="warning" icon="notifications-off-outline" message={strings.unavailable} />
  );
}
