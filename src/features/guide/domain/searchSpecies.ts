import type { Species } from '@yamabiko/schema';

import { lookUpLetter } from './letterTable';
import { joinRankGroups, mergeRankGroups } from './rankGroups';
import { parseSearchQuery } from './searchQuery';
import type { SpeciesIndex } from './speciesIndex';
import { scanColumn } from './textColumn';

/** Lists the species that match `queryText`, best rank first, and within a rank in list order. */
export function searchSpecies(
  { species, columns, letterTable, sortIndexName }: SpeciesIndex,
  queryText: string,
): readonly Species[] {
  const query = parseSearchQuery(queryText);
  if (!query) return species;
  const letterMatches = lookUpLetter(letterTable, query.phrase, species);
  if (letterMatches) return joinRankGroups(letterMatches);
  let matches = mergeRankGroups(
    query.spellings.map((spelling) => scanColumn(columns[spelling.keyName], species, spelling)),
    (left, right) => left.searchKeys[sortIndexName] - right.searchKeys[sortIndexName],
  );
  for (const condition of query.conditions) {
    matches = matches.filter(({ searchKeys }) =>
      condition.some(({ keyName, text }) => searchKeys[keyName].includes(text)),
    );
  }
  return matches;
}
