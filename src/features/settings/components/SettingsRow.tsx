/** The parts that the rows of Settings and of its lists share. */
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Icon, type IconName, Touchable } from '@/components/ui';
import { defineThemedStyles, RADII, SHADOWS, SPACING, useThemedStyles } from '@/theme';

const ICON_FRAME_SIZE = 36;
/** In a narrower window, or with larger text, the text needs the icon's width. */
const MIN_WIDTH_WITH_ICON = 340;
/** Fits the longest word of a label. With less width, a wrapping row moves its control below. */
const MIN_TEXT_WIDTH = 115;

export interface RowContentProps {
  label: string;
  help: string;
  icon?: IconName;
  /** `accent` marks a row that concerns beacons. */
  iconTone?: 'action' | 'accent';
  /** Shown beneath the help text. */
  children?: ReactNode;
}

export function RowContent({
  label,
  help,
  icon,
  iconTone = 'action',
  children,
}: RowContentProps): ReactElement {
  const styles = useThemedStyles(ROW_STYLES);
  const { width, fontScale } = useWindowDimensions();
  return (
    <>
      {icon && width >= MIN_WIDTH_WITH_ICON * fontScale && (
        <View style={[styles.iconFrame, styles[`${iconTone}Tint`]]}>
          <Icon name={icon} color={`${iconTone}Text`} />
        </View>
      )}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {help}
        </AppText>
        {children}
      </View>
    </>
  );
}

export function LinkRow({
  onPress,
  ...content
}: RowContentProps & { onPress(): void }): ReactElement {
  const styles = useThemedStyles(ROW_STYLES);
  return (
    <Touchable
      aria-label={content.label}
      accessibilityHint={content.help}
      onPress={() => onPress()}
      style={[styles.surface, styles.row]}
    >
      <RowContent {...content} />
      <Icon name="chevron-forward" color="secondaryText" />
    </Touchable>
  );
}

export const ROW_STYLES = defineThemedStyles(({ colors }) => ({
  surface: {
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.row,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.row,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: { flexWrap: 'wrap' },
  iconFrame: {
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  actionTint: { backgroundColor: colors.actionTint },
  accentTint: { backgroundColor: colors.accentTint },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
