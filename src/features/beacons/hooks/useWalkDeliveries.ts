import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppServices } from '@/context';

import type { GuidanceDelivery } from '../domain/guidanceDelivery';

/** The guidance received on one walk, oldest first. */
export function useWalkDeliveries(walkId: string | undefined): readonly GuidanceDelivery[] {
  return useStore(
    useAppServices().guidance.store,
    useShallow(({ deliveries }) => deliveries.filter((delivery) => delivery.walkId === walkId)),
  );
}
