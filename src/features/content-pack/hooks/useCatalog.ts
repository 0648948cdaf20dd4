import { useStore } from 'zustand';

import { useAppServices } from '@/context';

import type { PackCatalog } from '../domain/packCatalog';

/** The installed pack, or null before the download. Download progress does not re-render the caller. */
export function useCatalog(): PackCatalog | null {
  return useStore(useAppServices().contentPack.store, (state) => state.catalog);
}
