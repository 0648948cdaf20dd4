import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { StatusLineProps } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLocalizedStrings } from '@/i18n';

import { useAllowAction } from './useAllowAction';
import type { ScanBlocker } from '../domain/scanBlocker';
import { STATUS_STRINGS } from '../strings';

/** Why beacons cannot be detected and how to fix it, or null when they can. */
export function useScanProblem(): Pick<StatusLineProps, 'detail' | 'action'> | null {
  const strings = useLocalizedStrings(STATUS_STRINGS);
  const { guidance } = useAppServices();
  const { blocker, hasFailed } = useStore(guidance.scanStore);
  const locationAction = useAllowAction('location');
  const actions: Partial<Record<ScanBlocker, StatusLineProps['action']>> = {
    locationPermission: locationAction,
    approximateLocation: locationAction,
    bluetoothPermission: useAllowAction('bluetooth'),
  };
  useEffect(() => guidance.observeRadioState(), [guidance]);

  if (blocker) return { detail: strings.causes[blocker], action: actions[blocker] };
  return hasFailed ? { detail: strings.causes.scanFailure } : null;
}
