import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { TabParamList } from '@/navigation/routes';

export type GuideScreenProps = BottomTabScreenProps<TabParamList, 'Birds' | 'Plants'>;

/** Reports the route's `query` parameter and removes it, so that the same query can be sent again. */
export function useRequestedQuery(onQuery: (query: string) => void): void {
  const navigation = useNavigation<GuideScreenProps['navigation']>();
  const query = useRoute<GuideScreenProps['route']>().params?.query;
  const reportQuery = useEffectEvent(onQuery);
  useEffect(() => {
    if (query === undefined) return;
    reportQuery(query);
    navigation.setParams({ query: undefined });
  }, [navigation, query]);
}
