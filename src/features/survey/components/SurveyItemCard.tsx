import { MAX_TEXT_ANSWER_LENGTH, type SurveyAnswer, type SurveyItem } from '@yamabiko/schema';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText, Badge, Button, Card, FieldError, TextArea } from '@/components/ui';
import { localizeField, useLanguage } from '@/i18n';
import { defineThemedStyles, SPACING, useThemedStyles } from '@/theme';

import { ChoiceInput } from './ChoiceInput';
import { RatingInput } from './RatingInput';
import { findAnswerProblem } from '../domain/answers';
import { SURVEY_STRINGS } from '../strings';

export type SurveyFormValues = Record<string, SurveyAnswer>;

/** An item's id cannot be the name, because react-hook-form reads dots and brackets as a path. */
export function getFieldName(itemIndex: number): string {
  return `item${itemIndex}`;
}

interface SurveyItemCardProps {
  item: SurveyItem;
  itemIndex: number;
  control: Control<SurveyFormValues>;
  scrollToCard(card: View | null): void;
  /** Receives the card while its text field has focus, and then `null`. */
  onEditingChange(card: View | null): void;
}

export function SurveyItemCard({
  item,
  itemIndex,
  control,
  scrollToCard,
  onEditingChange,
}: SurveyItemCardProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = SURVEY_STRINGS[language];
  const label = localizeField(item, 'label', language);
  const cardRef = useRef<View>(null);
  const {
    field: { ref: fieldRef, value: answer, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: getFieldName(itemIndex),
    rules: {
      validate: (value) => {
        const problem = findAnswerProblem(item, value);
        return problem && strings.problems[problem];
      },
    },
  });
  // A blocked submit calls `focus` on the first invalid field.
  useImperativeHandle(fieldRef, () => ({ focus: () => scrollToCard(cardRef.current) }));

  return (
    <View ref={cardRef} role="group" aria-label={label} collapsable={false}>
      <Card style={[styles.card, error && styles.invalidCard]}>
        <View>
          <View style={styles.header}>
            <AppText variant="label" color="actionText">
              {strings.formatItemNumber(itemIndex + 1)}
            </AppText>
            <Badge
              label={item.required ? strings.required : strings.optional}
              tone={item.required ? 'action' : 'neutral'}
            />
            <Button
              variant="text"
              isCompact
              label={strings.clear}
              accessibilityLabel={strings.formatClearLabel(label)}
              onPress={() => onChange(null)}
              style={styles.clearButton}
            />
          </View>
          <AppText role="heading" variant="rowTitle">
            {label}
          </AppText>
        </View>
        {item.type === 'text' ? (
          <TextArea
            accessibilityLabel={label}
            placeholder={strings.textPlaceholder}
            value={typeof answer === 'string' ? answer : ''}
            maxCodePointCount={MAX_TEXT_ANSWER_LENGTH}
            errorMessage={error?.message}
            onChangeText={onChange}
            onFocus={() => onEditingChange(cardRef.current)}
            onBlur={() => onEditingChange(null)}
          />
        ) : (
          <>
            <FieldError message={error?.message} />
            {item.type === 'rating' ? (
              <RatingInput
                accessibilityLabel={label}
                selectedRating={typeof answer === 'number' ? answer : null}
                onChange={onChange}
              />
            ) : (
              <ChoiceInput item={item} answer={answer} onChange={onChange} />
            )}
          </>
        )}
      </Card>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.surfaceBackground,
  },
  invalidCard: { borderColor: colors.error },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  clearButton: { marginLeft: 'auto', marginRight: -SPACING.sm },
}));
