import type { ReactElement } from 'react';

import { Card, Screen, ScrollPage } from '@/components/ui';
import { DownloadPrompt, useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, localizeField, useLanguage } from '@/i18n';

import { SURVEY_STRINGS } from '../strings';

export function QuestionnaireScreen(): ReactElement {
  const language = useLanguage();
  const catalog = useCatalog();
  return (
    <Screen title={COMMON_STRINGS[language].questionnaire} hasBackButton>
      {catalog ? (
        <ScrollPage>
          {catalog.survey.map((item) => (
            <Card key={item.id} title={localizeField(item, 'label', language)} />
          ))}
        </ScrollPage>
      ) : (
        <DownloadPrompt title={SURVEY_STRINGS[language].downloadPrompt} />
      )}
    </Screen>
  );
}
