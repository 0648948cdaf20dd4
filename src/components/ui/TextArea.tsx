import { countCodePoints } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { formatInteger } from '@/i18n';
import {
  buildFieldFrame,
  defineThemedStyles,
  SPACING,
  TEXT_STYLES,
  useDesignTokens,
  useThemedStyles,
} from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextAreaProps extends Pick<TextInputProps, 'placeholder' | 'onFocus' | 'onBlur'> {
  accessibilityLabel: string;
  value: string;
  onChangeText(text: string): void;
  /** Shown in the counter, not enforced: `maxLength` interrupts Japanese input conversion. */
  maxCodePointCount: number;
  errorMessage?: string;
}

export function TextArea({
  accessibilityLabel,
  maxCodePointCount,
  errorMessage,
  ...inputProps
}: TextAreaProps): ReactElement {
  const { colors } = useDesignTokens();
  const styles = useThemedStyles(themedStyles);
  const codePointCount = countCodePoints(inputProps.value);
  const isOverLimit = codePointCount > maxCodePointCount;
  return (
    <View style={styles.container}>
      <TextInput
        {...inputProps}
        aria-label={accessibilityLabel}
        multiline
        placeholderTextColor={colors.secondaryText}
        style={[styles.input, (isOverLimit || Boolean(errorMessage)) && styles.invalidInput]}
      />
      <View style={styles.footer}>
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
        <AppText variant="caption" color={isOverLimit ? 'error' : 'secondaryText'}>
          {`${formatInteger(codePointCount)} / ${formatInteger(maxCodePointCount)}`}
        </AppText>
      </View>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  container: { gap: SPACING.xs },
  input: {
    ...TEXT_STYLES.body,
    minHeight: 100,
    maxHeight: 200,
    padding: SPACING.md,
    ...buildFieldFrame(colors),
    color: colors.primaryText,
    textAlignVertical: 'top',
  },
  invalidInput: { borderColor: colors.error },
  footer: { flexDirection: 'row', gap: SPACING.sm },
  error: { flex: 1 },
}));
