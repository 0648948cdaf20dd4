import type { SpeciesKind } from '@yamabiko/schema';
import { useMemo } from 'react';

import type { PackCatalog } from '@/features/content-pack';
import { useLanguage } from '@/i18n';

import { buildSpeciesIndex, type SpeciesIndex } from '../domain/speciesIndex';

export function useSpeciesIndex(catalog: PackCatalog, kind: SpeciesKind): SpeciesIndex {
  const language = useLanguage();
  return useMemo(
    () => buildSpeciesIndex(catalog.listSpecies(kind), language),
    [catalog, kind, language],
  );
}
