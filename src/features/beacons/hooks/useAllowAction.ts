import type { PermissionName } from '@/adapters';
import type { StatusLineProps } from '@/components/ui';
import { useAppServices } from '@/context';
import { getPermissionAction } from '@/features/permissions';
import { usePermissionStatus } from '@/features/permissions/ui';
import { useLocalizedStrings } from '@/i18n';
import { runDetached } from '@/utils';

import { STATUS_STRINGS } from '../strings';

/** Shows the permission dialog if the OS still offers it, and otherwise the system settings. */
export function useAllowAction(name: PermissionName): StatusLineProps['action'] {
  const { permissions } = useAppServices();
  const permissionAction = getPermissionAction(usePermissionStatus(name));
  return {
    label: useLocalizedStrings(STATUS_STRINGS).allow,
    onPress: () =>
      runDetached(
        `allowing ${name}`,
        permissionAction === 'request'
          ? permissions.requestPermission(name)
          : permissions.openSystemSettings(),
      ),
  };
}
