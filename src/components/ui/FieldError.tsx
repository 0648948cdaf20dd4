import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useLiveRegionAnnouncement } from './useAnnouncement';

/** The reason why a field is invalid or an action failed. It renders nothing without a message. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useLiveRegionAnnouncement(message, 'assertive');
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="assertive" style={styles.row}>
      <Icon name="alert-circle" size={ICON_SIZES.inline} color="error" />
      <AppText variant="label" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});
