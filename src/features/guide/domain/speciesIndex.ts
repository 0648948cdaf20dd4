/** One guide's species in list order, with a column for each search key. */
import { addSearchFields, type SearchKeys, type Species } from '@yamabiko/schema';

import type { Language } from '@/i18n';

import { MATCH_RANKS, rankRows } from './matchRanking';
import { type KeySubstring, parseSearchQuery, type SearchKeyName } from './searchQuery';
import { buildTextColumn, findRowIndexes, mergeRowIndexes, type TextColumn } from './textColumn';

export interface SpeciesIndex {
  species: readonly Species[];
  columns: Record<SearchKeyName, TextColumn>;
}

type KeyedSpecies = Species & { searchKeys: SearchKeys };

const SORT_INDEX_NAMES = { ja: 'gojuonIndex', en: 'alphabeticalIndex' } as const;

function hasSearchKeys(species: Species): species is KeyedSpecies {
  return species.searchKeys !== undefined;
}

/** Each number encodes a sort index and an array index, so the sort calls no comparator. */
function sortSpecies(species: readonly KeyedSpecies[], language: Language): KeyedSpecies[] {
  const indexName = SORT_INDEX_NAMES[language];
  const { length } = species;
  const entries = species.map(({ searchKeys }, index) => searchKeys[indexName] * length + index);
  const sortedEntries = new Float64Array(entries).sort();
  return species.map((_record, index) => species[sortedEntries[index] % length]);
}

export function buildSpeciesIndex(records: readonly Species[], language: Language): SpeciesIndex {
  const keyedSpecies = records.every(hasSearchKeys) ? records : addSearchFields(records);
  const species = sortSpecies(keyedSpecies, language);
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
  // The literal spelling comes first and has the most rows, so it is merged last.
  let rowIndexes = firstCondition
    .map(({ keyName, text }) => findRowIndexes(columns[keyName], text))
    .reduceRight((merged, indexes) => mergeRowIndexes(indexes, merged));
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
  const rowIndexes = findMatchingRows(index, query.conditions);
  const ranks = new Uint8Array(species.length).fill(MATCH_RANKS.substring);
  for (const { keyName, text } of query.phrases)
    rankRows(columns[keyName], text, rowIndexes, ranks);
  const rankGroups = Object.values(MATCH_RANKS).map((): Species[] => []);
  for (let position = 0, { length } = rowIndexes; position < length; position++) {
    const rowIndex = rowIndexes[position];
    rankGroups[ranks[rowIndex]].push(species[rowIndex]);
  }
  return ([] as Species[]).concat(...rankGroups);
}
