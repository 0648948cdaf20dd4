import { type ReactElement, use } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { defineThemedStyles, ICON_SIZES, RADII, SPACING, useThemedStyles } from '@/theme';

import { EMBEDDED_APP_URL } from './pageLayout';
import { isDeviceOnline } from '../../simulator/deviceStore';
import { SimulatorContext, useClockText, useDeviceState } from '../../simulator/simulatorContext';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const SCREEN_RADIUS = 28;
const BEZEL_WIDTH = 10;
const BEZEL_COLOR = '#030305';

function StatusBarContent(): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const isOnline = useDeviceState(isDeviceOnline);
  const isBluetoothEnabled = useDeviceState((state) => state.isBluetoothEnabled);
  const hasBackgroundUpdates = useDeviceState((state) => state.hasBackgroundUpdates);
  return (
    <>
      <AppText variant="label" color="onHeader" style={styles.time}>
        {useClockText('HH:mm')}
      </AppText>
      {hasBackgroundUpdates && <Icon name="navigate" size={ICON_SIZES.caption} color="onHeader" />}
      {isBluetoothEnabled && <Icon name="bluetooth" size={ICON_SIZES.caption} color="onHeader" />}
      <Icon name={isOnline ? 'wifi' : 'airplane'} size={ICON_SIZES.inline} color="onHeader" />
      <Icon name="battery-full" color="onHeader" />
    </>
  );
}

/** A phone whose screen is an iframe, so that modals and window dimensions belong to the phone. */
export function DeviceFrame(): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const isAppRunning = use(SimulatorContext) !== null;
  return (
    <View style={styles.bezel}>
      <View style={styles.screen}>
        <View aria-hidden style={styles.statusBar}>
          <View style={styles.camera} />
          {isAppRunning && <StatusBarContent />}
        </View>
        <iframe
          title="Yamabiko"
          src={EMBEDDED_APP_URL}
          style={{ flex: 1, minHeight: 0, border: 0 }}
        />
      </View>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  bezel: {
    flex: 1,
    width: SCREEN_WIDTH + 2 * BEZEL_WIDTH,
    maxHeight: SCREEN_HEIGHT + 2 * BEZEL_WIDTH,
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: BEZEL_COLOR,
    boxShadow: `0 0 0 2px ${colors.controlBorder}, 0 20px 48px rgba(0, 0, 0, 0.25)`,
  },
  screen: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: SCREEN_RADIUS,
    backgroundColor: colors.screenBackground,
  },
  statusBar: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    backgroundColor: colors.headerBackground,
  },
  time: { flex: 1 },
  camera: {
    position: 'absolute',
    top: SPACING.md,
    left: (SCREEN_WIDTH - SPACING.lg) / 2,
    width: SPACING.lg,
    height: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.headerButtonBackground,
    backgroundColor: BEZEL_COLOR,
  },
}));
