import type { Call } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Chip, Icon, Touchable, useLiveRegionAnnouncement } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLocalizedStrings } from '@/i18n';
import { defineThemedStyles, ICON_SIZES, RADII, SPACING, useThemedStyles } from '@/theme';

import { formatCallDuration, formatPosition } from '../domain/timeline';
import { usePlayToggle } from '../hooks/usePlayToggle';
import { CALL_STRINGS } from '../strings';

const HALF_SPEED_RATE = 0.5;
const PLAY_BUTTON_SIZE = 52;
/** With large text, the speed control wraps instead of narrowing the heading below this. */
const MIN_TEXT_WIDTH = 90;

export function TransportControls({ call }: { call: Call }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(CALL_STRINGS);
  const { fontScale } = useWindowDimensions();
  const { store, setPlaybackRate } = useAppServices().callPlayer;
  const { isPlaying, actionLabel, togglePlayback } = usePlayToggle(call);
  const isHalfSpeed = useStore(store, (state) => state.playbackRate === HALF_SPEED_RATE);
  const isSilenced = useStore(store, (state) => state.silentModeHint === 'detected');
  useLiveRegionAnnouncement(isSilenced ? strings.silentModeDetected : undefined);
  const elapsedTime = useStore(store, (state) =>
    formatPosition(state.selectedCall === call ? state.positionSec : 0),
  );
  return (
    <View style={styles.row}>
      <Touchable aria-label={actionLabel} onPress={togglePlayback} style={styles.playButton}>
        <View style={!isPlaying && styles.playGlyph}>
          <Icon name={isPlaying ? 'pause' : 'play'} size={ICON_SIZES.large} color="onAction" />
        </View>
      </Touchable>
      <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText role="heading" variant="section">
          {strings.calls}
        </AppText>
        {isSilenced ? (
          <AppText role="alert" aria-live="polite" variant="label" color="warning">
            {strings.silentModeDetected}
          </AppText>
        ) : (
          <AppText variant="detail" color="secondaryText">
            {`${elapsedTime} / ${formatCallDuration(call.durationSec)}`}
          </AppText>
        )}
      </View>
      <Chip
        label={strings.halfSpeed}
        accessibilityLabel={strings.halfSpeedLabel}
        isSelected={isHalfSpeed}
        onPress={() => setPlaybackRate(isHalfSpeed ? 1 : HALF_SPEED_RATE)}
      />
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.actionBackground,
  },
  // A triangle's centroid is left of the centre of its box.
  playGlyph: { marginLeft: SPACING.xs },
  text: { flex: 1 },
}));
