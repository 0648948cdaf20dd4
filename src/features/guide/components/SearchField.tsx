import { type ReactElement, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { Icon, IconButton } from '@/components/ui';
import { useLocalizedStrings } from '@/i18n';
import {
  buildFieldFrame,
  defineThemedStyles,
  ICON_SIZES,
  MIN_TOUCH_TARGET,
  SPACING,
  TEXT_STYLES,
  useDesignTokens,
  useThemedStyles,
} from '@/theme';

import { GUIDE_STRINGS } from '../strings';

interface SearchFieldProps {
  accessibilityLabel: string;
  /** The text exactly as typed: rewriting it would interrupt Japanese input conversion. */
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  accessibilityLabel,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { colors, scheme } = useDesignTokens();
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(GUIDE_STRINGS);
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={accessibilityLabel}
        value={value}
        onChangeText={onChangeText}
        placeholder={strings.searchPlaceholder}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={ICON_SIZES.inline} color="secondaryText" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel={strings.clearSearchField}
          onPress={clearText}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  container: { justifyContent: 'center' },
  input: {
    // A line height would misalign the text of a single-line input on iOS.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.wide,
    paddingRight: MIN_TOUCH_TARGET,
    ...buildFieldFrame(colors),
    backgroundColor: colors.surfaceBackground,
    color: colors.primaryText,
  },
  searchIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
