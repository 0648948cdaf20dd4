import type { SurveyAnswer, SurveyItem } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, OptionRow } from '@/components/ui';
import { localizeField, useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import { applyOptionPress, isOptionSelected } from '../domain/answers';
import { SURVEY_STRINGS } from '../strings';

interface ChoiceInputProps {
  item: SurveyItem;
  answer: SurveyAnswer;
  onChange(answer: SurveyAnswer): void;
}

export function ChoiceInput({ item, answer, onChange }: ChoiceInputProps): ReactElement {
  const language = useLanguage();
  const isMultiple = item.type === 'multi';
  return (
    <View
      role={isMultiple ? undefined : 'radiogroup'}
      aria-label={isMultiple ? undefined : localizeField(item, 'label', language)}
      style={styles.options}
    >
      {isMultiple && (
        <AppText variant="detail" color="secondaryText">
          {SURVEY_STRINGS[language].multipleChoiceHint}
        </AppText>
      )}
      {item.options.map((option, index) => (
        <OptionRow
          key={option}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={localizeField({ option, optionEn: item.optionsEn?.[index] }, 'option', language)}
          isSelected={isOptionSelected(answer, option)}
          onPress={() => onChange(applyOptionPress(item, answer, option))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
