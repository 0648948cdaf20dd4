import type { Photo } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PhotoViewerProps } from '@/adapters';
import { AppText, Badge, IconButton } from '@/components/ui';
import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import { defineThemedStyles, SPACING, useThemedStyles } from '@/theme';

import { formatPhotoCaption } from '../domain/speciesFacts';

interface FullScreenPhotosProps extends Omit<PhotoViewerProps, 'renderHeader' | 'renderFooter'> {
  photos: readonly Photo[];
}

export function FullScreenPhotos({ photos, ...viewerProps }: FullScreenPhotosProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const { PhotoViewer } = useAppServices().components;
  return (
    <PhotoViewer
      {...viewerProps}
      renderHeader={(photoIndex) => (
        <View style={[styles.header, { marginTop: insets.top }]}>
          <Badge tone="onPhoto" label={`${photoIndex + 1} / ${photos.length}`} />
          <IconButton
            variant="onPhoto"
            icon="close"
            accessibilityLabel={COMMON_STRINGS[language].close}
            onPress={viewerProps.onClose}
          />
        </View>
      )}
      renderFooter={(photoIndex) => (
        <View style={[styles.footer, { paddingBottom: SPACING.lg + insets.bottom }]}>
          <AppText variant="detail" color="onPhoto" isCentered>
            {formatPhotoCaption(photos[photoIndex], language)}
          </AppText>
        </View>
      )}
    />
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  footer: { padding: SPACING.lg, backgroundColor: colors.photoScrim },
}));
