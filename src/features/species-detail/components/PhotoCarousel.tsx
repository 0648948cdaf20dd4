import { useIsFocused } from '@react-navigation/native';
import type { Photo } from '@yamabiko/schema';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scenery } from '@/components/artwork';
import { AppText, Badge, Icon, Touchable } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLanguage } from '@/i18n';
import { defineThemedStyles, ICON_SIZES, RADII, SPACING, useThemedStyles } from '@/theme';
import { runDetached } from '@/utils';

import { FittedPhoto } from './FittedPhoto';
import { FullScreenPhotos } from './FullScreenPhotos';
import { FRAME_ASPECT_RATIO } from '../domain/photoFit';
import { formatPhotoCaption } from '../domain/speciesFacts';
import { SPECIES_DETAIL_STRINGS } from '../strings';

interface PhotoCarouselProps {
  photos: readonly Photo[];
  /** The `PackFileStore` path of each photo. */
  storePaths: readonly string[];
}

export function PhotoCarousel({ photos, storePaths }: PhotoCarouselProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = SPECIES_DETAIL_STRINGS[language];
  const { components, packFileStore } = useAppServices();
  const isFocused = useIsFocused();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [viewerUris, setViewerUris] = useState<string[] | null>(null);

  if (photos.length === 0) {
    return (
      <View style={[styles.frame, styles.emptyFrame]}>
        <Scenery name="landscape" style={StyleSheet.absoluteFill} />
        <Badge tone="onPhoto" icon="image-outline" label={strings.noPhoto} style={styles.corner} />
      </View>
    );
  }

  async function openViewer(): Promise<void> {
    setViewerUris(await Promise.all(storePaths.map((path) => packFileStore.resolveUri(path))));
  }

  function renderArrow(
    direction: 'previousPhoto' | 'nextPhoto',
    targetIndex: number,
  ): ReactElement {
    return (
      <Touchable
        aria-label={strings[direction]}
        onPress={() => setPhotoIndex(targetIndex)}
        style={[styles.arrow, styles[direction]]}
      >
        <View style={styles.disc}>
          <Icon
            name={direction === 'nextPhoto' ? 'chevron-forward' : 'chevron-back'}
            size={ICON_SIZES.inline}
            color="onPhoto"
          />
        </View>
      </Touchable>
    );
  }

  const caption = formatPhotoCaption(photos[photoIndex], language);
  return (
    <View style={styles.frame}>
      <components.PhotoPager
        pageIndex={photoIndex}
        onPageIndexChange={setPhotoIndex}
        style={styles.page}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={strings.formatEnlargeLabel(index + 1, photos.length)}
            onPress={() => runDetached('openViewer', openViewer())}
            style={styles.page}
          >
            {/* Only the visible photo and its neighbours are decoded. */}
            {Math.abs(index - photoIndex) <= 1 && <FittedPhoto photo={photo} />}
          </Touchable>
        ))}
      </components.PhotoPager>
      {photoIndex > 0 && renderArrow('previousPhoto', photoIndex - 1)}
      {photoIndex < photos.length - 1 && renderArrow('nextPhoto', photoIndex + 1)}
      <View style={styles.corner}>
        {photos.length > 1 && (
          <Badge tone="onPhoto" label={`${photoIndex + 1} / ${photos.length}`} />
        )}
        <View style={styles.disc}>
          <Icon name="expand" size={ICON_SIZES.caption} color="onPhoto" />
        </View>
      </View>
      {caption !== '' && (
        <View style={styles.caption}>
          <AppText variant="caption" color="onPhoto" numberOfLines={2}>
            {caption}
          </AppText>
        </View>
      )}
      {/* The viewer is a native modal, which would cover a screen that a notification opens. */}
      {viewerUris && isFocused && (
        <FullScreenPhotos
          photos={photos}
          uris={viewerUris}
          initialIndex={photoIndex}
          onIndexChange={setPhotoIndex}
          onClose={() => setViewerUris(null)}
        />
      )}
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: FRAME_ASPECT_RATIO,
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.actionTint,
  },
  emptyFrame: { aspectRatio: 5 / 2 },
  page: { flex: 1 },
  arrow: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  previousPhoto: { left: 0 },
  nextPhoto: { right: 0 },
  disc: {
    width: ICON_SIZES.large,
    height: ICON_SIZES.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.photoScrim,
  },
  corner: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    top: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'none',
  },
  caption: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    maxWidth: '100%',
    paddingVertical: SPACING.xs / 2,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'none',
    borderTopRightRadius: RADII.tag,
    backgroundColor: colors.photoScrim,
  },
}));
