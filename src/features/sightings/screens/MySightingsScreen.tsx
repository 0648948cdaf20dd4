import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { COMMON_STRINGS, useLanguage } from '@/i18n';

import { SIGHTING_STRINGS } from '../strings';

export function MySightingsScreen(): ReactElement {
  const language = useLanguage();
  return (
    <Screen title={COMMON_STRINGS[language].mySightings}>
      <EmptyState illustration="noSightings" title={SIGHTING_STRINGS[language].emptyList} />
    </Screen>
  );
}
