/** The parts that dialogs and sheets share. */
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';
import { SPACING, useDesignTokens } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useGuardedPress } from './useGuardedPress';
import { WindowOverlay } from './WindowOverlay';

export interface OverlayProps {
  title: string;
  /** Called for the close button, the backdrop, Android's back button and the Escape key. */
  onClose(): void;
  headerAction?: ReactNode;
  /** Stays visible beneath the scrolling content. */
  footer?: ReactNode;
  /** Keeps the end of the content visible when the keyboard reduces the available height. */
  isAnchoredToEnd?: boolean;
  children: ReactNode;
}

/** An overlay is above every screen, so it is hidden while another screen has focus. */
export function OverlayModal({
  title,
  onClose,
  children,
}: Pick<OverlayProps, 'title' | 'onClose' | 'children'>): ReactElement | null {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  if (Platform.OS === 'ios')
    return isFocused ? <WindowOverlay onClose={onClose}>{children}</WindowOverlay> : null;
  return (
    <Modal
      aria-label={title}
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

export function OverlayBackdrop({ onClose }: Pick<OverlayProps, 'onClose'>): ReactElement {
  const { colors } = useDesignTokens();
  const handlePress = useGuardedPress(() => onClose());
  return (
    <Pressable
      testID="overlay-backdrop"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={handlePress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}

export function OverlayContent({
  title,
  onClose,
  headerAction,
  footer,
  isAnchoredToEnd = false,
  children,
}: OverlayProps): ReactElement {
  const strings = useLocalizedStrings(COMMON_STRINGS);
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {headerAction}
        <IconButton icon="close" accessibilityLabel={strings.close} onPress={onClose} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        onLayout={() => isAnchoredToEnd && scrollViewRef.current?.scrollToEnd()}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: {
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
});
