import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, EmptyState, Screen, ScrollPage, StatusLine } from '@/components/ui';
import { useAppServices } from '@/context';
import { ContentPackBanner, useCatalog } from '@/features/content-pack/ui';
import { useLocalizedStrings } from '@/i18n';
import { openAreaList, type RootScreenProps } from '@/navigation/routes';

import { GuidanceCard } from '../components/GuidanceCard';
import { findGuidanceTarget, type GuidanceDelivery } from '../domain/guidanceDelivery';
import { GUIDANCE_STRINGS } from '../strings';

export function NotificationDetailScreen({
  navigation,
  route,
}: RootScreenProps<'NotificationDetail'>): ReactElement {
  const strings = useLocalizedStrings(GUIDANCE_STRINGS);
  const delivery = useStore(useAppServices().guidance.store, ({ deliveries }) =>
    deliveries.find(({ id }) => id === route.params.deliveryId),
  );
  return (
    <Screen title={strings.guidance} hasBackButton>
      {delivery ? (
        <DeliveryPage key={delivery.id} delivery={delivery} />
      ) : (
        <EmptyState
          illustration="notFound"
          title={strings.missingMessage}
          message={strings.missingMessageDetail}
        >
          <Button label={strings.openMaps} onPress={() => openAreaList(navigation)} />
        </EmptyState>
      )}
    </Screen>
  );
}

function DeliveryPage({ delivery }: { delivery: GuidanceDelivery }): ReactElement {
  const strings = useLocalizedStrings(GUIDANCE_STRINGS);
  const catalog = useCatalog();
  const target = findGuidanceTarget(catalog, delivery.message);
  return (
    <ScrollPage>
      <GuidanceCard delivery={delivery} target={target} />
      {!target && (
        <StatusLine
          isInset
          tone="warning"
          icon="information-circle-outline"
          message={
            catalog ? strings.removedTarget[delivery.message.targetType] : strings.missingPack
          }
          detail={catalog ? strings.removedTargetDetail : strings.missingPackDetail}
        />
      )}
      {!catalog && <ContentPackBanner />}
    </ScrollPage>
  );
}
