import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, ScrollPage } from '@/components/ui';
import { DownloadPrompt, SpeciesStrip, useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import type { TabParamList } from '@/navigation/routes';

import { GUIDE_STRINGS } from '../strings';

export function GuideListScreen({
  route,
}: {
  route: RouteProp<TabParamList, 'Birds' | 'Plants'>;
}): ReactElement {
  const language = useLanguage();
  const catalog = useCatalog();
  const kind = route.name === 'Birds' ? 'bird' : 'plant';
  return (
    <Screen title={COMMON_STRINGS[language][`${kind}s`]}>
      {catalog ? (
        <ScrollPage>
          <SpeciesStrip species={catalog.listSpecies(kind)} />
        </ScrollPage>
      ) : (
        <DownloadPrompt title={GUIDE_STRINGS[language].downloadPrompt} />
      )}
    </Screen>
  );
}
