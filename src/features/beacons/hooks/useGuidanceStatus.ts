import { useStore } from 'zustand';

import { type StatusLineProps, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { usePermissionStatus } from '@/features/permissions/ui';
import { useCurrentWalk } from '@/features/walk/ui';
import { useLocalizedStrings } from '@/i18n';
import { usePreference } from '@/preferences';

import { useAllowAction } from './useAllowAction';
import { useScanProblem } from './useScanProblem';
import { STATUS_STRINGS } from '../strings';

const OFF_ICON = 'notifications-off-outline';
const BEACON_ICON = 'radio-outline';

/** Whether guidance reaches the walker in an area that has beacons, and if not, why. */
export function useGuidanceStatus(areaId: string): StatusLineProps {
  const strings = useLocalizedStrings(STATUS_STRINGS);
  const { location, preferences } = useAppServices();
  const scanProblem = useScanProblem();
  const walk = useCurrentWalk();
  const isSettingOn = usePreference('beaconNotifications');
  const canNotify = usePermissionStatus('notifications').state === 'granted';
  const notificationAction = useAllowAction('notifications');
  const hasBackgroundFailure = useStore(location.store, (state) => state.hasBackgroundFailure);
  const settingAction = useAsyncAction('enabling beaconNotifications', () =>
    preferences.updatePreferences({ beaconNotifications: true }),
  );

  if (scanProblem)
    return { tone: 'warning', icon: OFF_ICON, message: strings.unavailable, ...scanProblem };
  if (!isSettingOn) {
    return {
      tone: 'information',
      icon: OFF_ICON,
      message: strings.settingOff,
      detail: settingAction.hasFailed ? strings.settingFailure : undefined,
      action: { label: strings.turnOn, onPress: settingAction.runAction },
    };
  }
  if (walk?.areaId !== areaId) return { tone: 'accent', icon: BEACON_ICON, message: strings.ready };
  if (walk.status === 'expired')
    return { tone: 'information', icon: 'pause-circle-outline', message: strings.paused };

  const foregroundStatus = {
    tone: 'information',
    icon: BEACON_ICON,
    message: strings.foregroundOnly,
  } as const;
  if (!canNotify)
    return { ...foregroundStatus, detail: strings.notificationsOff, action: notificationAction };
  if (hasBackgroundFailure) return { ...foregroundStatus, detail: strings.backgroundFailure };
  return { tone: 'success', icon: BEACON_ICON, message: strings.on };
}
