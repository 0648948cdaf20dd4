import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scenery } from '@/components/artwork';
import { AppText, Badge, Icon, Touchable } from '@/components/ui';
import { PackPhoto, useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, localizeField, useLanguage } from '@/i18n';
import { openAreaList } from '@/navigation/routes';
import { ICON_SIZES, RADII, SHADOWS, SPACING, useDesignTokens, useWindowSizeClass } from '@/theme';

import { HOME_STRINGS } from '../strings';

const CARD_HEIGHTS = { phone: 176, tablet: 280 };

export function WalkingMapsCard(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useDesignTokens();
  const minHeight = CARD_HEIGHTS[useWindowSizeClass()];
  const catalog = useCatalog();
  const language = useLanguage();
  const strings = HOME_STRINGS[language];
  const title = COMMON_STRINGS[language].walkingMaps;
  const subtitle = catalog ? localizeField(catalog.park, 'name', language) : strings.mapsTagline;
  const coverPhotoId = catalog?.areas.at(0)?.coverPhotoId;
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => openAreaList(navigation)}
      style={[styles.card, { minHeight, backgroundColor: colors.actionGradientEnd }]}
    >
      {coverPhotoId ? (
        <PackPhoto photoId={coverPhotoId} style={StyleSheet.absoluteFill} />
      ) : (
        <Scenery name="landscape" style={StyleSheet.absoluteFill} />
      )}
      <LinearGradient
        colors={['transparent', colors.photoScrim]}
        locations={[0, 0.6]}
        style={styles.caption}
      >
        <View style={styles.text}>
          <AppText variant="header" color="onPhoto">
            {title}
          </AppText>
          <AppText variant="detail" color="onPhoto">
            {subtitle}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={ICON_SIZES.header} color="onPhoto" />
      </LinearGradient>
      {catalog && (
        <Badge
          tone="onPhoto"
          icon="map"
          label={strings.formatAreaCount(catalog.areas.length)}
          style={styles.badge}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: RADII.card,
    boxShadow: SHADOWS.banner,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.wide,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1 },
  badge: { alignSelf: 'flex-end', marginTop: SPACING.md, marginRight: SPACING.md },
});
