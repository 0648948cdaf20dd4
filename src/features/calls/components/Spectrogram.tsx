import { Image } from 'expo-image';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMediaUri } from '@/features/content-pack/ui';
import { defineThemedStyles, RADII, useThemedStyles } from '@/theme';

import { getVisibleWindow } from '../domain/timeline';

export const PANEL_HEIGHT = 112;
const PLAYHEAD_WIDTH = 2;

interface SpectrogramProps {
  localPath: string;
  durationSec: number;
  positionSec: number;
  /** Receives the time of the note that was tapped. */
  onSeek(positionSec: number): void;
}

const SpectrogramImage = memo(function SpectrogramImage({
  localPath,
}: Pick<SpectrogramProps, 'localPath'>): ReactElement {
  return (
    <Image
      source={useMediaUri(localPath)}
      alt=""
      cachePolicy="memory"
      contentFit="fill"
      style={StyleSheet.absoluteFill}
    />
  );
});

/** Hidden from screen readers, which seek with the progress bar. */
export function Spectrogram({
  localPath,
  durationSec,
  positionSec,
  onSeek,
}: SpectrogramProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const [panelWidth, setPanelWidth] = useState(0);
  const { startSec, lengthSec } = getVisibleWindow(positionSec, durationSec);
  const widthPerSec = panelWidth / lengthSec;
  return (
    <View
      aria-hidden
      testID="spectrogram"
      onLayout={({ nativeEvent }) => setPanelWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => panelWidth > 0}
      onResponderRelease={({ nativeEvent }) =>
        onSeek(startSec + nativeEvent.locationX / widthPerSec)
      }
      style={styles.panel}
    >
      <View
        style={{
          width: `${(100 * durationSec) / lengthSec}%`,
          height: PANEL_HEIGHT,
          transform: [{ translateX: -startSec * widthPerSec }],
        }}
      >
        <SpectrogramImage localPath={localPath} />
      </View>
      <View
        testID="playhead"
        style={[
          styles.playhead,
          { transform: [{ translateX: (positionSec - startSec) * widthPerSec }] },
        ]}
      />
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  panel: {
    height: PANEL_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'box-only',
    borderTopRightRadius: RADII.tag,
    borderBottomRightRadius: RADII.tag,
    backgroundColor: colors.headerBackground,
    // Unlike a border, it does not offset the playhead.
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  playhead: {
    position: 'absolute',
    left: -PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    height: PANEL_HEIGHT,
    backgroundColor: colors.onPhoto,
  },
}));
