import { useStore } from 'zustand';

import { useAppServices } from '@/context';

export function useSightingCount(): number {
  return useStore(useAppServices().sightings.store, (state) => state.sightingCount);
}
