import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/context';
import { openAreaMap, type RootStackParamList } from '@/navigation/routes';

/** Opens the target of each tapped notification once. `navigation` is null until it is ready. */
export function useNotificationNavigation(
  navigation: NavigationContainerRef<RootStackParamList> | null,
): void {
  const { notifications } = useAppServices();
  const target = useStore(notifications.store, (state) => state.pendingTarget);
  useEffect(() => {
    if (!navigation || !target) return;
    notifications.setPendingTarget(null);
    if (target.screen === 'AreaMap') openAreaMap(navigation, { areaId: target.areaId });
    else navigation.navigate('NotificationDetail', { deliveryId: target.deliveryId });
  }, [navigation, notifications, target]);
}
