import type { ReactElement } from 'react';

import { AppText, Screen, ScrollPage } from '@/components/ui';
import { useCatalog } from '@/features/content-pack/ui';
import { useLocalizedStrings } from '@/i18n';

import { BEACON_STRINGS } from '../strings';

export function BeaconCheckScreen(): ReactElement {
  const strings = useLocalizedStrings(BEACON_STRINGS);
  const catalog = useCatalog();
  return (
    <Screen title={strings.guidance} hasBackButton>
      <ScrollPage>
        {catalog?.beacons.map(({ id }) => (
          <AppText key={id}>{id}</AppText>
        ))}
      </ScrollPage>
    </Screen>
  );
}
