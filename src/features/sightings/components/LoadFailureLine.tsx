import type { ReactElement } from 'react';

import { StatusLine } from '@/components/ui';
import { COMMON_STRINGS, useLanguage } from '@/i18n';

import { SIGHTING_STRINGS } from '../strings';

export function LoadFailureLine({ onRetry }: { onRetry(): void }): ReactElement {
  const language = useLanguage();
  return (
    <StatusLine
      isInset
      tone="error"
      icon="alert-circle"
      message={SIGHTING_STRINGS[language].loadFailed}
      action={{ label: COMMON_STRINGS[language].retry, onPress: onRetry }}
    />
  );
}
