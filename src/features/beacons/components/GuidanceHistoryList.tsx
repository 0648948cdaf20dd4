import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { localizeField, useLanguage } from '@/i18n';

import { useWalkDeliveries } from '../hooks/useWalkDeliveries';

export function GuidanceHistoryList({ walkId }: { walkId: string }): ReactElement[] {
  const navigation = useNavigation();
  const language = useLanguage();
  return useWalkDeliveries(walkId).map(({ id, message }) => (
    <Button
      key={id}
      variant="outlined"
      label={localizeField(message, 'title', language)}
      onPress={() => navigation.navigate('NotificationDetail', { deliveryId: id })}
    />
  ));
}
