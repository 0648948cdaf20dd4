import { useRoute } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useEffect } from 'react';

import type { MapRendererProps } from '@/adapters';
import type { MapsScreenProps } from '@/navigation/routes';

import type { DeviceStore } from './deviceStore';

/** Wraps a map renderer so that the simulator's controls apply to the area on screen. */
export function withOpenAreaTracking(
  MapRenderer: ComponentType<MapRendererProps>,
  deviceStore: DeviceStore,
): ComponentType<MapRendererProps> {
  return function TrackedMapRenderer(props): ReactElement {
    const { areaId } = useRoute<MapsScreenProps<'AreaMap'>['route']>().params;
    useEffect(() => deviceStore.setState({ openAreaId: areaId }), [areaId]);
    return <MapRenderer {...props} />;
  };
}
