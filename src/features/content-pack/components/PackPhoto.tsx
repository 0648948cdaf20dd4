import type { Species } from '@yamabiko/schema';
import { Image } from 'expo-image';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';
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
  // A recycled list row shows its new text first, and hides the previous photo meanwhile.
  const deferredPhotoId = useDeferredValue(photoId);
  return (
    <View
      aria-hidden
      style={[styles.frame, style, deferredPhotoId !== photoId && styles.staleFrame]}
    >
      <PhotoContent
        photoId={deferredPhotoId}
        isThumbnail={isThumbnail}
        fallbackIcon={fallbackIcon}
      />
    </View>
  );
}

const PhotoContent = memo(function PhotoContent({
  photoId,
  isThumbnail,
  fallbackIcon,
}: Required<Omit<PackPhotoProps, 'style'>>): ReactElement | null {
  const catalog = useCatalog();
  const photo = photoId ? catalog?.getPhoto(photoId) : undefined;
  const uri = useMediaUri((isThumbnail && photo?.thumbnailPath) || photo?.localPath);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (!photo || uri === failedUri)
    return <Icon name={fallbackIcon} size={ICON_SIZES.large} color="actionText" />;
  if (uri === undefined) return null;
  return (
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
  );
});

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
  staleFrame: { opacity: 0 },
}));
