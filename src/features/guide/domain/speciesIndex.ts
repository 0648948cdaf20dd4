/** One guide's species in list order, with their search keys. */
import { buildSearchFields, type SearchKeys, type Species } from '@yamabiko/schema';

import type { Language } from '@/i18n';

import { compileSearchQuery, MATCH_RANKS } from './searchQuery';

export type SpeciesIndex = readonly IndexedSpecies[];
type IndexedSpecies = Species & { searchKeys: SearchKeys };

const SORT_KEY_NAMES = { ja: 'gojuonOrder', en: 'alphabeticalOrder' } as const;

function addMissingSearchFields(species: Species): IndexedSpecies {
  return species.searchKeys
    ? (species as IndexedSpecies)
    : { ...species, ...buildSearchFields(species) };
}

export function buildSpeciesIndex(species: readonly Species[], language: Language): SpeciesIndex {
  const keyName = SORT_KEY_NAMES[language];
  return species.map(addMissingSearchFields).sort((first, second) => {
    const firstKey = first.searchKeys[keyName];
    const secondKey = second.searchKeys[keyName];
    return firstKey < secondKey ? -1 : Number(firstKey !== secondKey);
  });
}

/** Lists the species that match `text`, best rank first, and within a rank in the index's order. */
export function searchSpecies(index: SpeciesIndex, text: string): SpeciesIndex {
  const query = compileSearchQuery(text);
  if (!query) return index;
  let matches = index;
  for (const isMatch of query.predicates)
    matches = matches.filter((species) => isMatch(species.searchKeys));
  const rankGroups = Object.values(MATCH_RANKS).map((): IndexedSpecies[] => []);
  for (const species of matches) rankGroups[query.rankMatch(species.searchKeys)].push(species);
  return rankGroups.flat();
}
