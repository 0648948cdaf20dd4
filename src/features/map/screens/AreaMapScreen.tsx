import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { DownloadPrompt, useCatalog } from '@/features/content-pack/ui';
import { getCourse } from '@/features/walk';
import { COMMON_STRINGS, localizeField, useLanguage } from '@/i18n';
import type { MapsScreenProps } from '@/navigation/routes';

import { AreaMap } from '../components/AreaMap';
import { MapStatusBars } from '../components/MapStatusBars';
import { MAP_STRINGS } from '../strings';

export function AreaMapScreen({ navigation, route }: MapsScreenProps<'AreaMap'>): ReactElement {
  const language = useLanguage();
  const strings = MAP_STRINGS[language];
  const catalog = useCatalog();
  const area = catalog?.getArea(route.params.areaId);
  return (
    <Screen
      title={area ? localizeField(area, 'name', language) : COMMON_STRINGS[language].walkingMaps}
      hasBackButton
    >
      {!catalog && <DownloadPrompt title={strings.downloadPrompt} />}
      {catalog && !area && (
        <EmptyState illustration="notFound" title={strings.areaRemoved}>
          <Button label={strings.showAllAreas} onPress={() => navigation.popTo('AreaList')} />
        </EmptyState>
      )}
      {catalog && area && (
        <>
          <MapStatusBars area={area} />
          <AreaMap
            key={area.id}
            catalog={catalog}
            course={getCourse(catalog, area)}
            target={route.params}
          />
        </>
      )}
    </Screen>
  );
}
