import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PermissionName } from '@/adapters';
import { AppText, Button, FieldError, IconButton, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { getPermissionAction } from '@/features/permissions';
import { usePermissionStatus } from '@/features/permissions/ui';
import { useLocalizedStrings } from '@/i18n';
import { useThemedStyles } from '@/theme';

import { ROW_STYLES, RowContent } from './SettingsRow';
import { SETTINGS_STRINGS } from '../strings';

const ICON_PROPS = {
  location: { icon: 'location-outline' },
  bluetooth: { icon: 'bluetooth', iconTone: 'accent' },
  notifications: { icon: 'notifications-outline' },
} as const;

const STATE_COLORS = {
  granted: 'success',
  approximate: 'warning',
  denied: 'warning',
  undetermined: 'secondaryText',
} as const;

/** A permission's state, and the action that changes it. */
export function PermissionRow({ name }: { name: PermissionName }): ReactElement {
  const { permissions } = useAppServices();
  const styles = useThemedStyles(ROW_STYLES);
  const strings = useLocalizedStrings(SETTINGS_STRINGS);
  const status = usePermissionStatus(name);
  const action = getPermissionAction(status);
  const change = useAsyncAction(`changing the ${name} permission`, () =>
    action === 'request' ? permissions.requestPermission(name) : permissions.openSystemSettings(),
  );

  const { label, help } = strings.permissions[name];
  const state = status.isApproximate ? 'approximate' : status.state;
  const actionLabel = action === 'request' ? strings.allow : strings.openSystemSettings;
  const actionProps = { accessibilityLabel: `${actionLabel}: ${label}`, onPress: change.runAction };
  return (
    <View role="group" aria-label={label} style={styles.surface}>
      <View style={[styles.row, styles.wrappingRow]}>
        <RowContent
          {...ICON_PROPS[name]}
          label={label}
          help={status.isApproximate ? strings.approximateHelp : help}
        >
          <AppText aria-live="polite" variant="label" color={STATE_COLORS[state]}>
            {strings.permissionStates[state]}
          </AppText>
        </RowContent>
        {action === 'none' && <IconButton {...actionProps} icon="open-outline" />}
      </View>
      {action !== 'none' && (
        <Button
          {...actionProps}
          variant={action === 'request' ? 'filled' : 'outlined'}
          label={actionLabel}
        />
      )}
      {change.hasFailed && <FieldError message={strings.systemSettingsFailed} />}
    </View>
  );
}
