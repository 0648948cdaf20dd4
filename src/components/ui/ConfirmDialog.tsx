import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';
import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldError } from './FieldError';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Shown when the confirmed action failed and the dialog stays open. */
  errorMessage?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const strings = useLocalizedStrings(COMMON_STRINGS);
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      footer={
        <View style={styles.buttonRow}>
          <Button
            variant="outlined"
            label={cancelLabel ?? strings.cancel}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      }
    >
      <AppText>{message}</AppText>
      <FieldError message={errorMessage} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
