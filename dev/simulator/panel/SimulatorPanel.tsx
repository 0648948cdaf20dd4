import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { BeaconCard } from './BeaconCard';
import { ClockCard } from './ClockCard';
import { DeviceCard } from './DeviceCard';
import { NotificationsCard } from './NotificationsCard';
import { PermissionsCard } from './PermissionsCard';
import { PositionCard } from './PositionCard';
import { WalkCard } from './WalkCard';
import { useSimulator } from '../simulatorContext';

interface SimulatorPanelProps {
  /** Called after an action whose result is in the app, so that a panel that covers it can close. */
  onShowApp?(): void;
}

/** The simulator's controls, in two columns where they fit. The parent scrolls. */
export function SimulatorPanel({ onShowApp }: SimulatorPanelProps): ReactElement {
  const { hasNativeSystem } = useSimulator();
  return (
    <View testID="simulator-panel" style={styles.panel}>
      <WalkCard onReplayStart={onShowApp} />
      <View style={styles.columns}>
        <View style={styles.column}>
          <BeaconCard />
          <PositionCard />
          {!hasNativeSystem && <NotificationsCard onOpen={onShowApp} />}
        </View>
        <View style={styles.column}>
          {!hasNativeSystem && <DeviceCard />}
          {!hasNativeSystem && <PermissionsCard />}
          <ClockCard />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 310, gap: SPACING.md },
});
