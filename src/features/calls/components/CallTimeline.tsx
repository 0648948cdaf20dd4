/** The spectrogram and the progress bar, on one horizontal scale. */
import Slider from '@react-native-community/slider';
import type { Call } from '@yamabiko/schema';
import { type ReactElement, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAppServices } from '@/context';
import { useLocalizedStrings } from '@/i18n';
import { MIN_TOUCH_TARGET, useDesignTokens } from '@/theme';

import { FrequencyAxis } from './FrequencyAxis';
import { Spectrogram } from './Spectrogram';
import { formatCallDuration, formatPosition } from '../domain/timeline';
import { usePlayheadPosition } from '../hooks/usePlayheadPosition';
import { CALL_STRINGS } from '../strings';

const THUMB_SIZE = 20;
/** From the slider's edge to the centre of its thumb at either end. Android's is a fixed padding. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;
/** Android's default is 128 steps, which moves the thumb in visible jumps. */
const SLIDER_STEP = 0.002;

export function CallTimeline({ call }: { call: Call }): ReactElement {
  return (
    <View style={styles.timeline}>
      {call.spectrogram && <FrequencyAxis maxFrequencyHz={call.spectrogram.maxFrequencyHz} />}
      <SeekControl call={call} />
    </View>
  );
}

/** The only part of the player that renders on every frame. */
function SeekControl({ call }: { call: Call }): ReactElement {
  const { colors } = useDesignTokens();
  const strings = useLocalizedStrings(CALL_STRINGS);
  const { seekTo } = useAppServices().callPlayer;
  const playheadSec = usePlayheadPosition(call);
  const isDraggingRef = useRef(false);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const { durationSec, spectrogram } = call;
  const positionSec = draggedSec ?? playheadSec;

  function commitSeek(fraction: number): void {
    isDraggingRef.current = false;
    setDraggedSec(null);
    seekTo(fraction * durationSec);
  }

  return (
    <View style={styles.seekControl}>
      {spectrogram && (
        <Spectrogram
          localPath={spectrogram.localPath}
          durationSec={durationSec}
          positionSec={positionSec}
          onSeek={seekTo}
        />
      )}
      <Slider
        accessibilityLabel={strings.position}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={strings.formatProgress(
          formatPosition(positionSec),
          formatCallDuration(durationSec),
        )}
        value={positionSec / durationSec}
        step={SLIDER_STEP}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor={colors.actionText}
        minimumTrackTintColor={colors.actionText}
        maximumTrackTintColor={colors.controlBorder}
        onSlidingStart={() => (isDraggingRef.current = true)}
        // A screen reader changes the value without a drag.
        onValueChange={(fraction) =>
          isDraggingRef.current ? setDraggedSec(fraction * durationSec) : commitSeek(fraction)
        }
        onSlidingComplete={commitSeek}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row' },
  seekControl: { flex: 1 },
  slider: {
    height: MIN_TOUCH_TARGET,
    // The top of the thumb meets the playhead.
    marginTop: (THUMB_SIZE - MIN_TOUCH_TARGET) / 2,
    marginHorizontal: -TRACK_INSET,
  },
});
