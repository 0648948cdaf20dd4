import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText, Button, Card, Screen, ScrollPage } from '@/components/ui';
import { useAppServices } from '@/context';
import { useCatalog } from '@/features/content-pack/ui';
import { localizeField, useLanguage, useLocalizedStrings } from '@/i18n';
import { openAreaMap, type RootScreenProps } from '@/navigation/routes';

import { BEACON_STRINGS } from '../strings';

export function NotificationDetailScreen({
  navigation,
  route,
}: RootScreenProps<'NotificationDetail'>): ReactElement {
  const strings = useLocalizedStrings(BEACON_STRINGS);
  const language = useLanguage();
  const catalog = useCatalog();
  const message = useStore(
    useAppServices().guidance.store,
    ({ deliveries }) => deliveries.find(({ id }) => id === route.params.deliveryId)?.message,
  );
  const point = message?.targetType === 'poi' ? catalog?.getPoint(message.targetId) : undefined;
  return (
    <Screen title={strings.guidance} hasBackButton>
      <ScrollPage>
        {message && (
          <Card title={localizeField(message, 'title', language)}>
            <AppText>{localizeField(message, 'body', language)}</AppText>
            {point ? (
              <Button
                label={strings.showOnMap}
                onPress={() => openAreaMap(navigation, { areaId: point.areaId, pointId: point.id })}
              />
            ) : (
              <Button
                label={strings.openGuide}
                onPress={() =>
                  navigation.navigate('SpeciesDetail', { speciesId: message.targetId })
                }
              />
            )}
          </Card>
        )}
      </ScrollPage>
    </Screen>
  );
}
