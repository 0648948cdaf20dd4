import { useStore } from 'zustand';

import { useAppServices } from '@/context';

import type { Walk } from '../domain/walk';

export function useCurrentWalk(): Walk | null {
  return useStore(useAppServices().walks.store, (state) => state.walk);
}
