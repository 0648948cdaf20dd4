import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppServices } from '@/context';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import { FieldError } from './FieldError';
import { OptionRow } from './OptionRow';
import { useAsyncAction } from './useAsyncAction';

/** Each name is in its own language, so that it is readable whichever language is selected. */
const LANGUAGE_OPTIONS = [
  { language: 'ja', label: '日本語' },
  { language: 'en', label: 'English' },
] as const;

/** Selects and stores the app's language. */
export function LanguagePicker(): ReactElement {
  const { preferences } = useAppServices();
  const selectedLanguage = useLanguage();
  const strings = COMMON_STRINGS[selectedLanguage];
  const update = useAsyncAction('updatePreferences', preferences.updatePreferences);
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={strings.language} style={styles.options}>
        {LANGUAGE_OPTIONS.map(({ language, label }) => (
          <OptionRow
            key={language}
            role="radio"
            label={label}
            isSelected={language === selectedLanguage}
            onPress={() => update.runAction({ language })}
            style={styles.option}
          />
        ))}
      </View>
      {update.hasFailed && <FieldError message={strings.settingNotSaved} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, minWidth: '45%' },
});
