import type { Photo } from '@yamabiko/schema';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { useMediaUri } from '@/features/content-pack/ui';
import { useLocalizedStrings } from '@/i18n';
import { defineThemedStyles, ICON_SIZES, SPACING, useThemedStyles } from '@/theme';

import { fitPhotoToFrame } from '../domain/photoFit';
import { SPECIES_DETAIL_STRINGS } from '../strings';

const BACKDROP_BLUR_RADIUS = 40;

/** One carousel page. A photo of another shape is shown whole, over a blurred copy of itself. */
export function FittedPhoto({ photo }: { photo: Photo }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(SPECIES_DETAIL_STRINGS);
  const uri = useMediaUri(photo.localPath);
  const thumbnailUri = useMediaUri(photo.thumbnailPath ?? photo.localPath);
  const [loadedSize, setLoadedSize] = useState<{ width: number; height: number }>();
  const [hasFailed, setHasFailed] = useState(false);
  const { widthPercent, heightPercent } = fitPhotoToFrame(
    loadedSize ?? { width: photo.widthPx, height: photo.heightPx },
  );

  if (hasFailed) {
    return (
      <View style={[styles.frame, styles.failure]}>
        <Icon name="image-outline" size={ICON_SIZES.large} color="actionText" />
        <AppText variant="detail" isCentered>
          {strings.photoFailed}
        </AppText>
      </View>
    );
  }

  return (
    <View aria-hidden style={[styles.frame, loadedSize && styles.paper]}>
      {widthPercent !== heightPercent && (
        <Image
          source={thumbnailUri}
          alt=""
          cachePolicy="memory"
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      )}
      <Image
        source={uri}
        alt=""
        cachePolicy="memory"
        onLoad={({ source }) => setLoadedSize(source)}
        onError={() => setHasFailed(true)}
        style={{ width: `${widthPercent}%`, height: `${heightPercent}%` }}
      />
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
  },
  failure: { paddingHorizontal: SPACING.wide },
  // The enlargement moves the blur's faded edge out of the frame.
  backdrop: { opacity: 0.55, transform: [{ scale: 1.5 }] },
  // An image with transparency assumes a light background. Before the load, white would flash.
  paper: { backgroundColor: colors.onPhoto },
}));
