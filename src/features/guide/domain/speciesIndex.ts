/** One guide's species in list order, with a column for each search key. */
import { addSearchFields, type SearchKeys, type Species } from '@yamabiko/schema';

import type { Language } from '@/i18n';

import type { SearchKeyName } from './searchQuery';
import { buildTextColumn, type TextColumn } from './textColumn';

type KeyedSpecies = Species & { searchKeys: SearchKeys };

const SORT_INDEX_NAMES = { ja: 'gojuonIndex', en: 'alphabeticalIndex' } as const;
type SortIndexName = (typeof SORT_INDEX_NAMES)[Language];

export interface SpeciesIndex {
  species: readonly KeyedSpecies[];
  sortIndexName: SortIndexName;
  columns: Record<SearchKeyName, TextColumn>;
  letterTable: string;
}

function hasSearchKeys(species: Species): species is KeyedSpecies {
  return species.searchKeys !== undefined;
}

/** For each record, its index in list order. */
function computeRowIndexes(records: readonly KeyedSpecies[], name: SortIndexName): Uint32Array {
  const { length } = records;
  // Each number encodes a sort index and an array index, so the sort calls no comparator.
  const entries = records.map(({ searchKeys }, index) => searchKeys[name] * length + index);
  const rowIndexes = new Uint32Array(length);
  new Float64Array(entries).sort().forEach((entry, rowIndex) => {
    rowIndexes[entry % length] = rowIndex;
  });
  return rowIndexes;
}

export function buildSpeciesIndex(records: readonly Species[], language: Language): SpeciesIndex {
  const keyedRecords = records.every(hasSearchKeys) ? records : addSearchFields(records);
  const sortIndexName = SORT_INDEX_NAMES[language];
  const rowIndexes = computeRowIndexes(keyedRecords, sortIndexName);
  const createRows = <Value = string>(): Value[] => new Array<Value>(records.length);
  const species = createRows<KeyedSpecies>();
  const [japanese, ascii, romaji] = [createRows(), createRows(), createRows()];
  const letterRanks = createRows<string | undefined>();
  // One pass in pack order reads the records in the order in which they lie in memory.
  keyedRecords.forEach((record, index) => {
    const rowIndex = rowIndexes[index];
    const { searchKeys } = record;
    species[rowIndex] = record;
    japanese[rowIndex] = searchKeys.japanese;
    ascii[rowIndex] = searchKeys.ascii;
    romaji[rowIndex] = searchKeys.romaji;
    letterRanks[rowIndex] = searchKeys.letterRanks;
  });
  return {
    species,
    sortIndexName,
    columns: {
      japanese: buildTextColumn(japanese),
      ascii: buildTextColumn(ascii),
      romaji: buildTextColumn(romaji),
    },
    letterTable: letterRanks.join(''),
  };
}
