import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { HeadsUpNotification } from './HeadsUpNotification';
import { LockScreen } from './LockScreen';
import { OverlayPage } from './OverlayPage';
import { SimulatorHandle } from './SimulatorHandle';
import { DeviceCard } from '../panel/DeviceCard';
import { PermissionsCard } from '../panel/PermissionsCard';
import { ResetControl } from '../panel/ResetControl';
import { SimulatorPanel } from '../panel/SimulatorPanel';
import { useDeviceState, useSimulator } from '../simulatorContext';

/** Draws the simulated system's interface above the app and, with `hasHandle`, the folded panel. */
export function SimulatorOverlay({ hasHandle }: { hasHandle: boolean }): ReactElement {
  const { deviceStore } = useSimulator();
  const isScreenLocked = useDeviceState((state) => state.isScreenLocked);
  const isSystemSettingsOpen = useDeviceState((state) => state.isSystemSettingsOpen);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = (): void => setIsPanelOpen(false);
  return (
    <SafeAreaProvider style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isSystemSettingsOpen && (
        <OverlayPage
          title="System settings"
          onClose={() => deviceStore.setState({ isSystemSettingsOpen: false })}
        >
          <PermissionsCard />
          <DeviceCard />
        </OverlayPage>
      )}
      {isScreenLocked && <LockScreen />}
      {hasHandle && !isPanelOpen && <SimulatorHandle onPress={() => setIsPanelOpen(true)} />}
      {isPanelOpen && (
        <OverlayPage title="Simulator" onClose={closePanel}>
          <SimulatorPanel onShowApp={closePanel} />
          <ResetControl />
        </OverlayPage>
      )}
      <HeadsUpNotification onOpen={closePanel} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
