import type { ReactElement } from 'react';

import { AppText, SheetLayout } from '@/components/ui';
import { useCatalog } from '@/features/content-pack/ui';
import { COMMON_STRINGS, useLocalizedStrings } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

export function SightingFormScreen({
  navigation,
  route,
}: RootScreenProps<'SightingForm'>): ReactElement {
  const strings = useLocalizedStrings(COMMON_STRINGS);
  const species = useCatalog()?.getSpecies(route.params.speciesId);
  return (
    <SheetLayout title={strings.mySightings} onClose={navigation.goBack}>
      <AppText>{species?.nameJa}</AppText>
    </SheetLayout>
  );
}
