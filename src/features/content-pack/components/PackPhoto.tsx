import type { Species } from '@yamabiko/schema';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { defineThemedStyles, ICON_SIZES, useThemedStyles } from '@/theme';

import { useCatalog } from '../hooks/useCatalog';
import { useMediaUri } from '../hooks/useMediaUri';

interface PackPhotoProps {
  photoId: string | null | undefined;
  isThumbnail?: boolean;
  /** Shown when there is no photo, or it cannot be loaded. */
  fallbackIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

const FADE_DURATION_MS = 150;

/** A decorative photo from the pack that covers its box. */
export function PackPhoto({
  photoId,
  isThumbnail = false,
  fallbackIcon = 'trail-sign-outline',
  style,
}: PackPhotoProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const catalog = useCatalog();
  const photo = photoId ? catalog?.getPhoto(photoId) : undefined;
  const uri = useMediaUri((isThumbnail && photo?.thumbnailPath) || photo?.localPath);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {(!photo || uri === failedUri) && (
        <Icon name={fallbackIcon} size={ICON_SIZES.large} color="actionText" />
      )}
      {uri !== undefined && uri !== failedUri && (
        <Image
          source={{ uri }}
          alt=""
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="cover"
          transition={isThumbnail ? 0 : FADE_DURATION_MS}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface SpeciesPhotoProps extends Pick<PackPhotoProps, 'isThumbnail' | 'style'> {
  species: Pick<Species, 'kind' | 'photoIds'>;
}

/** The first photo of a species, as a thumbnail by default. */
export function SpeciesPhoto({
  species,
  isThumbnail = true,
  style,
}: SpeciesPhotoProps): ReactElement {
  return (
    <PackPhoto
      photoId={species.photoIds[0]}
      isThumbnail={isThumbnail}
      fallbackIcon={species.kind === 'bird' ? 'bird-outline' : 'leaf-outline'}
      style={style}
    />
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.actionTint,
  },
}));
