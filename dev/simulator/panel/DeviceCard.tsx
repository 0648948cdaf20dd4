import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, type IconName, Touchable } from '@/components/ui';
import { defineThemedStyles, RADII, SPACING, useThemedStyles } from '@/theme';

import { PanelCard } from './PanelCard';
import type { DeviceSwitches } from '../deviceStore';
import { useDeviceState, useSimulator } from '../simulatorContext';

interface SwitchTileProps {
  name: keyof DeviceSwitches;
  label: string;
  icon: IconName;
}

const SWITCHES: readonly SwitchTileProps[] = [
  { name: 'isNetworkEnabled', label: 'Network', icon: 'wifi' },
  { name: 'isBluetoothEnabled', label: 'Bluetooth', icon: 'bluetooth' },
  { name: 'isScreenLocked', label: 'Screen lock', icon: 'lock-closed' },
  { name: 'isLocationServicesEnabled', label: 'Location services', icon: 'location' },
  { name: 'isPreciseLocationEnabled', label: 'Precise location', icon: 'locate' },
  { name: 'hasGpsSignal', label: 'GPS signal', icon: 'planet' },
];

function SwitchTile({ name, label, icon }: SwitchTileProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const { deviceStore } = useSimulator();
  const isOn = useDeviceState((state) => state[name]);
  const color = isOn ? 'onAction' : 'secondaryText';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => deviceStore.setState({ [name]: !isOn })}
      style={[styles.tile, isOn && styles.enabledTile]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="badge" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function DeviceCard(): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const networkText = useDeviceState((state) => {
    if (!state.isHostOnline) return 'The browser is offline';
    return state.isNetworkEnabled ? 'Online' : 'Offline';
  });
  return (
    <PanelCard title="Phone" icon="phone-portrait" valueText={networkText}>
      <View style={styles.grid}>
        {SWITCHES.map((switchProps) => (
          <SwitchTile key={switchProps.name} {...switchProps} />
        ))}
      </View>
    </PanelCard>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.insetBackground,
  },
  enabledTile: { borderColor: colors.actionBackground, backgroundColor: colors.actionBackground },
}));
