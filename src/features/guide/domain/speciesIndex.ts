/** One guide's species in list order, with a column for each search key. */
import { buildSearchFields, type SearchKeys, type Species } from '@yamabiko/schema';

import type { Language } from '@/i18n';

import { combineRankings, createRowRanking, MATCH_RANKS } from './matchRanking';
import { type KeySubstring, parseSearchQuery, type SearchKeyName } from './searchQuery';
import { buildTextColumn, findRowIndexes, mergeRowIndexes, type TextColumn } from './textColumn';

export interface SpeciesIndex {
  species: readonly Species[];
  columns: Record<SearchKeyName, TextColumn>;
}

type KeyedSpecies = Species & { searchKeys: SearchKeys };

const SORT_KEY_NAMES = { ja: 'gojuonOrder', en: 'alphabeticalOrder' } as const;

function addMissingSearchFields(species: Species): KeyedSpecies {
  return species.searchKeys
    ? (species as KeyedSpecies)
    : { ...species, ...buildSearchFields(species) };
}

function sortSpecies(species: KeyedSpecies[], language: Language): KeyedSpecies[] {
  const keyName = SORT_KEY_NAMES[language];
  const sortKeys = species.map(({ searchKeys }) => searchKeys[keyName]);
  return species
    .map((_record, index) => index)
    .sort((first, second) => {
      const firstKey = sortKeys[first];
      const secondKey = sortKeys[second];
      if (firstKey === secondKey) return 0;
      return firstKey < secondKey ? -1 : 1;
    })
    .map((index) => species[index]);
}

export function buildSpeciesIndex(records: readonly Species[], language: Language): SpeciesIndex {
  const species = sortSpecies(records.map(addMissingSearchFields), language);
  const keys = species.map(({ searchKeys }) => searchKeys);
  return {
    species,
    columns: {
      japanese: buildTextColumn(keys.map(({ japanese }) => japanese)),
      ascii: buildTextColumn(keys.map(({ ascii }) => ascii)),
      romaji: buildTextColumn(keys.map(({ romaji }) => romaji)),
    },
  };
}

function findMatchingRows(
  { columns }: SpeciesIndex,
  [firstCondition, ...otherConditions]: KeySubstring[][],
): number[] {
  let rowIndexes = firstCondition
    .map(({ keyName, text }) => findRowIndexes(columns[keyName], text))
    .reduce(mergeRowIndexes);
  for (const condition of otherConditions) {
    rowIndexes = rowIndexes.filter((rowIndex) =>
      condition.some(({ keyName, text }) => columns[keyName].rows[rowIndex].includes(text)),
    );
  }
  return rowIndexes;
}

/** Lists the species that match `queryText`, best rank first, and within a rank in list order. */
export function searchSpecies(index: SpeciesIndex, queryText: string): readonly Species[] {
  const { species, columns } = index;
  const query = parseSearchQuery(queryText);
  if (!query) return species;
  const rankRow = query.phrases
    .map(({ keyName, text }) => createRowRanking(columns[keyName].rows, text))
    .reduce(combineRankings);
  const rankGroups = Object.values(MATCH_RANKS).map((): Species[] => []);
  findMatchingRows(index, query.conditions).forEach((rowIndex) => {
    rankGroups[rankRow(rowIndex)].push(species[rowIndex]);
  });
  return ([] as Species[]).concat(...rankGroups);
}
