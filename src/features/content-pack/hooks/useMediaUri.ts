import { useEffect, useMemo, useState } from 'react';

import { useAppServices } from '@/context';
import { runDetached } from '@/utils';

import { useCatalog } from './useCatalog';

/** Resolves a path in the installed pack to a loadable URI; undefined until it is known. */
export function useMediaUri(localPath: string | undefined): string | undefined {
  const { packFileStore } = useAppServices();
  const catalog = useCatalog();
  const storePath = localPath === undefined ? undefined : catalog?.getStorePath(localPath);
  const lookup = useMemo(
    () => (storePath === undefined ? undefined : packFileStore.resolveUri(storePath)),
    [packFileStore, storePath],
  );
  const [resolved, setResolved] = useState<{ lookup: Promise<string>; uri: string }>();

  useEffect(() => {
    if (typeof lookup !== 'object') return undefined;
    let isCurrent = true;
    runDetached(
      'resolveUri',
      lookup.then((uri) => isCurrent && setResolved({ lookup, uri })),
    );
    return () => {
      isCurrent = false;
    };
  }, [lookup]);

  if (typeof lookup !== 'object') return lookup;
  return resolved?.lookup === lookup ? resolved.uri : undefined;
}
