import type { SpeciesKind } from '@yamabiko/schema';
import { useMemo, useState } from 'react';

import type { PackCatalog } from '@/features/content-pack';
import { useLanguage } from '@/i18n';

import { type FilterOption, listFilterOptions } from '../domain/speciesFilters';

export interface SpeciesFilters {
  options: readonly FilterOption[];
  /** A subset of `options`, so an option that a pack update removes no longer applies. */
  selectedOptions: readonly FilterOption[];
  toggleOption(id: string): void;
  clearOptions(): void;
}

export function useSpeciesFilters(catalog: PackCatalog, kind: SpeciesKind): SpeciesFilters {
  const language = useLanguage();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const options = useMemo(
    () => listFilterOptions(catalog, catalog.listSpecies(kind), language),
    [catalog, kind, language],
  );
  return useMemo(
    () => ({
      options,
      selectedOptions: options.filter(({ id }) => selectedIds.includes(id)),
      toggleOption: (toggledId) =>
        setSelectedIds((ids) =>
          ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId],
        ),
      clearOptions: () => setSelectedIds([]),
    }),
    [options, selectedIds],
  );
}
