import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, EmptyState, Screen, StatusLine } from '@/components/ui';
import { useAppServices } from '@/context';
import { DownloadPrompt, useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, useLanguage, useLocalizedStrings } from '@/i18n';

import { ResponseStatusCard, STATUS_APPEARANCES } from '../components/ResponseStatusCard';
import { SurveyForm } from '../components/SurveyForm';
import { SURVEY_STRINGS } from '../strings';

export function QuestionnaireScreen(): ReactElement {
  const { store } = useAppServices().survey;
  const language = useLanguage();
  const strings = SURVEY_STRINGS[language];
  const responses = useStore(store, (state) => state.responses);
  // The thank-you page shows while there is a response that "Answer again" has not dismissed.
  const [dismissedCount, setDismissedCount] = useState(() =>
    store.getState().draft ? responses.length : 0,
  );
  const unsentCount = responses.filter(({ status }) => status !== 'sent').length;
  const hasFailedResponse = responses.some(({ status }) => status === 'failed');

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen title={COMMON_STRINGS[language].questionnaire} hasBackButton>
        {responses.length > dismissedCount ? (
          <EmptyState
            illustration="thankYou"
            title={strings.thankYouTitle}
            message={strings.thankYouMessage}
          >
            {responses.map((response) => (
              <ResponseStatusCard key={response.id} response={response} />
            ))}
            <Button
              variant="outlined"
              label={strings.answerAgain}
              onPress={() => setDismissedCount(responses.length)}
              style={styles.answerAgainButton}
            />
          </EmptyState>
        ) : (
          <>
            {unsentCount > 0 && (
              <StatusLine
                {...STATUS_APPEARANCES[hasFailedResponse ? 'failed' : 'queued']}
                message={strings.formatUnsentCount(unsentCount)}
                action={{ label: strings.viewStatus, onPress: () => setDismissedCount(0) }}
              />
            )}
            <QuestionnaireContent />
          </>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

function QuestionnaireContent(): ReactElement {
  const strings = useLocalizedStrings(SURVEY_STRINGS);
  const items = useCatalog()?.survey;
  if (!items) return <DownloadPrompt title={strings.downloadPrompt} />;
  if (items.length === 0) {
    return (
      <EmptyState
        illustration="thankYou"
        title={strings.noItemsTitle}
        message={strings.noItemsMessage}
      />
    );
  }
  return <SurveyForm key={JSON.stringify(items)} items={items} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  answerAgainButton: { alignSelf: 'stretch' },
});
