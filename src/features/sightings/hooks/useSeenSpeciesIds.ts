import { useStore } from 'zustand';

import { useAppServices } from '@/context';

/** The species that have at least one sighting. */
export function useSeenSpeciesIds(): ReadonlySet<string> {
  return useStore(useAppServices().sightings.store, (state) => state.seenSpeciesIds);
}
