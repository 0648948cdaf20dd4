import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui';
import { useLocalizedStrings } from '@/i18n';
import { type ColorRole, defineThemedStyles, RADII, useThemedStyles } from '@/theme';
import { clampValue } from '@/utils';

import { CHECK_STRINGS } from '../strings';

const MIN_RSSI = -105;
const MAX_RSSI = -40;

interface SignalMeterProps {
  rssi: number | undefined;
  triggerRssi: number | undefined;
  color: ColorRole;
}

function computeFraction(rssi: number): number {
  return clampValue((rssi - MIN_RSSI) / (MAX_RSSI - MIN_RSSI), 0, 1);
}

/** A bar of the signal strength, with a mark at the trigger. */
export function SignalMeter({
  rssi = MIN_RSSI,
  triggerRssi,
  color,
}: SignalMeterProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(CHECK_STRINGS);
  return (
    <View style={styles.meter}>
      <ProgressBar
        fraction={computeFraction(rssi)}
        color={color}
        accessibilityLabel={strings.signalStrength}
      />
      {triggerRssi !== undefined && (
        <View style={[styles.mark, { left: `${computeFraction(triggerRssi) * 100}%` }]} />
      )}
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  meter: { height: 16, justifyContent: 'center' },
  mark: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryText,
  },
}));
