import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING, useDesignTokens } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useLiveRegionAnnouncement } from './useAnnouncement';

/** With less room than this for the text, the action moves to its own line. */
const MIN_TEXT_WIDTH = 140;

export interface StatusLineProps {
  tone: 'information' | 'success' | 'warning' | 'error' | 'accent';
  icon: IconName;
  message: string;
  detail?: string;
  action?: { label: string; onPress(): void };
  /** Rounds the corners, for use inside a page or a card instead of under the header. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted bar that states a condition, with the action that resolves it. */
export function StatusLine({
  tone,
  icon,
  message,
  detail,
  action,
  isInset = false,
  style,
}: StatusLineProps): ReactElement {
  const { colors } = useDesignTokens();
  const { fontScale } = useWindowDimensions();
  useLiveRegionAnnouncement(message);
  return (
    <View
      aria-live="polite"
      style={[
        styles.line,
        { backgroundColor: colors[`${tone}Tint`] },
        isInset && styles.inset,
        style,
      ]}
    >
      <Icon name={icon} color={tone === 'accent' ? 'accentText' : tone} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="label">{message}</AppText>
          {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <AppText variant="label" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
  },
  inset: { borderRadius: RADII.control },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  action: { justifyContent: 'center', maxWidth: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
});
