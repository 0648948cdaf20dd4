import { useCallback, useState } from 'react';

import { useAppServices } from '@/context';

import { type SightingQueryResult, useSightingQuery } from './useSightingQuery';
import type { Sighting } from '../domain/sighting';

interface SightingList extends SightingQueryResult<{ sightings: Sighting[]; hasMore: boolean }> {
  loadMore(): void;
}

/** The newest sightings. `loadMore` doubles their number, so the total of rows read stays linear. */
export function useSightingList(initialLimit: number, speciesId?: string): SightingList {
  const { listSightings } = useAppServices().sightings;
  const [limit, setLimit] = useState(initialLimit);
  const result = useSightingQuery(
    useCallback(async () => {
      const sightings = await listSightings({ speciesId, limit: limit + 1 });
      return { sightings: sightings.slice(0, limit), hasMore: sightings.length > limit };
    }, [listSightings, speciesId, limit]),
  );
  return {
    ...result,
    loadMore(): void {
      if (result.data?.hasMore) setLimit(result.data.sightings.length * 2);
    },
  };
}
