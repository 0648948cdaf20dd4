import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { DownloadPrompt, useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, useLanguage } from '@/i18n';

import { Guide } from '../components/Guide';
import type { GuideScreenProps } from '../hooks/useRequestedQuery';
import { GUIDE_STRINGS } from '../strings';

export function GuideListScreen({ route }: GuideScreenProps): ReactElement {
  const language = useLanguage();
  const catalog = useCatalog();
  const kind = route.name === 'Birds' ? 'bird' : 'plant';
  return (
    <Screen title={COMMON_STRINGS[language][`${kind}s`]}>
      {catalog ? (
        <Guide catalog={catalog} kind={kind} />
      ) : (
        <DownloadPrompt title={GUIDE_STRINGS[language].downloadPrompt} />
      )}
    </Screen>
  );
}
