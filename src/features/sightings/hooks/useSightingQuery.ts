import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/context';
import { useCatalog } from '@/features/content-pack/ui';
import { reportError } from '@/utils';

export interface SightingQueryResult<Data> {
  /** Undefined until the first result. The previous result remains during a reload. */
  data?: Data;
  hasFailed: boolean;
  retryQuery(): void;
}

/** Runs the memoized `runQuery`, and runs it again after each write or pack change. */
export function useSightingQuery<Data>(runQuery: () => Promise<Data>): SightingQueryResult<Data> {
  const totals = useStore(useAppServices().sightings.store);
  const catalog = useCatalog();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    runQuery().then(
      (data) => isCurrent && setResult({ data, hasFailed: false }),
      (error: unknown) => {
        reportError('querySightings', error);
        if (isCurrent) setResult(({ data }) => ({ data, hasFailed: true }));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [runQuery, totals, catalog, retryCount]);

  return { ...result, retryQuery: () => setRetryCount(retryCount + 1) };
}
