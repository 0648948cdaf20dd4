/** The guide's filters: any option within a group, and all groups. */
import type { Species } from '@yamabiko/schema';

import { getHabitatName, type PackCatalog } from '@/features/content-pack';
import { formatMonth, type Language, localizeField } from '@/i18n';
import { groupByKey } from '@/utils';

/** Each group is named after the field of `Species` that it tests. */
export const FILTER_GROUPS = ['seasonMonths', 'habitats', 'areaIds'] as const;
export type FilterGroup = (typeof FILTER_GROUPS)[number];

export interface FilterOption {
  id: string;
  group: FilterGroup;
  value: string | number;
  label: string;
}

const MONTHS = Array.from({ length: 12 }, (_value, index) => index + 1);

export function getFilterId(group: FilterGroup, value: FilterOption['value']): string {
  return `${group}:${value}`;
}

function buildOption(
  group: FilterGroup,
  value: FilterOption['value'],
  label: string,
): FilterOption {
  return { id: getFilterId(group, value), group, value, label };
}

/** Lists every month and area, and the habitats that occur in `species`. */
export function listFilterOptions(
  { areas, park }: Pick<PackCatalog, 'areas' | 'park'>,
  species: readonly Species[],
  language: Language,
): FilterOption[] {
  const habitats = [...new Set(species.flatMap((record) => record.habitats))];
  return [
    ...MONTHS.map((month) => buildOption('seasonMonths', month, formatMonth(month, language))),
    ...habitats.map((name) => buildOption('habitats', name, getHabitatName(park, name, language))),
    ...areas.map((area) => buildOption('areaIds', area.id, localizeField(area, 'name', language))),
  ];
}

export function filterSpecies(
  species: readonly Species[],
  selectedOptions: readonly FilterOption[],
): readonly Species[] {
  let matches = species;
  for (const [group, options] of groupByKey(selectedOptions, (option) => option.group)) {
    const values = new Set(options.map(({ value }) => value));
    matches = matches.filter((record) => record[group].some((value) => values.has(value)));
  }
  return matches;
}
