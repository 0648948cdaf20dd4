import type { ReactElement } from 'react';

import { Screen, ScrollPage } from '@/components/ui';
import { ContentPackSection } from '@/features/content-pack/ui';
import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';

export function SettingsScreen(): ReactElement {
  const strings = useLocalizedStrings(COMMON_STRINGS);
  return (
    <Screen title={strings.settings} hasBackButton>
      <ScrollPage>
        <ContentPackSection />
      </ScrollPage>
    </Screen>
  );
}
