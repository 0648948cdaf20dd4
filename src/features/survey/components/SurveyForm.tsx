import type { SurveyItem } from '@yamabiko/schema';
import { type ReactElement, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/artwork';
import { AppText, Button, FieldError, ScrollPage, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { useLocalizedStrings } from '@/i18n';
import { SPACING } from '@/theme';

import { getFieldName, type SurveyFormValues, SurveyItemCard } from './SurveyItemCard';
import { getStartingAnswer, type SurveyAnswers } from '../domain/answers';
import { SURVEY_STRINGS } from '../strings';

function buildFormValues(items: SurveyItem[], draft: SurveyAnswers | null): SurveyFormValues {
  return Object.fromEntries(
    items.map((item, index) => [getFieldName(index), getStartingAnswer(item, draft?.[item.id])]),
  );
}

function collectAnswers(items: SurveyItem[], values: SurveyFormValues): SurveyAnswers {
  return Object.fromEntries(items.map((item, index) => [item.id, values[getFieldName(index)]]));
}

/** Starts from the draft, and saves each change to it. Remount it when `items` changes. */
export function SurveyForm({ items }: { items: SurveyItem[] }): ReactElement {
  const { survey } = useAppServices();
  const strings = useLocalizedStrings(SURVEY_STRINGS);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const editedCardRef = useRef<View>(null);
  const { control, handleSubmit, subscribe } = useForm<SurveyFormValues>({
    defaultValues: buildFormValues(items, survey.store.getState().draft),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') survey.saveDraft(collectAnswers(items, values));
        },
      }),
    [items, subscribe, survey],
  );

  const submission = useAsyncAction('submitResponse', () => {
    Keyboard.dismiss();
    return handleSubmit((values) => survey.submitResponse(collectAnswers(items, values)))();
  });

  function scrollToCard(card: View | null): void {
    if (!contentRef.current) return;
    card?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  return (
    // The page's layout changes when the keyboard opens, which can cover the edited field.
    <ScrollPage ref={scrollViewRef} onLayout={() => scrollToCard(editedCardRef.current)}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <View style={styles.introduction}>
          <Illustration name="welcome" size={56} />
          <View style={styles.introductionText}>
            <AppText role="heading" variant="section">
              {strings.introductionTitle}
            </AppText>
            <AppText variant="detail" color="secondaryText">
              {strings.introduction}
            </AppText>
          </View>
        </View>
        {items.map((item, index) => (
          <SurveyItemCard
            key={item.id}
            item={item}
            itemIndex={index}
            control={control}
            scrollToCard={scrollToCard}
            onEditingChange={(card) => (editedCardRef.current = card)}
          />
        ))}
      </View>
      {submission.hasFailed && <FieldError message={strings.submitFailed} />}
      <Button
        icon="paper-plane-outline"
        label={strings.submit}
        isBusy={submission.isPending}
        onPress={submission.runAction}
      />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  introductionText: { flex: 1, gap: SPACING.xs },
});
