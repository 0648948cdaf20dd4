import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { defineThemedStyles, SPACING, TEXT_STYLES, useThemedStyles } from '@/theme';

import { PANEL_HEIGHT } from './Spectrogram';
import { listFrequencyTicksKhz } from '../domain/timeline';

const UNIT_LABEL = 'kHz';
const TICK_LABEL_HEIGHT = TEXT_STYLES.caption.lineHeight;

/** Drawn to the left of `Spectrogram`. The unit takes the position of 0. */
export function FrequencyAxis({ maxFrequencyHz }: { maxFrequencyHz: number }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <View aria-hidden style={styles.axis}>
      {[...listFrequencyTicksKhz(maxFrequencyHz), UNIT_LABEL].map((label) => (
        <View key={label} style={styles.tick}>
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
          <View style={label === UNIT_LABEL ? styles.thumbClearance : styles.tickMark} />
        </View>
      ))}
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  axis: {
    height: PANEL_HEIGHT + TICK_LABEL_HEIGHT - 1,
    marginTop: (1 - TICK_LABEL_HEIGHT) / 2,
    marginLeft: -SPACING.xs,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  tick: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs / 2 },
  thumbClearance: { width: SPACING.sm },
  tickMark: { width: SPACING.xs, height: 1, backgroundColor: colors.secondaryText },
}));
