import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, StatusLine } from '@/components/ui';
import { useAppServices } from '@/context';
import { formatDate, formatTimeOfDay, useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import type { SurveyResponse } from '../domain/delivery';
import { SURVEY_STRINGS } from '../strings';

export const STATUS_APPEARANCES = {
  queued: { tone: 'warning', icon: 'time-outline' },
  sent: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'error', icon: 'alert-circle' },
} as const;

export function ResponseStatusCard({ response }: { response: SurveyResponse }): ReactElement {
  const { survey } = useAppServices();
  const language = useLanguage();
  const strings = SURVEY_STRINGS[language];
  const { id, status, createdAtMs } = response;
  const { label, detail } = strings.statuses[status];
  return (
    <Card style={styles.card}>
      <AppText variant="detail" color="secondaryText">
        {`${formatDate(createdAtMs, language)} ${formatTimeOfDay(createdAtMs)}`}
      </AppText>
      <StatusLine {...STATUS_APPEARANCES[status]} isInset message={label} detail={detail} />
      {status === 'failed' && (
        <Button icon="refresh" label={strings.resend} onPress={() => survey.resendResponse(id)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch', padding: SPACING.lg } });
