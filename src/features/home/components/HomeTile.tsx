import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Icon, type IconName, Touchable } from '@/components/ui';
import {
  type ColorRole,
  defineThemedStyles,
  ICON_SIZES,
  RADII,
  SHADOWS,
  SPACING,
  useDesignTokens,
  useThemedStyles,
} from '@/theme';

/** Scaled with the text size, so that large text puts each tile on its own row. */
const MIN_TILE_WIDTH = 136;

interface HomeTileProps {
  title: string;
  detail: string;
  icon: IconName;
  edgeColor: ColorRole;
  picture?: ReactNode;
  onPress(): void;
}

export function HomeTile({
  title,
  detail,
  icon,
  edgeColor,
  picture,
  onPress,
}: HomeTileProps): ReactElement {
  const { colors } = useDesignTokens();
  const styles = useThemedStyles(themedStyles);
  const { fontScale, width } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      {picture !== undefined && <View style={styles.picture}>{picture}</View>}
      <View style={[styles.caption, { borderLeftColor: colors[edgeColor] }]}>
        <AppText variant={width < 360 ? 'label' : 'rowTitle'}>{title}</AppText>
        <View style={styles.detailRow}>
          <Icon name={icon} size={ICON_SIZES.inline} color={edgeColor} />
          <AppText variant="detail" color="secondaryText" style={styles.detail}>
            {detail}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.card,
  },
  picture: { aspectRatio: 16 / 9 },
  caption: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderLeftWidth: 4,
  },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detail: { flex: 1 },
}));
