import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PermissionName, PermissionState } from '@/adapters';
import { AppText, Touchable } from '@/components/ui';
import { defineThemedStyles, RADII, SPACING, useThemedStyles } from '@/theme';

import { PanelCard } from './PanelCard';
import { setPermission } from '../deviceStore';
import { useDeviceState, useSimulator } from '../simulatorContext';

const OPTIONS: readonly { state: PermissionState; label: string }[] = [
  { state: 'undetermined', label: 'Ask' },
  { state: 'granted', label: 'Allow' },
  { state: 'denied', label: 'Deny' },
];

function PermissionRow({ name, title }: { name: PermissionName; title: string }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const { deviceStore } = useSimulator();
  const currentState = useDeviceState(({ permissions }) => permissions[name]);
  return (
    <View style={styles.row}>
      <AppText variant="detail">{title}</AppText>
      <View role="radiogroup" aria-label={`${title} permission`} style={styles.segments}>
        {OPTIONS.map(({ state, label }) => (
          <Touchable
            key={state}
            role="radio"
            aria-label={`${title}: ${label}`}
            aria-checked={state === currentState}
            onPress={() => setPermission(deviceStore, name, state)}
            style={[styles.segment, state === currentState && styles.selectedSegment]}
          >
            <AppText
              variant="badge"
              color={state === currentState ? 'onSelection' : 'secondaryText'}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function PermissionsCard(): ReactElement {
  return (
    <PanelCard title="Permissions" icon="shield-checkmark">
      <PermissionRow name="location" title="Location" />
      <PermissionRow name="bluetooth" title="Bluetooth" />
      <PermissionRow name="notifications" title="Notifications" />
    </PanelCard>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  segments: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.insetBackground,
  },
  segment: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - 1,
  },
  selectedSegment: { backgroundColor: colors.selection },
}));
